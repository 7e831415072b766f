import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDueTime, listDueChoices } from '../../domain/reminderTime';
import { useServices } from '../../hooks/appContext';
import { useToday } from '../../hooks/useToday';
import type { AgendaReminder } from '../../storage/agendaRepository';
import { CustomerActionRows } from './CustomerActionRows';
import { useReminderActions } from './useReminderActions';

export function ReminderSheet({
  reminder,
  onClose,
}: {
  reminder: AgendaReminder;
  onClose(): void;
}) {
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const today = useToday();
  const { toggleDone, snoozeReminder } = useReminderActions();
  // Automatic follow-ups share one morning notification, so they move by whole days.
  const snoozeChoices = [
    ...(reminder.ticketId ? [] : [{ label: 'In 1 hour', dueTime: addHours(getCurrentTime(), 1) }]),
    ...listDueChoices(today),
  ].filter(({ dueTime }) => dueTime > new Date(reminder.dueAt));

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  return (
    <Sheet
      title={reminder.title}
      subtitle={formatDueTime(reminder.dueAt, today)}
      onClose={onClose}
      footer={
        <Stack direction="row" gap="sm">
          <Button
            label="Edit"
            variant="tonal"
            onPress={() =>
              closeAndRun(() => navigation.navigate('ReminderForm', { reminderId: reminder.id }))
            }
            style={styles.secondaryButton}
          />
          <Button
            label={reminder.isDone ? 'Reopen' : 'Mark done'}
            icon={reminder.isDone ? undefined : Check}
            onPress={() => closeAndRun(() => toggleDone(reminder))}
            style={styles.primaryButton}
          />
        </Stack>
      }
    >
      {reminder.customer && <CustomerActionRows customer={reminder.customer} onClose={onClose} />}
      {!reminder.isDone && snoozeChoices.length > 0 && (
        <Stack gap="xs">
          <Text variant="overline" color="textMuted">
            Snooze
          </Text>
          <ChipGroup>
            {snoozeChoices.map(({ label, dueTime }) => (
              <Chip
                key={label}
                label={label}
                onPress={() => closeAndRun(() => snoozeReminder(reminder, dueTime))}
              />
            ))}
          </ChipGroup>
        </Stack>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  secondaryButton: { flex: 1 },
  primaryButton: { flex: 2 },
});
