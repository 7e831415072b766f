import { useFocusEffect } from '@react-navigation/native';
import { format } from 'date-fns/format';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useCallback } from 'react';

import { Button } from '../../../components/Button';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { StackHeader } from '../../../components/Headers';
import { QueryList } from '../../../components/QueryList';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { formatCount, formatInteger } from '../../../domain/text';
import { useAccount } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useGoBack } from '../../../hooks/useGoBack';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  getSendDetail,
  listSendRecipients,
  type SendDetail,
} from '../../../storage/messageSendRepository';
import { retryFailedMessages } from '../../../sync/messageRequests';
import { describeRequestError } from '../../../sync/onlineRequest';
import { CHANNEL_LABELS, countStatuses } from '../message.model';
import { DeviceTextActions } from './DeviceTextActions';
import { RecipientResultRow } from './RecipientResultRow';
import { getRetryConfirmation } from './retry.model';
import { SendSummary } from './SendSummary';

const POLL_INTERVAL_MS = 3_000;

type ResultsProps = StackScreenProps<'MessageResults'>;

export function MessageResultsScreen({ navigation, route }: ResultsProps) {
  return (
    <QueryScreen title="Group message" query={useLocalQuery(getSendDetail, route.params.sendId)}>
      {(detail) => <SendResults {...detail} navigation={navigation} />}
    </QueryScreen>
  );
}

/** Live events bring results sooner. Polling covers a network that drops the event stream. */
function usePolling(isEnabled: boolean): void {
  const { sync } = useAccount();
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return;
      const timer = setInterval(() => void sync.syncNow(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isEnabled, sync]),
  );
}

function SendResults({
  send,
  remainingCount,
  navigation,
}: SendDetail & Pick<ResultsProps, 'navigation'>) {
  const account = useAccount();
  const confirmAction = useConfirmation();
  const goBack = useGoBack();
  const showSnackbar = useSnackbar();
  const query = useLocalQuery(listSendRecipients, send.id);
  const counts = countStatuses(send);
  const isFromDevice = send.deliveryMethod === 'device';
  const nextRecipient = isFromDevice && query.data?.find(({ status }) => status === 'queued');
  usePolling(!isFromDevice && counts.queued > 0);

  const [retryFailed, isRetrying] = useExclusiveAction(async () => {
    const confirmation = getRetryConfirmation(send.recipients);
    if (confirmation && !(await confirmAction(confirmation))) return;
    await retryFailedMessages(account, send.id).catch((error: unknown) =>
      showSnackbar(describeRequestError(error)),
    );
  });
  const openCustomer = useCallback(
    (customerId: string) => navigation.navigate('CustomerDetail', { customerId }),
    [navigation],
  );

  const sendActions = (
    <>
      {counts.failed > 0 && (
        <Button
          label="Retry failed"
          icon={RotateCw}
          variant="tonal"
          isLoading={isRetrying}
          onPress={retryFailed}
        />
      )}
      {remainingCount > 0 ? (
        <Button
          label={`Send to the other ${formatInteger(remainingCount)}`}
          onPress={() => navigation.replace('MessageReview')}
        />
      ) : (
        <Button label="Done" onPress={goBack} />
      )}
    </>
  );

  return (
    <Screen
      header={
        <StackHeader
          title={`${CHANNEL_LABELS[send.channel]} to ${formatCount(send.recipients.length, 'customer')}`}
          subtitle={format(new Date(send.createdAt), "MMM d, yyyy 'at' h:mm a")}
        />
      }
      footer={
        nextRecipient ? <DeviceTextActions send={send} recipient={nextRecipient} /> : sendActions
      }
    >
      <QueryList
        source={{ query }}
        getKey={({ customerId }) => customerId}
        getSectionTitle={() => 'Recipients'}
        listHeader={<SendSummary send={send} />}
        renderItem={(recipient) => (
          <RecipientResultRow recipient={recipient} channel={send.channel} onPress={openCustomer} />
        )}
        emptyView={null}
      />
    </Screen>
  );
}
