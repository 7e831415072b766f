import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns/addHours';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ComposeResult } from '../../device/links';
import { formatDueTime, listDueChoices } from '../../domain/reminderTime';
import { useServices } from '../../hooks/appContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { AgendaReminder } from '../../storage/agendaRepository';
import { getConsultantFirstName } from './consultantName';
import { CustomerActionRows } from './CustomerActionRows';
import { buildFollowUpMessage } from './textTemplates';
import { useReminderActions } from './useReminderActions';

interface ReminderSheetProps {
  reminder: AgendaReminder;
  onClose(): void;
}

export function ReminderSheet({ reminder, onClose }: ReminderSheetProps) {
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const today = useToday();
  const { data: senderName } = useLocalQuery(getConsultantFirstName);
  const { toggleDone, completeAfterText, snoozeReminder } = useReminderActions();
  // Automatic follow-ups share one morning notification, so they move by whole days.
  const snoozeChoices = [
    ...(reminder.ticketId ? [] : [{ label: 'In 1 hour', dueTime: addHours(getCurrentTime(), 1) }]),
    ...listDueChoices(today),
  ].filter(({ dueTime }) => dueTime > new Date(reminder.dueAt));

  function closeAndRun(action: () => unknown): void {
    onClose();
    action();
  }

  /** Only a follow-up is completed by its text. Any other reminder can have a different purpose. */
  function finishText(result: ComposeResult): void {
    if (reminder.ticketId && result !== 'cancelled')
      closeAndRun(() => completeAfterText(reminder, result));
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
      {reminder.customer && (
        <CustomerActionRows
          customer={reminder.customer}
          message={senderName && buildFollowUpMessage(reminder, senderName)}
          onComposed={finishText}
          onClose={onClose}
        />
      )}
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
