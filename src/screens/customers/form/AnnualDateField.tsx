import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Field, FieldButton } from '../../../components/form/Field';
import { INPUT_KINDS } from '../../../components/form/FormTextField';
import { TextField } from '../../../components/form/TextField';
import { Stack } from '../../../components/Stack';
import { type AnnualDateInput, formatMonth } from './customerForm.model';
import { MonthSheet } from './MonthSheet';
import type { CustomerFormControl } from './useCustomerForm';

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
        <Stack flex={1.7}>
          <FieldButton
            label={`${label} month`}
            valueText={value.month === null ? null : formatMonth(value.month, 'MMM')}
            placeholder="Month"
            icon={ChevronDown}
            isInvalid={Boolean(error)}
            onPress={() => {
              Keyboard.dismiss();
              setIsSheetOpen(true);
            }}
          />
        </Stack>
        <TextField
          ref={ref}
          label={`${label} day`}
          isLabelHidden
          placeholder="Day"
          flex={1}
          maxLength={2}
          {...INPUT_KINDS.integer}
          value={value.day}
          onChangeText={(day) => changeParts({ day })}
        />
        <TextField
          label={`${label} year`}
          isLabelHidden
          placeholder="Year"
          flex={1.25}
          maxLength={4}
          {...INPUT_KINDS.integer}
          value={value.year}
          onChangeText={(year) => changeParts({ year })}
        />
      </Stack>
      {isSheetOpen && (
        <MonthSheet
          title={`${label} month`}
          selectedMonth={value.month}
          onSelect={(month) =>
            changeParts(month === null ? { month, day: '', year: '' } : { month })
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
