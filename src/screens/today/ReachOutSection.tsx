import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Cake from 'lucide-react-native/icons/cake';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import type { IconGlyph } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { IconTile, Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { toLocalDate } from '../../domain/dates';
import { formatFullName } from '../../domain/personName';
import { capitalizeText } from '../../domain/text';
import { useContactActions } from '../../hooks/useContactActions';
import type { AgendaReminder, Contact, CustomerOccasion } from '../../storage/agendaRepository';
import type { CustomerReorder } from '../../storage/reorderRepository';
import { ReminderSheet } from '../reminders/ReminderSheet';
import { useReminderActions } from '../reminders/useReminderActions';
import { ReorderSheet } from './ReorderSheet';
import {
  buildFollowUpMessage,
  buildOccasionMessage,
  buildReorderMessage,
  describeDueTime,
  describeReorderReason,
  type MessageNames,
} from './today.model';

const OCCASION_ICONS = { birthday: Cake, anniversary: Heart };

interface ReachOutSectionProps {
  today: string;
  /** The consultant's first name. */
  senderName: string;
  occasions: CustomerOccasion[];
  reminders: AgendaReminder[];
  reorders: CustomerReorder[];
}

export function ReachOutSection({
  today,
  senderName,
  occasions,
  reminders,
  reorders,
}: ReachOutSectionProps) {
  const navigation = useNavigation();
  const { callCustomer, textCustomer, phoneSheet } = useContactActions();
  const { toggleDone } = useReminderActions();
  const [selectedReminder, setSelectedReminder] = useState<AgendaReminder | null>(null);
  const [selectedReorder, setSelectedReorder] = useState<CustomerReorder | null>(null);

  /** A prefilled text; a call when there is no message or she takes no texts. */
  function renderContactButton(
    customer: Contact | null,
    buildMessage?: (names: MessageNames) => string,
    icon: IconGlyph = MessageCircle,
  ) {
    if (!customer || customer.phones.length === 0) return null;
    const message = customer.isSmsOptedOut
      ? undefined
      : buildMessage?.({ recipient: customer.firstName, sender: senderName });
    return (
      <IconButton
        icon={message ? icon : Phone}
        label={`${message ? 'Text' : 'Call'} ${formatFullName(customer)}`}
        variant="tonal"
        onPress={() => (message ? textCustomer(customer, message) : callCustomer(customer))}
      />
    );
  }

  function renderOccasion({ occasion, customer }: CustomerOccasion) {
    const name = formatFullName(customer);
    const buildMessage = (names: MessageNames) => buildOccasionMessage(occasion, names);
    return (
      <Row
        key={`${occasion}:${customer.id}`}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`${capitalizeText(occasion)} today`}
        onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
        control={renderContactButton(customer, buildMessage, OCCASION_ICONS[occasion])}
      />
    );
  }

  function renderReminder(reminder: AgendaReminder) {
    const { id, title, customer, ticketId, dueAt } = reminder;
    const name = customer && formatFullName(customer);
    const dueText = describeDueTime(reminder, today);
    const buildMessage = (names: MessageNames) => buildFollowUpMessage(reminder, names);
    return (
      <Row
        key={id}
        leading={name ? <Avatar name={name} /> : <IconTile icon={BellRing} />}
        title={name ?? title}
        subtitle={name && title}
        onPress={() => setSelectedReminder(reminder)}
        control={
          renderContactButton(customer, ticketId ? buildMessage : undefined) ?? (
            <IconButton
              icon={Check}
              label={`Mark done: ${title}`}
              variant="tonal"
              onPress={() => toggleDone(reminder)}
            />
          )
        }
      >
        {dueText && (
          <Text variant="caption" color={toLocalDate(dueAt) < today ? 'error' : 'textMuted'}>
            {dueText}
          </Text>
        )}
      </Row>
    );
  }

  function renderReorder(reorder: CustomerReorder) {
    const { customer, productName } = reorder;
    const name = formatFullName(customer);
    return (
      <Row
        key={`reorder:${customer.id}`}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={`Due to reorder ${productName}`}
        onPress={() => setSelectedReorder(reorder)}
        control={renderContactButton(customer, (names) => buildReorderMessage(productName, names))}
      >
        <Text variant="caption" color="textMuted">
          {describeReorderReason(reorder, today)}
        </Text>
      </Row>
    );
  }

  return (
    <>
      <SectionTitle
        title="Reach out today"
        action={{ label: 'All reminders', onPress: () => navigation.navigate('ReminderList') }}
      />
      <RowGroup>
        {occasions.map(renderOccasion)}
        {reminders.map(renderReminder)}
        {reorders.map(renderReorder)}
        {occasions.length + reminders.length + reorders.length === 0 && (
          <Row
            leading={<IconTile icon={Sparkles} tone="success" />}
            title="You're all caught up"
            subtitle="Reminders, birthdays and check-ins appear here."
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
          onClose={() => setSelectedReorder(null)}
        />
      )}
      {phoneSheet}
    </>
  );
}
