import { memo } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProductImage } from '../../components/ProductImage';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getVariantLabel } from '../../domain/productText';
import { formatCount } from '../../domain/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import type { ProductFamily } from '../../storage/catalogRepository';
import { createStylesHook } from '../../theme/themeContext';
import { formatFamilyPrice, getStockBadge, hasSwatches } from './catalog.model';

const MAX_SWATCH_COUNT = 5;
const IMAGE_HEIGHTS = { narrow: 92, regular: 122 };

interface FamilyCardProps {
  family: ProductFamily;
  onOpen(sku: string): void;
}

export const FamilyCard = memo(function FamilyCard({ family, onOpen }: FamilyCardProps) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const [product] = family;
  const badge = getStockBadge(family);
  const price = formatFamilyPrice(family);
  const variantText =
    family.length > 1
      ? formatCount(family.length, product.shade ? 'shade' : 'size')
      : getVariantLabel(product);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[product.name, variantText, price, badge.label].filter(Boolean).join(', ')}
        onPress={() => onOpen(product.sku)}
        style={styles.content}
      >
        <ProductImage
          product={product}
          height={IMAGE_HEIGHTS[isNarrow ? 'narrow' : 'regular']}
          width="100%"
        />
        <View style={styles.details}>
          <Text variant="label" numberOfLines={3}>
            {product.name}
          </Text>
          {hasSwatches(family) ? (
            <SwatchStrip family={family} />
          ) : (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {variantText}
            </Text>
          )}
          <View style={styles.priceLine}>
            <Text variant="amount">{price}</Text>
            <Badge {...badge} />
          </View>
        </View>
      </Touchable>
    </Card>
  );
});

function SwatchStrip({ family }: { family: ProductFamily }) {
  const styles = useStyles();
  return (
    <View style={styles.swatches}>
      {family.slice(0, MAX_SWATCH_COUNT).map(({ sku, shadeColor }) => (
        <View key={sku} style={[styles.swatch, { backgroundColor: shadeColor ?? undefined }]} />
      ))}
      {family.length > MAX_SWATCH_COUNT && (
        <Text variant="badge" color="textMuted">{`+${family.length - MAX_SWATCH_COUNT}`}</Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  card: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.sm },
  details: { flexGrow: 1, gap: 2, paddingHorizontal: spacing.xs },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 'auto',
  },
  swatches: { minHeight: 18, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: 14,
    height: 14,
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
}));
