import { useState } from 'react';

import {
  DATE_RANGE_PRESETS,
  type DateRange,
  findPreset,
  getPresetRange,
  setRangeBound,
} from '../domain/dateRange';
import { parseLocalDate, toLocalDate } from '../domain/dates';
import { useToday } from '../hooks/useToday';
import { Chip, ChipGroup } from './Chip';
import { DateField } from './form/DateField';
import { Field } from './form/Field';
import { Stack } from './Stack';

interface DateRangeFieldProps {
  label: string;
  /** Null means any time. */
  value: DateRange | null;
  onChange(value: DateRange | null): void;
}

/** Chips for the presets, and two date fields for a custom range. */
export function DateRangeField({ label, value, onChange }: DateRangeFieldProps) {
  const today = useToday();
  // A custom range can equal a preset while she edits it.
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  if (!value && isCustomChosen) setIsCustomChosen(false);
  const selectedPreset = value && !isCustomChosen ? findPreset(value, today) : undefined;
  const customRange = selectedPreset ? null : value;

  function selectRange(range: DateRange | null, isCustom = false): void {
    setIsCustomChosen(isCustom);
    onChange(range);
  }

  const renderChip = (chipLabel: string, isSelected: boolean, onPress: () => void) => (
    <Chip
      key={chipLabel}
      label={chipLabel}
      accessibilityLabel={`${label}: ${chipLabel}`}
      isSelected={isSelected}
      onPress={onPress}
    />
  );

  return (
    <Stack gap="sm">
      <Field label={label}>
        <ChipGroup>
          {renderChip('Any time', !value, () => selectRange(null))}
          {DATE_RANGE_PRESETS.map((preset) =>
            renderChip(preset, preset === selectedPreset, () =>
              selectRange(getPresetRange(preset, today)),
            ),
          )}
          {renderChip('Custom', Boolean(customRange), () =>
            selectRange(value ?? getPresetRange('This month', today), true),
          )}
        </ChipGroup>
      </Field>
      {customRange && (
        <DateBoundFields range={customRange} onChange={(range) => selectRange(range, true)} />
      )}
    </Stack>
  );
}

/** The From and To fields. They keep the two bounds in order. */
export function DateBoundFields({
  range,
  onChange,
}: {
  range: DateRange;
  onChange(range: DateRange): void;
}) {
  const bindBound = (bound: keyof DateRange) => ({
    value: parseLocalDate(range[bound]),
    onChange: (time: Date) => onChange(setRangeBound(range, bound, toLocalDate(time))),
  });
  return (
    <>
      <DateField label="From" {...bindBound('startDate')} />
      <DateField label="To" {...bindBound('endDate')} />
    </>
  );
}
