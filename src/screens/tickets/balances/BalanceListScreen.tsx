import HandCoins from 'lucide-react-native/icons/hand-coins';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { StackHeader } from '../../../components/Headers';
import { IconButton } from '../../../components/IconButton';
import { MessageView } from '../../../components/MessageView';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { QueryList } from '../../../components/QueryList';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../domain/money';
import { formatFullName } from '../../../domain/personName';
import { formatCount } from '../../../domain/text';
import { useContactActions } from '../../../hooks/useContactActions';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useToday } from '../../../hooks/useToday';
import type { StackScreenProps } from '../../../navigation/routes';
import { type CustomerBalance, listCustomerBalances } from '../../../storage/balanceRepository';
import { buildBalanceReminder, describeBalance } from './balanceList.model';

function summarizeBalances(balances: CustomerBalance[]): string | undefined {
  if (balances.length === 0) return undefined;
  const totalCents = balances.reduce((sum, { balanceDueCents }) => sum + balanceDueCents, 0);
  return `${formatMoney(totalCents)} from ${formatCount(balances.length, 'customer')}`;
}

export function BalanceListScreen({ navigation }: StackScreenProps<'BalanceList'>) {
  const today = useToday();
  const isNarrow = useIsNarrow();
  const query = useLocalQuery(listCustomerBalances);
  const { textCustomer, phoneSheet } = useContactActions();

  function openTickets({ ticketCount, oldestTicketId, customerId }: CustomerBalance): void {
    if (ticketCount === 1) return navigation.navigate('TicketDetail', { ticketId: oldestTicketId });
    navigation.navigate('FilteredTickets', {
      title: 'Unpaid tickets',
      query: { customerId, isUnpaid: true },
    });
  }

  function renderBalance(balance: CustomerBalance) {
    const { customer } = balance;
    const name = customer ? formatFullName(customer) : balance.customerName;
    return (
      <Card>
        <Row
          leading={!isNarrow && <Avatar name={name} />}
          title={name}
          subtitle={describeBalance(balance, today)}
          trailing={<Text variant="amount">{formatMoney(balance.balanceDueCents)}</Text>}
          onPress={() => openTickets(balance)}
          control={
            customer?.phones.length ? (
              <IconButton
                icon={MessageCircle}
                label={`Text ${name} a reminder`}
                variant="tonal"
                onPress={() =>
                  textCustomer(
                    customer,
                    buildBalanceReminder(balance, { firstName: customer.firstName, today }),
                  )
                }
              />
            ) : null
          }
        />
      </Card>
    );
  }

  return (
    <Screen
      header={
        <>
          <StackHeader title="Owed to you" subtitle={summarizeBalances(query.data ?? [])} />
          <OfflineBanner />
        </>
      }
    >
      <QueryList
        source={{ query }}
        getKey={({ customerId }) => customerId}
        renderItem={renderBalance}
        emptyView={
          <MessageView
            icon={HandCoins}
            title="Everyone has paid"
            message="When you complete a ticket with Later, its balance shows here."
          />
        }
      />
      {phoneSheet}
    </Screen>
  );
}
