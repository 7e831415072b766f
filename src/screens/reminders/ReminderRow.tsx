import BellRing from 'lucide-react-native/icons/bell-ring';

import { Avatar } from '../../components/Avatar';
import { IconTile, Row, type RowProps } from '../../components/Row';
import { Text } from '../../components/Text';
import { toLocalDate } from '../../domain/dates';
import { formatFullName } from '../../domain/personName';
import type { AgendaReminder } from '../../storage/agendaRepository';

interface ReminderRowProps extends Pick<RowProps, 'control' | 'onPress'> {
  reminder: AgendaReminder;
  today: string;
  dueText: string | null;
}

export function ReminderRow({ reminder, today, dueText, ...rowProps }: ReminderRowProps) {
  const { title, customer, dueAt, isDone } = reminder;
  const name = customer && formatFullName(customer);
  const isOverdue = !isDone && toLocalDate(dueAt) < today;
  return (
    <Row
      leading={name ? <Avatar name={name} /> : <IconTile icon={BellRing} />}
      title={name ?? title}
      subtitle={name && title}
      {...rowProps}
    >
      {dueText && (
        <Text variant="caption" color={isOverdue ? 'error' : 'textMuted'}>
          {dueText}
        </Text>
      )}
    </Row>
  );
}
