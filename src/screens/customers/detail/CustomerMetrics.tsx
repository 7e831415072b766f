import { useNavigation } from '@react-navigation/native';

import { MetricRow } from '../../../components/MetricRow';
import { formatCompactMoney } from '../../../domain/money';
import { formatInteger } from '../../../domain/text';
import type { CustomerOverview } from '../../../storage/customerOverviewRepository';

/** A figure that is not zero opens the tickets behind it. */
export function CustomerMetrics({ overview }: { overview: CustomerOverview }) {
  const navigation = useNavigation();
  const { customer, orderCount, totalSpentCents, balanceDueCents } = overview;
  const hasBalance = balanceDueCents > 0;

  const openOrders = () =>
    navigation.navigate('FilteredTickets', {
      title: `${customer.firstName}’s orders`,
      query: { customerId: customer.id, status: 'completed' },
    });
  const openUnpaidTickets = () =>
    navigation.navigate('FilteredTickets', {
      title: `${customer.firstName}’s unpaid tickets`,
      query: { customerId: customer.id, isUnpaid: true },
    });

  return (
    <MetricRow
      metrics={[
        {
          label: 'Total spent',
          value: formatCompactMoney(totalSpentCents),
          onPress: orderCount > 0 ? openOrders : undefined,
        },
        {
          label: 'Orders',
          value: formatInteger(orderCount),
          onPress: orderCount > 0 ? openOrders : undefined,
        },
        {
          label: 'Balance',
          value: formatCompactMoney(balanceDueCents),
          color: hasBalance ? 'warning' : undefined,
          onPress: hasBalance ? openUnpaidTickets : undefined,
        },
      ]}
    />
  );
}
