import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { useStore } from 'zustand';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ProductImage } from '../../../components/ProductImage';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { getVariantLabel } from '../../../domain/productText';
import { formatInteger } from '../../../domain/text';
import type { InventoryEntry } from '../../../storage/stockLevelRepository';
import { createStylesHook } from '../../../theme/themeContext';
import type { StockCountStore } from './stockCountStore';

interface CountRowProps {
  product: InventoryEntry;
  isSelected: boolean;
  store: StockCountStore;
  onSelect(sku: string): void;
}

export const CountRow = memo(function CountRow({
  product,
  isSelected,
  store,
  onSelect,
}: CountRowProps) {
  const styles = useStyles();
  const isCounted = useStore(store, ({ countedSkus }) => countedSkus.has(product.sku));
  return (
    <Card style={isSelected && styles.selected}>
      <Row
        role="radio"
        aria-checked={isSelected}
        leading={<ProductImage product={product} height={44} />}
        title={product.name}
        subtitle={getVariantLabel(product)}
        onPress={() => onSelect(product.sku)}
        trailing={
          <>
            <Text variant="amount" color={isCounted ? 'text' : 'textMuted'}>
              {formatInteger(product.onHand)}
            </Text>
            {isCounted && <Badge label="Counted" tone="success" icon={Check} />}
          </>
        }
      />
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  selected: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
}));
