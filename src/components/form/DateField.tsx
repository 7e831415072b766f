import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from '../../hooks/appContext';
import { useCurrentTheme } from '../../theme/themeContext';
import { Field, FieldButton, type FieldProps } from './Field';

interface DateFieldProps extends Omit<FieldProps, 'flex'> {
  mode?: 'date' | 'time';
  value: Date | null;
  placeholder?: string;
  onChange(value: Date): void;
}

/** Needs the full width, because iOS shows its picker inline below the field. */
export function DateField({
  mode = 'date',
  value,
  placeholder = 'Choose',
  onChange,
  ...fieldProps
}: DateFieldProps) {
  const { DatePicker, getCurrentTime } = useServices();
  const { colors, isDark } = useCurrentTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field {...fieldProps}>
      <FieldButton
        label={fieldProps.label}
        valueText={value && format(value, mode === 'date' ? 'EEE, MMM d, yyyy' : 'h:mm a')}
        placeholder={placeholder}
        icon={mode === 'date' ? Calendar : Clock}
        isInvalid={Boolean(fieldProps.error)}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(!isPickerOpen);
        }}
      />
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          label={fieldProps.label}
          value={value ?? getCurrentTime()}
          isDark={isDark}
          accentColor={colors.primary}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
