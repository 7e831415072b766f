import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '../../../components/Button';
import { FormTextField, INPUT_KINDS } from '../../../components/form/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { moneyField, quantityField } from '../../../domain/formFields';
import { formatMoneyInput } from '../../../domain/money';
import { formatProductName } from '../../../domain/productText';
import type { TicketLine } from '../../../domain/records';
import { type LineChanges, updateLine } from '../../../domain/ticketDraft';
import type { EditDraft } from './useDraftEditor';

const lineSchema = z.object({ unitPriceCents: moneyField, quantity: quantityField });

interface LineSheetProps {
  line: TicketLine;
  editDraft: EditDraft;
  onClose(): void;
}

export function LineSheet({ line, editDraft, onClose }: LineSheetProps) {
  const { control, handleSubmit } = useForm({
    defaultValues: {
      unitPriceCents: formatMoneyInput(line.unitPriceCents),
      quantity: String(line.quantity),
    },
    resolver: zodResolver(lineSchema),
  });

  async function changeLine(changes: LineChanges): Promise<void> {
    if (await editDraft((draft) => updateLine(draft, line.id, changes))) onClose();
  }

  const saveLine = handleSubmit(changeLine);
  return (
    <Sheet
      title={formatProductName(line)}
      onClose={onClose}
      footer={
        <Stack direction="row" gap="sm">
          <Button
            label="Remove"
            icon={Trash}
            variant="danger"
            onPress={() => changeLine({ quantity: 0 })}
          />
          <Stack flex={1}>
            <Button label="Save" onPress={saveLine} />
          </Stack>
        </Stack>
      }
    >
      <Stack direction="row">
        <FormTextField
          formControl={control}
          name="unitPriceCents"
          label="Price each"
          flex={3}
          autoFocus
          {...INPUT_KINDS.money}
        />
        <FormTextField
          formControl={control}
          name="quantity"
          label="Quantity"
          flex={2}
          onSubmit={saveLine}
          {...INPUT_KINDS.integer}
        />
      </Stack>
    </Sheet>
  );
}
