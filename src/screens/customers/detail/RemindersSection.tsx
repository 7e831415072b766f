import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';

import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { toLocalDate } from '../../../domain/dates';
import type { Reminder } from '../../../domain/records';
import { formatDueTime } from '../../../domain/reminderTime';
import { joinDetails } from '../../../domain/text';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { useToday } from '../../../hooks/useToday';
import { updateReminder } from '../../../storage/reminderRepository';
import { EmptySectionCard } from './EmptySectionCard';

interface RemindersSectionProps {
  customerId: string;
  reminders: Reminder[];
}

export function RemindersSection({ customerId, reminders }: RemindersSectionProps) {
  const navigation = useNavigation();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const addReminder = () => navigation.navigate('ReminderForm', { customerId });

  async function completeReminder(reminderId: string): Promise<void> {
    const setDone = (isDone: boolean) =>
      writeLocally((transaction) =>
        updateReminder(transaction, { reminderId, changes: { isDone } }),
      );
    if ((await setDone(true)).isSaved)
      showSnackbar('Reminder done', { label: 'Undo', onPress: () => setDone(false) });
  }

  return (
    <>
      <SectionTitle title="Reminders" action={{ label: 'Add reminder', onPress: addReminder }} />
      {reminders.length === 0 ? (
        <EmptySectionCard message="Nothing planned. Add a reminder to follow up with her." />
      ) : (
        <RowGroup>
          {reminders.map(({ id, title, dueAt }) => (
            <Row
              key={id}
              title={title}
              subtitle={joinDetails(
                toLocalDate(dueAt) < today && 'Overdue',
                formatDueTime(dueAt, today),
              )}
              onPress={() => navigation.navigate('ReminderForm', { reminderId: id })}
              control={
                <IconButton
                  icon={Check}
                  label={`Mark done: ${title}`}
                  variant="tonal"
                  onPress={() => completeReminder(id)}
                />
              }
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
