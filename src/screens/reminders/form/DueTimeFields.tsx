import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';

import { Chip, ChipGroup } from '../../../components/Chip';
import { DateField } from '../../../components/form/DateField';
import { Field } from '../../../components/form/Field';
import { listDueChoices } from '../../../domain/reminderTime';
import { useToday } from '../../../hooks/useToday';

interface DueTimeFieldsProps {
  dueAt: string;
  error?: string;
  onChange(dueAt: string): void;
}

export function DueTimeFields({ dueAt, error, onChange }: DueTimeFieldsProps) {
  const choices = listDueChoices(useToday());
  const dueTime = new Date(dueAt);

  /** Takes the day from `date`, and the hour and minute from `time`. */
  function changeDueTime(date: Date, time: Date): void {
    const timeOfDay = { hours: time.getHours(), minutes: time.getMinutes() };
    onChange(startOfMinute(set(date, timeOfDay)).toISOString());
  }

  return (
    <>
      <Field label="When">
        <ChipGroup>
          {choices.map((choice) => (
            <Chip
              key={choice.label}
              label={choice.label}
              isSelected={isSameDay(choice.dueTime, dueTime)}
              onPress={() => changeDueTime(choice.dueTime, dueTime)}
            />
          ))}
        </ChipGroup>
      </Field>
      <DateField label="Date" value={dueTime} onChange={(date) => changeDueTime(date, dueTime)} />
      <DateField
        label="Time"
        mode="time"
        value={dueTime}
        error={error}
        onChange={(time) => changeDueTime(dueTime, time)}
      />
    </>
  );
}
