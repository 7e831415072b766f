import { useNavigation } from '@react-navigation/native';

import { RowGroup } from '../../../components/Card';
import { EmptySectionCard } from '../../../components/EmptySectionCard';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { toLocalDate } from '../../../domain/dates';
import type { Reminder } from '../../../domain/records';
import { formatDueTime } from '../../../domain/reminderTime';
import { joinDetails } from '../../../domain/text';
import { useToday } from '../../../hooks/useToday';
import { DoneButton } from '../../reminders/DoneButton';
import { useReminderActions } from '../../reminders/useReminderActions';

interface RemindersSectionProps {
  customerId: string;
  reminders: Reminder[];
}

export function RemindersSection({ customerId, reminders }: RemindersSectionProps) {
  const navigation = useNavigation();
  const { toggleDone } = useReminderActions();
  const today = useToday();
  const addReminder = () => navigation.navigate('ReminderForm', { customerId });

  return (
    <>
      <SectionTitle title="Reminders" action={{ label: 'Add reminder', onPress: addReminder }} />
      {reminders.length === 0 ? (
        <EmptySectionCard message="Nothing planned. Set a time to follow up." />
      ) : (
        <RowGroup>
          {reminders.map((reminder) => (
            <Row
              key={reminder.id}
              title={reminder.title}
              subtitle={joinDetails(
                toLocalDate(reminder.dueAt) < today && 'Overdue',
                formatDueTime(reminder.dueAt, today),
              )}
              onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
              control={<DoneButton reminder={reminder} onToggle={toggleDone} />}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
