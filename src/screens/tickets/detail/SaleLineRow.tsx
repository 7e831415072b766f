import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { ProductImage } from '../../../components/ProductImage';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatMoney } from '../../../domain/money';
import { formatProductName } from '../../../domain/productText';
import type { Ticket, TicketLine } from '../../../domain/records';
import { joinDetails } from '../../../domain/text';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import type { StockedProduct } from '../../../storage/productRepository';
import { createStylesHook } from '../../../theme/themeContext';
import { getCustomerFirstName } from '../ticket.model';
import { useFulfillBackorder } from './useFulfillBackorder';

interface SaleLineRowProps {
  ticket: Ticket;
  line: TicketLine;
  product: StockedProduct | undefined;
}

export function SaleLineRow({ ticket, line, product }: SaleLineRowProps) {
  const isNarrow = useIsNarrow();
  return (
    <>
      <Row
        leading={!isNarrow && <ProductImage product={product} />}
        title={line.name}
        subtitle={joinDetails(line.shade, `${line.quantity} × ${formatMoney(line.unitPriceCents)}`)}
        trailing={<Text variant="amount">{formatMoney(line.quantity * line.unitPriceCents)}</Text>}
      />
      {line.backorderedQuantity > 0 && (
        <BackorderRow ticket={ticket} line={line} product={product} />
      )}
    </>
  );
}

function BackorderRow({ ticket, line, product }: SaleLineRowProps) {
  const styles = useStyles();
  const { startFulfillment, shortageSheet } = useFulfillBackorder({
    ticketId: ticket.id,
    line,
    onHand: product?.onHand ?? 0,
  });
  return (
    <>
      <View style={styles.backorder}>
        <Badge
          label={`You owe ${getCustomerFirstName(ticket)} ${line.backorderedQuantity}`}
          tone="warning"
        />
        <Button
          label="Handed over"
          accessibilityLabel={`Handed over ${formatProductName(line)}`}
          variant="tonal"
          isCompact
          onPress={startFulfillment}
        />
      </View>
      {shortageSheet}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  backorder: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
  },
}));
