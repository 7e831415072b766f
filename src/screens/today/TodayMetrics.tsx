import { useNavigation } from '@react-navigation/native';

import { MetricCard } from '../../components/MetricCard';
import { Stack } from '../../components/Stack';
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
    <Stack direction="row" gap="sm">
      <MetricCard
        value={formatInteger(webOrderCount)}
        label="Web orders"
        color={webOrderCount > 0 ? 'info' : 'textMuted'}
        onPress={() => navigation.navigate('FilteredTickets', WEB_ORDER_LIST)}
      />
      <MetricCard
        value={formatInteger(lowStockCount)}
        label="Low stock"
        color={lowStockCount > 0 ? 'warning' : 'textMuted'}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Inventory', params: { view: 'toOrder' } })
        }
      />
      <MetricCard
        value={formatCompactMoney(balanceDueCents)}
        label="Owed to you"
        color={balanceDueCents > 0 ? 'primary' : 'textMuted'}
        onPress={() => navigation.navigate('BalanceList')}
      />
    </Stack>
  );
}
