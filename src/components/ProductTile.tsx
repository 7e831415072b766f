import { useWindowDimensions, View } from 'react-native';

import { getVariantLabel } from '../domain/productText';
import type { Product } from '../domain/records';
import { createStylesHook } from '../theme/themeContext';
import { Card } from './Card';
import { ProductImage } from './ProductImage';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TILE_WIDTH = 138;
const IMAGE_HEIGHT = 54;

interface ProductTileProps {
  product: Product;
  /** A third line, such as the last purchase date. */
  caption?: string;
  /** Says what a tap does, and to which product. */
  accessibilityLabel: string;
  onPress(): void;
}

/** Put several in a `ScrollRow`. */
export function ProductTile({ product, caption, accessibilityLabel, onPress }: ProductTileProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={{ width: TILE_WIDTH * Math.max(1, fontScale) }}>
      <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.tile}>
        <ProductImage product={product} width="100%" height={IMAGE_HEIGHT} />
        <View style={styles.text}>
          <Text variant="captionStrong" numberOfLines={2}>
            {product.name}
          </Text>
          {[getVariantLabel(product), caption].filter(Boolean).map((line) => (
            <Text key={line} variant="caption" color="textMuted" numberOfLines={1}>
              {line}
            </Text>
          ))}
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  tile: { flexGrow: 1, gap: spacing.xs + 2, padding: spacing.xs + 2 },
  text: { paddingHorizontal: 2 },
}));
