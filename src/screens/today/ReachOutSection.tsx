import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useState } from 'react';

import { RowGroup } from '../../components/Card';
import { IconTile, Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { formatCount } from '../../domain/text';
import type { AgendaReminder } from '../../storage/agendaRepository';
import type { CustomerReorder } from '../../storage/reorderRepository';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { DueReminderRow, OccasionRow, ReorderRow } from './ReachOutRows';
import { ReorderSheet } from './ReorderSheet';
import type { Agenda } from './todayData';

interface ReachOutSectionProps {
  today: string;
  agenda: Agenda;
  /** Undefined while they load. */
  reorders: CustomerReorder[] | undefined;
}

export const ReachOutSection = memo(function ReachOutSection({
  today,
  agenda: { firstName, occasions, reminders, dueReminderCount },
  reorders,
}: ReachOutSectionProps) {
  const navigation = useNavigation();
  const [selectedReminder, setSelectedReminder] = useState<AgendaReminder | null>(null);
  const [selectedReorder, setSelectedReorder] = useState<CustomerReorder | null>(null);
  // A customer with a due reminder gets no second row for a reorder suggestion.
  const remindedIds = new Set(reminders.map(({ customerId }) => customerId));
  const omittedCount = dueReminderCount - reminders.length;
  const isEmpty = occasions.length + reminders.length === 0 && reorders?.length === 0;
  const openReminders = () => navigation.navigate('ReminderList');

  return (
    <>
      <SectionTitle
        title="Reach out today"
        action={{ label: 'All reminders', onPress: openReminders }}
      />
      <RowGroup>
        {occasions.map((item) => (
          <OccasionRow
            key={`${item.occasion}:${item.customer.id}`}
            {...item}
            senderName={firstName}
          />
        ))}
        {reminders.map((reminder) => (
          <DueReminderRow
            key={reminder.id}
            reminder={reminder}
            today={today}
            senderName={firstName}
            onPress={setSelectedReminder}
          />
        ))}
        {omittedCount > 0 && (
          <Row
            leading={<IconTile icon={BellRing} />}
            title={formatCount(omittedCount, 'more reminder')}
            subtitle="Due today or earlier"
            hasChevron
            onPress={openReminders}
          />
        )}
        {reorders
          ?.filter(({ customerId }) => !remindedIds.has(customerId))
          .map((reorder) => (
            <ReorderRow
              key={`reorder:${reorder.customerId}`}
              reorder={reorder}
              senderName={firstName}
              onPress={() => setSelectedReorder(reorder)}
            />
          ))}
        {isEmpty && (
          <Row
            leading={<IconTile icon={Sparkles} tone="success" />}
            title="You're all caught up"
            subtitle="No reminders or birthdays today"
          />
        )}
      </RowGroup>
      {selectedReminder && (
        <ReminderSheet reminder={selectedReminder} onClose={() => setSelectedReminder(null)} />
      )}
      {selectedReorder && (
        <ReorderSheet
          reorder={selectedReorder}
          today={today}
          senderName={firstName}
          onClose={() => setSelectedReorder(null)}
        />
      )}
    </>
  );
});
