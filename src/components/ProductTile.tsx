import { useWindowDimensions, View } from 'react-native';

import { getVariantLabel } from '../domain/productText';
import type { Product } from '../domain/records';
import { useIsShort } from '../hooks/useIsShort';
import { createStylesHook } from '../theme/themeContext';
import { Card } from './Card';
import { ProductImage } from './ProductImage';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** On a short phone the image is beside the text, which leaves room for another ticket line. */
const LAYOUTS = {
  regular: { tileWidth: 138, flexDirection: 'column', image: { width: '100%', height: 54 } },
  short: { tileWidth: 180, flexDirection: 'row', image: { width: 36, height: 36 } },
} as const;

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
  const { tileWidth, flexDirection, image } = LAYOUTS[useIsShort() ? 'short' : 'regular'];
  return (
    <Card style={{ width: tileWidth * Math.max(1, fontScale) }}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={[styles.tile, { flexDirection }]}
      >
        <ProductImage product={product} {...image} />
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
  text: { flexShrink: 1, paddingHorizontal: 2 },
}));
