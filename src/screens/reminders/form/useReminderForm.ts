import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { Reminder } from '../../../domain/records';
import { listDueChoices } from '../../../domain/reminderTime';
import { useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useToday } from '../../../hooks/useToday';
import type { Transaction } from '../../../storage/database';
import {
  createReminder,
  deleteReminder,
  updateReminder,
} from '../../../storage/reminderRepository';
import {
  buildReminderChanges,
  createReminderFormSchema,
  type ReminderFormValues,
} from './reminderForm.model';

export interface ReminderFormSource {
  reminder?: Reminder;
  /** The customer of a new reminder. */
  customerId?: string;
}

export function useReminderForm({ reminder, customerId }: ReminderFormSource) {
  const { getCurrentTime } = useServices();
  const [defaultChoice] = listDueChoices(useToday());
  // A sync can change the reminder while the form is open; only her own edits are saved.
  const [initialValues] = useState<ReminderFormValues>({
    title: reminder?.title ?? '',
    dueAt: reminder?.dueAt ?? defaultChoice.dueTime.toISOString(),
    customerId: reminder?.customerId ?? customerId ?? null,
  });
  const storedDueAt = reminder && initialValues.dueAt;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createReminderFormSchema({ storedDueAt, getCurrentTime })),
  });
  const submitForm = useFormSubmission(formState.isDirty);

  function writeValues(transaction: Transaction, values: ReminderFormValues): Promise<unknown> {
    if (!reminder) return createReminder(transaction, values);
    const changes = buildReminderChanges(initialValues, values);
    return updateReminder(transaction, { reminderId: reminder.id, changes });
  }

  const [saveReminder, isSaving] = useExclusiveAction(
    handleSubmit((values) =>
      submitForm({
        operation: (transaction) => writeValues(transaction, values),
        message: 'Reminder saved',
      }),
    ),
  );
  const [removeReminder] = useExclusiveAction((target: Reminder) =>
    submitForm({
      operation: (transaction) => deleteReminder(transaction, target.id),
      message: 'Reminder deleted',
      undoOperation: (transaction) => createReminder(transaction, target),
    }),
  );

  return { control, saveReminder, isSaving, removeReminder };
}
