import { useNavigation } from '@react-navigation/native';
import Cake from 'lucide-react-native/icons/cake';
import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';

import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatFullName } from '../../domain/personName';
import { capitalizeText } from '../../domain/text';
import type { AgendaReminder, CustomerOccasion } from '../../storage/agendaRepository';
import type { CustomerReorder } from '../../storage/reorderRepository';
import { DoneButton } from '../reminders/DoneButton';
import { ReminderRow } from '../reminders/ReminderRow';
import {
  buildFollowUpMessage,
  buildOccasionMessage,
  buildReorderMessage,
} from '../reminders/textTemplates';
import { useReminderActions } from '../reminders/useReminderActions';
import { ContactButton } from './ContactButton';
import { describeDueTime, describeReorderReason } from './today.model';

const OCCASION_ICONS = { birthday: Cake, anniversary: Heart };

export const OccasionRow = memo(function OccasionRow({
  occasion,
  customer,
  senderName,
}: CustomerOccasion & { senderName: string }) {
  const navigation = useNavigation();
  const name = formatFullName(customer);
  const message = buildOccasionMessage(occasion, customer.firstName, senderName);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${capitalizeText(occasion)} today`}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
      control={
        customer.phones.length > 0 && (
          <ContactButton
            customer={customer}
            message={message}
            textIcon={OCCASION_ICONS[occasion]}
          />
        )
      }
    />
  );
});

interface DueReminderRowProps {
  reminder: AgendaReminder;
  today: string;
  senderName: string;
  onPress(reminder: AgendaReminder): void;
}

export const DueReminderRow = memo(function DueReminderRow({
  reminder,
  today,
  senderName,
  onPress,
}: DueReminderRowProps) {
  const { toggleDone, completeAfterText } = useReminderActions();
  const { customer } = reminder;
  return (
    <ReminderRow
      reminder={reminder}
      today={today}
      dueText={describeDueTime(reminder, today)}
      onPress={() => onPress(reminder)}
      control={
        customer && customer.phones.length > 0 ? (
          <ContactButton
            customer={customer}
            message={buildFollowUpMessage(reminder, senderName)}
            onComposed={(result) => completeAfterText(reminder, result)}
          />
        ) : (
          <DoneButton reminder={reminder} onToggle={toggleDone} />
        )
      }
    />
  );
});

interface ReorderRowProps {
  reorder: CustomerReorder;
  senderName: string;
  onPress(): void;
}

export function ReorderRow({ reorder, senderName, onPress }: ReorderRowProps) {
  const { customer, productName } = reorder;
  const name = formatFullName(customer);
  const message = buildReorderMessage(productName, customer.firstName, senderName);
  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`Due to reorder ${productName}`}
      onPress={onPress}
      control={
        customer.phones.length > 0 && <ContactButton customer={customer} message={message} />
      }
    >
      <Text variant="caption" color="textMuted">
        {describeReorderReason(reorder)}
      </Text>
    </Row>
  );
}
