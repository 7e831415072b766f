import { format } from 'date-fns/format';
import { z } from 'zod/v3';

import { pickChangedValues } from '../../../domain/changedValues';
import { createRequiredTextField } from '../../../domain/formFields';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/limits.generated';
import type { ReminderValues } from '../../../storage/reminderRepository';

interface SchemaContext {
  /** An overdue reminder can keep its stored due time. */
  storedDueAt: string | undefined;
  getCurrentTime(): Date;
}

export function createReminderFormSchema({ storedDueAt, getCurrentTime }: SchemaContext) {
  return z.object({
    title: createRequiredTextField(MAX_SHORT_TEXT_LENGTH, 'Say what to remind you of'),
    dueAt: z
      .string()
      .refine(
        (dueAt) => dueAt === storedDueAt || new Date(dueAt) > getCurrentTime(),
        'Choose a time that is still to come',
      ),
    customerId: z.string().nullable(),
  });
}

export type ReminderFormValues = z.output<ReturnType<typeof createReminderFormSchema>>;

export function buildReminderChanges(
  initialValues: ReminderFormValues,
  values: ReminderFormValues,
): Partial<ReminderValues> {
  const changes: Partial<ReminderValues> = pickChangedValues(initialValues, values);
  if (changes.dueAt) changes.isDone = false;
  // A sale's follow-ups belong to its customer and notify at 9:00, so these edits detach one.
  const hasNewTimeOfDay = format(values.dueAt, 'HH:mm') !== format(initialValues.dueAt, 'HH:mm');
  if (hasNewTimeOfDay || values.customerId !== initialValues.customerId) changes.ticketId = null;
  return changes;
}
