import { format } from 'date-fns/format';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field, FieldButton } from '../../../components/form/Field';
import { INPUT_KINDS } from '../../../components/form/FormTextField';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import type { AnnualDateInput } from './customerForm.model';
import type { CustomerFormControl } from './useCustomerForm';

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => format(new Date(2000, index), 'MMMM'));

interface AnnualDateFieldProps {
  control: CustomerFormControl;
  name: 'birthday' | 'anniversary';
  label: string;
}

export function AnnualDateField({ control, name, label }: AnnualDateFieldProps) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function changeParts(parts: Partial<AnnualDateInput>): void {
    onChange({ ...value, ...parts });
    setIsSheetOpen(false);
  }

  return (
    <Field label={label} error={error?.message} hint="The year is optional.">
      <Stack direction="row" gap="sm">
        <Stack flex={2.15}>
          <FieldButton
            label={`${label} month`}
            valueText={value.month === null ? null : (MONTH_NAMES[value.month - 1] ?? null)}
            placeholder="Month"
            icon={ChevronDown}
            isInvalid={Boolean(error)}
            onPress={() => setIsSheetOpen(true)}
          />
        </Stack>
        <TextField
          ref={ref}
          label={`${label} day`}
          isLabelHidden
          placeholder="Day"
          flex={0.95}
          maxLength={2}
          {...INPUT_KINDS.integer}
          value={value.day}
          onChangeText={(day) => changeParts({ day })}
        />
        <TextField
          label={`${label} year`}
          isLabelHidden
          placeholder="Year"
          flex={1.1}
          maxLength={4}
          {...INPUT_KINDS.integer}
          value={value.year}
          onChangeText={(year) => changeParts({ year })}
        />
      </Stack>
      {isSheetOpen && (
        <Sheet
          title={`${label} month`}
          onClose={() => setIsSheetOpen(false)}
          footer={
            <Button
              label="No date"
              variant="tonal"
              onPress={() => changeParts({ month: null, day: '', year: '' })}
            />
          }
        >
          <ChipGroup>
            {MONTH_NAMES.map((monthName, index) => (
              <Chip
                key={monthName}
                label={monthName}
                isSelected={value.month === index + 1}
                onPress={() => changeParts({ month: index + 1 })}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </Field>
  );
}
