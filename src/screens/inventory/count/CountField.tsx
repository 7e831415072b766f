import type { ComponentRef, Ref } from 'react';
import type { TextInput } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { formatProductName } from '../../../domain/productText';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import type { InventoryEntry } from '../../../storage/stockLevelRepository';
import { formatOnHand } from '../inventory.model';
import type { StockCountStore } from './stockCountStore';

interface CountFieldProps {
  ref: Ref<ComponentRef<typeof TextInput>>;
  store: StockCountStore;
  product: InventoryEntry;
  onNext(): void;
}

/** One field serves every row, so the number pad stays open while the list recycles its rows. */
export function CountField({ ref, store, product, onNext }: CountFieldProps) {
  const input = useStore(store, (state) => state.input);
  useDiscardGuard(input !== null);
  return (
    <TextField
      ref={ref}
      label={`How many ${formatProductName(product)}?`}
      placeholder={`${formatOnHand(product.onHand)} now`}
      value={input?.text ?? ''}
      error={input?.error}
      onChangeText={(text) => store.getState().changeText(product, text)}
      inputMode="numeric"
      blurOnSubmit={false}
      onSubmitEditing={onNext}
      control={<Button label="Next" isCompact onPress={onNext} />}
    />
  );
}
