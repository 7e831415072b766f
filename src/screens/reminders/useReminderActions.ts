import { useSnackbar } from '../../components/SnackbarProvider';
import type { ComposeResult } from '../../device/links';
import { toLocalDate } from '../../domain/dates';
import type { Reminder } from '../../domain/records';
import { formatDueTime } from '../../domain/reminderTime';
import { useServices } from '../../hooks/appContext';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { type ReminderValues, updateReminder } from '../../storage/reminderRepository';

export interface ReminderActions {
  toggleDone(reminder: Reminder): Promise<void>;
  /** Android does not report whether a text was sent, so an `unknown` result asks instead. */
  completeAfterText(reminder: Reminder, result: ComposeResult): void;
  snoozeReminder(reminder: Reminder, dueTime: Date): Promise<void>;
}

interface ReminderEdit {
  changes: Partial<ReminderValues>;
  undoChanges: Partial<ReminderValues>;
  message: string;
}

/** Each action offers Undo. */
export function useReminderActions(): ReminderActions {
  const { haptics, getCurrentTime } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();

  async function applyEdit(reminderId: string, edit: ReminderEdit): Promise<void> {
    const saveChanges = (changes: Partial<ReminderValues>) =>
      writeLocally((transaction) => updateReminder(transaction, { reminderId, changes }));
    if (!(await saveChanges(edit.changes)).isSaved) return;
    haptics.playEffect('selection');
    showSnackbar(edit.message, {
      label: 'Undo',
      onPress: () => void saveChanges(edit.undoChanges),
    });
  }

  function toggleDone({ id, isDone }: Reminder): Promise<void> {
    return applyEdit(id, {
      changes: { isDone: !isDone },
      undoChanges: { isDone },
      message: isDone ? 'Reminder reopened' : 'Reminder done',
    });
  }

  return {
    toggleDone,
    completeAfterText(reminder, result) {
      if (reminder.isDone) return;
      if (result === 'sent') void toggleDone(reminder);
      if (result === 'unknown') {
        showSnackbar('Did you send it?', {
          label: 'Mark done',
          onPress: () => void toggleDone(reminder),
        });
      }
    },
    snoozeReminder({ id, dueAt }, dueTime) {
      const newDueAt = dueTime.toISOString();
      return applyEdit(id, {
        changes: { dueAt: newDueAt },
        undoChanges: { dueAt },
        message: `Snoozed: ${formatDueTime(newDueAt, toLocalDate(getCurrentTime()))}`,
      });
    },
  };
}
