import * as z from 'zod/mini';

import { createRequiredTextField } from '../../../domain/formFields';
import { MAX_SHORT_TEXT_LENGTH } from '../../../domain/limits.generated';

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
      .check(
        z.refine(
          (dueAt) => dueAt === storedDueAt || new Date(dueAt) > getCurrentTime(),
          'Choose a time that is still to come',
        ),
      ),
    customerId: z.nullable(z.string()),
  });
}

export type ReminderFormValues = z.output<ReturnType<typeof createReminderFormSchema>>;
