import { useNavigation } from '@react-navigation/native';

import { MetricRow } from '../../components/MetricRow';
import { formatCompactMoney } from '../../domain/money';
import { formatInteger } from '../../domain/text';
import { WEB_ORDER_LIST } from './today.model';

interface TodayMetricsProps {
  webOrderCount: number;
  lowStockCount: number;
  balanceDueCents: number;
}

export function TodayMetrics({ webOrderCount, lowStockCount, balanceDueCents }: TodayMetricsProps) {
  const navigation = useNavigation();
  return (
    <MetricRow
      metrics={[
        {
          value: formatInteger(webOrderCount),
          label: 'Web orders',
          color: webOrderCount > 0 ? 'info' : 'textMuted',
          onPress: () => navigation.navigate('FilteredTickets', WEB_ORDER_LIST),
        },
        {
          value: formatInteger(lowStockCount),
          label: 'Low stock',
          color: lowStockCount > 0 ? 'warning' : 'textMuted',
          onPress: () =>
            navigation.navigate('Tabs', { screen: 'Inventory', params: { view: 'toOrder' } }),
        },
        {
          value: formatCompactMoney(balanceDueCents),
          label: 'Owed to you',
          color: balanceDueCents > 0 ? 'primary' : 'textMuted',
          onPress: () => navigation.navigate('BalanceList'),
        },
      ]}
    />
  );
}
