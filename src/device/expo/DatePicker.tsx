import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePicker, DatePickerProps } from '../datePicker';

function IosDatePicker({ mode, label, value, isDark, accentColor, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={(_, date) => onChange(date)}
    />
  );
}

/** Uses the imperative API, because the component reopens its dialog when its props change. */
export function AndroidDatePicker({ mode, value, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      onValueChange(_, date) {
        onClose();
        onChange(date);
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });
  useEffect(() => {
    openDialog();
    // `dismiss` rejects when the activity is gone, and the dialog with it.
    return () => void DateTimePickerAndroid.dismiss(mode).catch(() => undefined);
  }, [mode]);
  return null;
}

export const NativeDatePicker: DatePicker =
  Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
