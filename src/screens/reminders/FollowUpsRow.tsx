import { useNavigation } from '@react-navigation/native';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';

import { IconTile, Row } from '../../components/Row';
import { formatLocalDate, toLocalDate } from '../../domain/dates';
import type { Reminder } from '../../domain/records';

/** Shows the dates of the series that a sale created. */
export function FollowUpsRow({ followUps }: { followUps: Reminder[] }) {
  const navigation = useNavigation();
  const dates = followUps.map(({ dueAt }) => formatLocalDate(toLocalDate(dueAt), 'MMM d'));
  return (
    <Row
      leading={<IconTile icon={CalendarHeart} />}
      title="Follow-ups set"
      subtitle={[dates.slice(0, -1).join(', '), dates.at(-1)].filter(Boolean).join(' and ')}
      hasChevron
      onPress={() => navigation.navigate('ReminderList')}
    />
  );
}
