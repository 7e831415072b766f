import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { Stack } from '../../../components/Stack';
import { formatMonth } from './customerForm.model';

const MONTH_ROWS = [
  [1, 2, 3, 4],
  [5, 6, 7, 8],
  [9, 10, 11, 12],
];

interface MonthSheetProps {
  title: string;
  selectedMonth: number | null;
  /** `month` is null for "No date". */
  onSelect(month: number | null): void;
  onClose(): void;
}

export function MonthSheet({ title, selectedMonth, onSelect, onClose }: MonthSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="No date" variant="tonal" onPress={() => onSelect(null)} />}
    >
      <Stack gap="none">
        {MONTH_ROWS.map((months, rowIndex) => (
          <Stack key={rowIndex} direction="row" gap="sm">
            {months.map((month) => (
              <Stack key={month} flex={1}>
                <Chip
                  label={formatMonth(month, 'MMM')}
                  accessibilityLabel={formatMonth(month, 'MMMM')}
                  isSelected={month === selectedMonth}
                  onPress={() => onSelect(month)}
                />
              </Stack>
            ))}
          </Stack>
        ))}
      </Stack>
    </Sheet>
  );
}
