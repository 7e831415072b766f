import { Image } from 'expo-image';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import type { Product } from '../domain/records';
import { ARTWORK_COLORS, PASTEL_COLORS } from '../theme/colors';
import { RADII } from '../theme/theme';
import { ProductArtwork } from './ProductArtwork';

/** The alpha suffix of a 20% tint. */
const TINT_ALPHA = '33';

interface ProductImageProps {
  /** Undefined for a SKU that is not in the catalog. */
  product: Pick<Product, 'imageUrl' | 'packageType' | 'shadeColor'> | undefined;
  height?: number;
  width?: DimensionValue;
}

/** The artwork is always drawn, so it shows while the photo loads and whenever that fails. */
export function ProductImage({ product, height = 48, width = height }: ProductImageProps) {
  const color = product?.shadeColor ?? PASTEL_COLORS.pink;
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <View style={[styles.tint, { backgroundColor: `${color}${TINT_ALPHA}` }]}>
        <ProductArtwork packageType={product?.packageType ?? 'jar'} color={color} />
      </View>
      {product?.imageUrl ? (
        <Image
          source={product.imageUrl}
          recyclingKey={product.imageUrl}
          cachePolicy="memory-disk"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: RADII.avatar,
    backgroundColor: ARTWORK_COLORS.highlight,
  },
  tint: { flex: 1 },
});
