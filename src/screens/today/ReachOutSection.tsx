import { useNavigation } from '@react-navigation/native';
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
import { formatFullName } from '../../domain/personName';
import { capitalizeText } from '../../domain/text';
import { useContactActions } from '../../hooks/useContactActions';
import type { AgendaReminder, Contact, CustomerOccasion } from '../../storage/agendaRepository';
import type { CustomerReorder } from '../../storage/reorderRepository';
import { ReminderRow } from '../reminders/ReminderRow';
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
  /** Undefined while they load. */
  reorders: CustomerReorder[] | undefined;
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
  // A customer with a due reminder needs no second row that suggests reaching her.
  const remindedIds = new Set(reminders.map(({ customerId }) => customerId));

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
    const { id, title, customer, ticketId } = reminder;
    const buildMessage = (names: MessageNames) => buildFollowUpMessage(reminder, names);
    return (
      <ReminderRow
        key={id}
        reminder={reminder}
        today={today}
        dueText={describeDueTime(reminder, today)}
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
      />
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
          {describeReorderReason(reorder)}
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
        {reorders?.filter(({ customerId }) => !remindedIds.has(customerId)).map(renderReorder)}
        {occasions.length + reminders.length === 0 && reorders?.length === 0 && (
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
          onClose={() => setSelectedReorder(null)}
        />
      )}
      {phoneSheet}
    </>
  );
}
