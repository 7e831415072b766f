import { StackActions, useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { Stack } from '../../../components/Stack';
import { formatInteger } from '../../../domain/text';
import { useAccount } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useGoBack } from '../../../hooks/useGoBack';
import type { SendDetail } from '../../../storage/messageSendRepository';
import { retryFailedMessages } from '../../../sync/messageRequests';
import { describeRequestError } from '../../../sync/onlineRequest';
import { countStatuses } from '../message.model';
import { getRetryConfirmation } from './retry.model';

/** The footer of a send that has no text waiting for this phone. */
export function SendActions({ send, remainingCount }: SendDetail) {
  const navigation = useNavigation();
  const account = useAccount();
  const confirmAction = useConfirmation();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();

  const [retryFailed, isRetrying] = useExclusiveAction(async () => {
    const confirmation = getRetryConfirmation(send.recipients);
    if (confirmation && !(await confirmAction(confirmation))) return;
    await retryFailedMessages(account, send.id).catch((error: unknown) =>
      showSnackbar(describeRequestError(error)),
    );
  });

  return (
    <Stack direction="row" gap="sm">
      {countStatuses(send).failed > 0 && (
        <Button label="Retry failed" variant="tonal" isLoading={isRetrying} onPress={retryFailed} />
      )}
      <Stack flex={1}>
        {remainingCount > 0 ? (
          <Button
            label={`Send to the other ${formatInteger(remainingCount)}`}
            onPress={() => navigation.dispatch(StackActions.replace('MessageReview'))}
          />
        ) : (
          <Button label="Done" onPress={goBack} />
        )}
      </Stack>
    </Stack>
  );
}
