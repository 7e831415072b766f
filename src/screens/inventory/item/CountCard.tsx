import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ProductImage } from '../../../components/ProductImage';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { isLowStock } from '../../../domain/stock';
import { formatInteger } from '../../../domain/text';
import type { InventoryEntry } from '../../../storage/stockLevelRepository';
import { StockMeter } from '../StockMeter';
import type { AdjustmentMode } from './item.model';

interface CountCardProps {
  item: InventoryEntry;
  onAdjust(mode: AdjustmentMode): void;
}

export function CountCard({ item, onAdjust }: CountCardProps) {
  return (
    <Card isPadded>
      <Stack direction="row" gap="sm" align="center">
        <ProductImage product={item} height={72} />
        <Stack flex={1} gap="none" align="center">
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit aria-live="polite">
            {formatInteger(item.onHand)}
          </Text>
          {isLowStock(item) ? (
            <Badge label="Low" tone="warning" />
          ) : (
            <Text variant="caption" color="textMuted">
              on hand
            </Text>
          )}
        </Stack>
        <IconButton
          icon={Minus}
          label="Remove stock"
          variant="tonal"
          isDisabled={item.onHand === 0}
          onPress={() => onAdjust('remove')}
        />
        <IconButton icon={Plus} label="Add stock" variant="tonal" onPress={() => onAdjust('add')} />
      </Stack>
      <StockMeter item={item} />
    </Card>
  );
}
