import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { DatePickerProps } from '../../src/device/datePicker';

export function BrowserDatePicker({ mode, label, value, isDark, onChange }: DatePickerProps) {
  const pattern = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  return (
    <input
      type={mode}
      aria-label={`${label} picker`}
      defaultValue={format(value, pattern)}
      style={{ height: 44, colorScheme: isDark ? 'dark' : 'light' }}
      onChange={({ target }) => {
        const date = parse(target.value, pattern, value);
        if (!isValid(date)) return;
        // The native pickers keep the time of day when only the date changes.
        if (mode === 'date') date.setHours(value.getHours(), value.getMinutes());
        onChange(date);
      }}
    />
  );
}
