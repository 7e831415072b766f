import { useSnackbar } from '../../components/SnackbarProvider';
import type { Reminder } from '../../domain/records';
import { formatDueTime } from '../../domain/reminderTime';
import { useServices } from '../../hooks/appContext';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useToday } from '../../hooks/useToday';
import { type ReminderValues, updateReminder } from '../../storage/reminderRepository';

export interface ReminderActions {
  toggleDone(reminder: Reminder): Promise<void>;
  snoozeReminder(reminder: Reminder, dueTime: Date): Promise<void>;
}

/** Each action offers Undo. */
export function useReminderActions(): ReminderActions {
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const today = useToday();

  async function changeReminder<Field extends keyof ReminderValues>(
    reminder: Reminder,
    field: Field,
    value: Reminder[Field],
    message: string,
  ): Promise<void> {
    const saveValue = (fieldValue: Reminder[Field]) =>
      writeLocally((transaction) =>
        updateReminder(transaction, { reminderId: reminder.id, changes: { [field]: fieldValue } }),
      );
    if (!(await saveValue(value)).isSaved) return;
    haptics.playEffect('selection');
    showSnackbar(message, { label: 'Undo', onPress: () => void saveValue(reminder[field]) });
  }

  return {
    toggleDone: (reminder) =>
      changeReminder(
        reminder,
        'isDone',
        !reminder.isDone,
        reminder.isDone ? 'Reminder reopened' : 'Reminder done',
      ),
    snoozeReminder(reminder, dueTime) {
      const dueAt = dueTime.toISOString();
      return changeReminder(reminder, 'dueAt', dueAt, `Snoozed: ${formatDueTime(dueAt, today)}`);
    },
  };
}
