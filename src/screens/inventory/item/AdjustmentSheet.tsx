import { useState } from 'react';

import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { INPUT_KINDS } from '../../../components/form/FormTextField';
import { ValueSheet } from '../../../components/form/ValueSheet';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { Transaction } from '../../../storage/database';
import { adjustItem } from '../../../storage/orderListRepository';
import type { InventoryEntry } from '../../../storage/stockLevelRepository';
import { adjustStock, updateInventoryItems } from '../../../storage/stockRepository';
import { formatOnHand } from '../inventory.model';
import {
  ADJUSTMENT_REASON_LABELS,
  type AdjustmentMode,
  type AdjustmentReason,
  createAdjustmentField,
  toAdjustment,
} from './item.model';

const REASONS = Object.keys(ADJUSTMENT_REASON_LABELS) as AdjustmentReason[];

const MODE_LABELS: Record<AdjustmentMode, { title: string; field: string }> = {
  add: { title: 'Add stock', field: 'How many to add' },
  remove: { title: 'Remove stock', field: 'How many to remove' },
  count: { title: 'Set the count', field: 'How many do you have?' },
};

interface AdjustmentSheetProps {
  item: InventoryEntry;
  mode: AdjustmentMode;
  onClose(): void;
}

export function AdjustmentSheet({ item, mode, onClose }: AdjustmentSheetProps) {
  const { sku, onHand, manualOrderQuantity } = item;
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const [reason, setReason] = useState<AdjustmentReason | null>(
    mode === 'count' ? 'recount' : null,
  );

  /** Movements are immutable, so this adds the opposite one. The same reason nets out in reports. */
  async function revertAdjustment(transaction: Transaction, delta: number): Promise<void> {
    await adjustStock(transaction, [{ sku, delta: -delta, adjustmentReason: reason }]);
    if (mode === 'add') await updateInventoryItems(transaction, [sku], { manualOrderQuantity });
  }

  async function saveAdjustment(quantity: number): Promise<boolean> {
    const adjustment = toAdjustment(sku, mode, quantity, reason);
    const delta = 'delta' in adjustment ? adjustment.delta : quantity - onHand;
    const { isSaved } = await writeLocally((transaction) => adjustItem(transaction, adjustment));
    if (!isSaved) return false;
    showSnackbar(formatOnHand(onHand + delta), {
      label: 'Undo',
      onPress: () => writeLocally((transaction) => revertAdjustment(transaction, delta)),
    });
    return true;
  }

  return (
    <ValueSheet
      title={MODE_LABELS[mode].title}
      initialText={mode === 'count' ? String(onHand) : '1'}
      schema={createAdjustmentField(mode, onHand)}
      field={{
        label: MODE_LABELS[mode].field,
        hint: `${formatOnHand(onHand)} now`,
        ...INPUT_KINDS.integer,
      }}
      onSave={saveAdjustment}
      onClose={onClose}
      extraFields={
        <Field label="Reason (optional)">
          <ChipGroup>
            {REASONS.map((value) => (
              <Chip
                key={value}
                label={ADJUSTMENT_REASON_LABELS[value]}
                isSelected={value === reason}
                onPress={() => setReason(value === reason ? null : value)}
              />
            ))}
          </ChipGroup>
        </Field>
      }
    />
  );
}
