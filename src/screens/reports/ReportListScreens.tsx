/** The full lists behind the report's sections. */
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ComponentProps, ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { MessageView } from '../../components/MessageView';
import { ProductImage } from '../../components/ProductImage';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import type { DateRange } from '../../domain/dateRange';
import { formatReportRange } from '../../domain/reportPeriod';
import { formatCount, joinDetails } from '../../domain/text';
import { useGoBack } from '../../hooks/useGoBack';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { listBestSellers, listTopCustomers } from '../../storage/reportRepository';
import { listUsedProducts } from '../../storage/stockUseRepository';
import { STOCK_USE_LABELS } from './report.model';
import { BestSellerRow, FigureRow, TopCustomerRow } from './ReportRows';

export function BestSellersScreen({ route }: StackScreenProps<'BestSellers'>) {
  const { range } = route.params;
  return (
    <ReportList
      title="Best sellers"
      range={range}
      source={usePagedQuery(listBestSellers, { range })}
      getKey={({ sku }) => sku}
      renderRow={(entry) => <BestSellerRow entry={entry} range={range} />}
    />
  );
}

export function TopCustomersScreen({ route }: StackScreenProps<'TopCustomers'>) {
  const { range } = route.params;
  return (
    <ReportList
      title="Top customers"
      range={range}
      source={usePagedQuery(listTopCustomers, { range })}
      getKey={({ customerId }) => customerId}
      renderRow={(entry) => <TopCustomerRow entry={entry} range={range} />}
    />
  );
}

export function StockUseScreen({ navigation, route }: StackScreenProps<'StockUse'>) {
  const { range, reason } = route.params;
  return (
    <ReportList
      title={STOCK_USE_LABELS[reason]}
      note="At today’s cost"
      range={range}
      source={{ query: useLocalQuery(listUsedProducts, { range, reason }) }}
      getKey={({ product }) => product.sku}
      renderRow={({ product, quantity, costCents }) => (
        <FigureRow
          leading={<ProductImage product={product} />}
          title={product.name}
          subtitle={joinDetails(product.shade, formatCount(quantity, 'item'))}
          amountCents={costCents}
          onPress={() => navigation.navigate('InventoryItem', { sku: product.sku })}
        />
      )}
    />
  );
}

interface ReportListProps<Item> {
  title: string;
  /** Follows the dates in the subtitle. */
  note?: string;
  range: DateRange;
  source: ComponentProps<typeof QueryList<Item>>['source'];
  getKey(item: Item): string;
  renderRow(item: Item): ReactElement;
}

function ReportList<Item>({
  title,
  note,
  range,
  source,
  getKey,
  renderRow,
}: ReportListProps<Item>) {
  const goBack = useGoBack();
  const subtitle = joinDetails(formatReportRange(range, useToday(), 'MMMM'), note);
  return (
    <Screen header={<StackHeader title={title} subtitle={subtitle} />}>
      <QueryList
        source={source}
        getKey={getKey}
        renderItem={(item) => <Card>{renderRow(item)}</Card>}
        emptyView={
          <MessageView
            icon={ChartColumn}
            title="Nothing on these dates"
            message="Only completed tickets and stock adjustments count."
          >
            <Button label="Choose another period" variant="tonal" onPress={goBack} />
          </MessageView>
        }
      />
    </Screen>
  );
}
