import MessageCircle from 'lucide-react-native/icons/message-circle';

import { Button } from '../../../components/Button';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { MessageSend } from '../../../domain/records';
import type { SendRecipient } from '../../../storage/messageSendRepository';
import { describeErrorCode } from '../message.model';
import { findTextTarget } from './deviceText.model';
import { useDeviceText } from './useDeviceText';

interface DeviceTextActionsProps {
  send: MessageSend;
  /** The next queued recipient. */
  recipient: SendRecipient;
}

/** The footer of a send whose texts go through the phone's own messages app. */
export function DeviceTextActions({ send, recipient }: DeviceTextActionsProps) {
  const { openComposer, isComposing, skipRecipient } = useDeviceText(send, recipient);
  const target = findTextTarget(recipient.customer);

  if ('skipCode' in target) {
    return (
      <>
        <Text variant="caption" color="textMuted" align="center">
          {`${recipient.customer?.firstName ?? 'The next customer'}: ${describeErrorCode(target.skipCode, 'sms')}`}
        </Text>
        <Button label="Skip" variant="tonal" onPress={() => skipRecipient(target.skipCode)} />
      </>
    );
  }
  return (
    <Stack direction="row" gap="sm">
      <Button
        label="Skip"
        variant="tonal"
        isDisabled={isComposing}
        onPress={() => skipRecipient('skipped_by_sender')}
      />
      <Stack flex={1}>
        <Button
          label={`Text ${target.firstName}`}
          icon={MessageCircle}
          isLoading={isComposing}
          onPress={() => openComposer(target)}
        />
      </Stack>
    </Stack>
  );
}
