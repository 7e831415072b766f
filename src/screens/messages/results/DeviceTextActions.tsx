import MessageCircle from 'lucide-react-native/icons/message-circle';

import { Button } from '../../../components/Button';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { personalizeText } from '../../../domain/messageTemplate';
import type { MessageSend } from '../../../domain/records';
import { useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import {
  type RecipientResult,
  saveRecipientResult,
  type SendRecipient,
} from '../../../storage/messageSendRepository';
import { describeErrorCode } from '../message.model';
import { findTextTarget, RESULTS_BY_COMPOSE_RESULT } from './deviceText.model';

/** Opens her own messages app for `recipient`, the next one who is waiting. */
export function DeviceTextActions({
  send,
  recipient,
}: {
  send: MessageSend;
  recipient: SendRecipient;
}) {
  const { links } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const target = findTextTarget(recipient.customer);

  async function saveResult(result: RecipientResult): Promise<void> {
    const { customerId } = recipient;
    await writeLocally((transaction) =>
      saveRecipientResult(transaction, { sendId: send.id, customerId, result }),
    );
  }

  const [openComposer, isComposing] = useExclusiveAction(
    async (phone: string, firstName: string) => {
      const composeResult = await links.composeText({
        phone,
        body: personalizeText(send.body, firstName),
      });
      if (composeResult === 'unavailable') showSnackbar("This device can't send texts.");
      const result = RESULTS_BY_COMPOSE_RESULT[composeResult];
      if (result) await saveResult(result);
    },
  );

  if ('skipCode' in target) {
    return (
      <>
        <Text variant="caption" color="textMuted" align="center">
          {`${recipient.customer?.firstName ?? 'The next customer'}: ${describeErrorCode(target.skipCode, 'sms')}`}
        </Text>
        <Button
          label="Skip"
          variant="tonal"
          onPress={() => saveResult({ status: 'skipped', errorCode: target.skipCode })}
        />
      </>
    );
  }
  return (
    <Stack direction="row" gap="sm">
      <Button
        label="Skip"
        variant="tonal"
        isDisabled={isComposing}
        onPress={() => saveResult({ status: 'skipped', errorCode: 'skipped_by_sender' })}
      />
      <Stack flex={1}>
        <Button
          label={`Text ${target.firstName}`}
          icon={MessageCircle}
          isLoading={isComposing}
          onPress={() => openComposer(target.phone, target.firstName)}
        />
      </Stack>
    </Stack>
  );
}
