import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { getVariantLabel } from '../../domain/productText';
import type { ProductFamily } from '../../storage/catalogRepository';
import { createStylesHook } from '../../theme/themeContext';
import { formatOnHand } from '../inventory/inventory.model';
import { hasSwatches } from './catalog.model';

interface VariantPickerProps {
  family: ProductFamily;
  selectedSku: string;
  onSelect(sku: string): void;
}

/** Shows swatches when every variant has a shade color, and labelled chips otherwise. */
export function VariantPicker({ family, selectedSku, onSelect }: VariantPickerProps) {
  const styles = useStyles();
  if (!hasSwatches(family)) {
    return (
      <ChipGroup>
        {family.map((variant) => (
          <Chip
            key={variant.sku}
            label={getVariantLabel(variant) ?? `Item ${variant.sku}`}
            isSelected={variant.sku === selectedSku}
            onPress={() => onSelect(variant.sku)}
          />
        ))}
      </ChipGroup>
    );
  }
  return (
    <View role="radiogroup" aria-label="Shade" style={styles.group}>
      {family.map(({ sku, shade, shadeColor, onHand }) => (
        <Touchable
          key={sku}
          role="radio"
          aria-checked={sku === selectedSku}
          aria-label={`${shade}, ${formatOnHand(onHand)}`}
          onPress={() => onSelect(sku)}
          style={[styles.target, sku === selectedSku && styles.selectedTarget]}
        >
          <View style={[styles.swatch, { backgroundColor: shadeColor ?? undefined }]}>
            {sku === selectedSku && (
              <View style={styles.checkMark}>
                <Icon glyph={Check} color="primary" size={12} />
              </View>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
    borderWidth: 2,
  },
  selectedTarget: { borderColor: colors.primary },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderColor: colors.border,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  checkMark: { padding: 3, backgroundColor: colors.surface, borderRadius: radii.pill },
}));
