import { useNavigation } from '@react-navigation/native';
import Droplet from 'lucide-react-native/icons/droplet';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Package from 'lucide-react-native/icons/package';
import PackageX from 'lucide-react-native/icons/package-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import UserRound from 'lucide-react-native/icons/user-round';

import { RowGroup } from '../../components/Card';
import type { IconGlyph } from '../../components/Icon';
import { IconTile } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { formatCount } from '../../domain/text';
import type { StockUseReason } from '../../storage/stockUseRepository';
import { PaymentMethodTile } from '../tickets/PaymentMethodTile';
import { CHECKOUT_METHOD_LABELS } from '../tickets/ticket.model';
import { type Report, STOCK_USE_LABELS } from './report.model';
import { BestSellerRow, FigureRow, TopCustomerRow } from './ReportRows';
import { useOpenReportTickets } from './useOpenReportTickets';

const STOCK_USE_ICONS: Record<StockUseReason, IconGlyph> = {
  demo: Sparkles,
  sample: Droplet,
  gift: Gift,
  personalUse: UserRound,
  damaged: PackageX,
};

type SectionProps = { report: Report };

export function RankingSections({ report: { range, bestSellers, topCustomers } }: SectionProps) {
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle
        title="Best sellers"
        action={{ label: 'See all', onPress: () => navigation.navigate('BestSellers', { range }) }}
      />
      <RowGroup>
        {bestSellers.map((entry) => (
          <BestSellerRow key={entry.sku} entry={entry} range={range} />
        ))}
      </RowGroup>
      <SectionTitle
        title="Top customers"
        action={{ label: 'See all', onPress: () => navigation.navigate('TopCustomers', { range }) }}
      />
      <RowGroup>
        {topCustomers.map((entry) => (
          <TopCustomerRow key={entry.customerId} entry={entry} range={range} />
        ))}
      </RowGroup>
    </>
  );
}

export function PaymentSection({ report: { range, paymentTotals, totals } }: SectionProps) {
  const openTickets = useOpenReportTickets(range);
  if (paymentTotals.length === 0 && totals.balanceDueCents === 0) return null;
  return (
    <>
      <SectionTitle title="How they paid" />
      <RowGroup>
        {paymentTotals.map(({ method, ticketCount, amountCents }) => (
          <FigureRow
            key={method}
            leading={<PaymentMethodTile method={method} />}
            title={CHECKOUT_METHOD_LABELS[method]}
            subtitle={formatCount(ticketCount, 'ticket')}
            amountCents={amountCents}
            onPress={() => openTickets(CHECKOUT_METHOD_LABELS[method], { paymentMethod: method })}
          />
        ))}
        {totals.balanceDueCents > 0 && (
          <FigureRow
            leading={<IconTile icon={HandCoins} tone="warning" />}
            title="Owed to you"
            subtitle="Not paid yet"
            amountCents={totals.balanceDueCents}
            onPress={() => openTickets('Owed to you', { isUnpaid: true })}
          />
        )}
      </RowGroup>
    </>
  );
}

export function CostSection({ report: { range, totals } }: SectionProps) {
  const openTickets = useOpenReportTickets(range);
  return (
    <>
      <SectionTitle title="Discounts and costs" />
      <RowGroup>
        <FigureRow
          leading={<IconTile icon={Tag} />}
          title="Discounts"
          subtitle="Taken off your sales"
          amountCents={totals.discountCents}
          onPress={() => openTickets('Discounts', { hasDiscount: true })}
        />
        <FigureRow
          leading={<IconTile icon={Package} />}
          title="Cost of products sold"
          subtitle="At your wholesale price"
          amountCents={totals.costCents}
          onPress={() => openTickets('Cost of products sold')}
        />
        {totals.shippingCents > 0 && (
          <FigureRow
            leading={<IconTile icon={Truck} />}
            title="Shipping charged"
            subtitle="Not part of sales or profit"
            amountCents={totals.shippingCents}
            onPress={() => openTickets('Shipping charged', { hasShipping: true })}
          />
        )}
      </RowGroup>
    </>
  );
}

export function StockUseSection({ report: { range, stockUseTotals } }: SectionProps) {
  const navigation = useNavigation();
  if (stockUseTotals.length === 0) return null;
  return (
    <>
      <SectionTitle title="Stock used, at today’s cost" />
      <RowGroup>
        {stockUseTotals.map(({ reason, quantity, costCents }) => (
          <FigureRow
            key={reason}
            leading={<IconTile icon={STOCK_USE_ICONS[reason]} tone="neutral" />}
            title={STOCK_USE_LABELS[reason]}
            subtitle={formatCount(quantity, 'item')}
            amountCents={costCents}
            onPress={() => navigation.navigate('StockUse', { range, reason })}
          />
        ))}
      </RowGroup>
    </>
  );
}
