import { useFocusEffect } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useCallback } from 'react';

import { StackHeader } from '../../../components/Headers';
import { QueryList } from '../../../components/QueryList';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen } from '../../../components/Screen';
import { formatCount } from '../../../domain/text';
import { useAccount } from '../../../hooks/appContext';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import {
  getSendDetail,
  listSendRecipients,
  type SendDetail,
} from '../../../storage/messageSendRepository';
import { CHANNEL_LABELS, countStatuses } from '../message.model';
import { DeviceTextActions } from './DeviceTextActions';
import { RecipientResultRow } from './RecipientResultRow';
import { SendActions } from './SendActions';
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

/** Live events deliver results sooner. Polling covers a network that drops the event stream. */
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
  const query = useLocalQuery(listSendRecipients, send.id);
  const counts = countStatuses(send);
  const isFromDevice = send.deliveryMethod === 'device';
  const nextRecipient = isFromDevice && query.data?.find(({ status }) => status === 'queued');
  usePolling(!isFromDevice && counts.queued > 0);

  const openCustomer = useCallback(
    (customerId: string) => navigation.navigate('CustomerDetail', { customerId }),
    [navigation],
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
        nextRecipient ? (
          <DeviceTextActions send={send} recipient={nextRecipient} />
        ) : (
          <SendActions send={send} remainingCount={remainingCount} />
        )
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
