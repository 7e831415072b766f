import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ScrollRow } from '../../components/Chip';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { toLocalDate } from '../../domain/dates';
import { formatDueTime } from '../../domain/reminderTime';
import { formatInteger } from '../../domain/text';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import {
  type AgendaReminder,
  countOpenReminders,
  listReminders,
  type ReminderView,
} from '../../storage/agendaRepository';
import { DoneButton } from './DoneButton';
import { ReminderRow } from './ReminderRow';
import { ReminderSheet } from './ReminderSheet';
import { useReminderActions } from './useReminderActions';

const VIEWS: Record<ReminderView, { label: string; emptyTitle: string }> = {
  open: { label: 'To do', emptyTitle: 'No reminders' },
  overdue: { label: 'Overdue', emptyTitle: 'Nothing is overdue' },
  today: { label: 'Today', emptyTitle: 'Nothing is due today' },
  upcoming: { label: 'Upcoming', emptyTitle: 'Nothing is coming up' },
  done: { label: 'Done', emptyTitle: 'Nothing is done yet' },
};

function getSectionTitle({ isDone, dueAt }: AgendaReminder, today: string): string {
  const dueDate = toLocalDate(dueAt);
  if (isDone) return VIEWS.done.label;
  if (dueDate === today) return VIEWS.today.label;
  return dueDate < today ? VIEWS.overdue.label : VIEWS.upcoming.label;
}

export function ReminderListScreen({ navigation }: StackScreenProps<'ReminderList'>) {
  const today = useToday();
  const [view, setView] = useState<ReminderView>('open');
  const [selectedReminder, setSelectedReminder] = useState<AgendaReminder | null>(null);
  const source = usePagedQuery(listReminders, { view, today });
  const { data: counts } = useLocalQuery(countOpenReminders, today);
  const addReminder = () => navigation.navigate('ReminderForm');

  function getChipLabel(chipView: ReminderView): string {
    const { label } = VIEWS[chipView];
    const reminderCount = chipView === 'done' ? undefined : counts?.[chipView];
    return reminderCount ? `${label} ${formatInteger(reminderCount)}` : label;
  }

  return (
    <Screen
      header={
        <>
          <StackHeader title="Reminders">
            <IconButton
              icon={Plus}
              label="Add"
              variant="tonal"
              isLabelVisible
              onPress={addReminder}
            />
          </StackHeader>
          <ScrollRow>
            {(Object.keys(VIEWS) as ReminderView[]).map((chipView) => (
              <Chip
                key={chipView}
                label={getChipLabel(chipView)}
                isSelected={chipView === view}
                onPress={() => setView(chipView)}
              />
            ))}
          </ScrollRow>
          <OfflineBanner />
        </>
      }
    >
      <QueryList
        source={source}
        getKey={({ id }) => id}
        getSectionTitle={(reminder) => getSectionTitle(reminder, today)}
        renderItem={(reminder) => (
          <ReminderCard reminder={reminder} today={today} onPress={setSelectedReminder} />
        )}
        emptyView={
          <MessageView
            icon={BellRing}
            title={VIEWS[view].emptyTitle}
            message="Set one for a call, a delivery or a party."
          >
            <Button label="Add a reminder" onPress={addReminder} />
          </MessageView>
        }
      />
      {selectedReminder && (
        <ReminderSheet reminder={selectedReminder} onClose={() => setSelectedReminder(null)} />
      )}
    </Screen>
  );
}

interface ReminderCardProps {
  reminder: AgendaReminder;
  today: string;
  onPress(reminder: AgendaReminder): void;
}

const ReminderCard = memo(function ReminderCard({ reminder, today, onPress }: ReminderCardProps) {
  const { toggleDone } = useReminderActions();
  return (
    <Card>
      <ReminderRow
        reminder={reminder}
        today={today}
        dueText={formatDueTime(reminder.dueAt, today)}
        onPress={() => onPress(reminder)}
        control={<DoneButton reminder={reminder} onToggle={toggleDone} />}
      />
    </Card>
  );
});
