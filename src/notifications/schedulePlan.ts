/** Computes which dated notifications should be pending. */
import type { ScheduledNotification } from '../device/notifications';
import { getNextOccurrence } from '../domain/annualDate';
import { addLocalDays, toLocalDate } from '../domain/dates';
import { getMorningTime } from '../domain/reminderTime';
import { formatCount } from '../domain/text';
import { getDayStart, OCCASIONS } from '../storage/agendaRepository';
import type { Reader } from '../storage/database';
import {
  listOccasionGroups,
  listUpcomingReminders,
  type OccasionGroup,
  type UpcomingReminder,
} from '../storage/notificationRepository';
import { getProfile } from '../storage/profileRepository';

/** iOS keeps 64 pending notifications and drops the rest silently. */
const MAX_SCHEDULED_COUNT = 60;
const MAX_FOLLOW_UP_COUNT = 1_000;

/** Returns the soonest notifications after `now`, in order. */
export async function planSchedule(reader: Reader, now: Date): Promise<ScheduledNotification[]> {
  const profile = await getProfile(reader);
  const today = toLocalDate(now);
  const firstMorningDate = now < getMorningTime(today) ? today : addLocalDays(today, 1);

  const isOccasionEnabled = {
    birthday: profile.isBirthdayAlertEnabled,
    anniversary: profile.isAnniversaryAlertEnabled,
  };
  const groups: OccasionGroup[] = [];
  for (const occasion of OCCASIONS.filter((name) => isOccasionEnabled[name])) {
    // One more than the limit, because the groups of Feb 28 and Feb 29 can share a date.
    const query = { occasion, startDate: firstMorningDate, limit: MAX_SCHEDULED_COUNT + 1 };
    groups.push(...(await listOccasionGroups(reader, query)));
  }
  const groupsByDate = groupByDate(groups, (group) => getNextOccurrence(group, firstMorningDate));
  const plan = groupsByDate.map(buildOccasionDigest);

  if (profile.isReminderAlertEnabled) {
    const ownReminders = await listUpcomingReminders(reader, {
      startTime: new Date(now.getTime() + 1).toISOString(),
      isAutomatic: false,
      limit: MAX_SCHEDULED_COUNT,
    });
    const followUps = await listUpcomingReminders(reader, {
      startTime: getDayStart(firstMorningDate),
      isAutomatic: true,
      limit: MAX_FOLLOW_UP_COUNT,
    });
    plan.push(
      ...ownReminders.map(buildReminderAlert),
      ...groupByDate(followUps, ({ dueAt }) => toLocalDate(dueAt)).map(buildFollowUpDigest),
    );
  }
  return plan
    .sort((left, right) => Date.parse(left.triggerAt) - Date.parse(right.triggerAt))
    .slice(0, MAX_SCHEDULED_COUNT);
}

type DateGroup<Item> = [date: string, items: [Item, ...Item[]]];

function groupByDate<Item>(items: Item[], getDate: (item: Item) => string): DateGroup<Item>[] {
  const itemsByDate = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const date = getDate(item);
    const group = itemsByDate.get(date);
    if (group) group.push(item);
    else itemsByDate.set(date, [item]);
  }
  return [...itemsByDate];
}

function buildOccasionDigest([date, groups]: DateGroup<OccasionGroup>): ScheduledNotification {
  const [{ occasion, customerId, customerName }] = groups;
  const schedule = { id: `occasions:${date}`, triggerAt: getMorningTime(date).toISOString() };
  const countOccasion = (name?: string) =>
    groups
      .filter((group) => !name || group.occasion === name)
      .reduce((sum, { customerCount }) => sum + customerCount, 0);
  if (countOccasion() === 1) {
    return {
      ...schedule,
      title: `${customerName}'s ${occasion} is today`,
      body: 'Send her your wishes.',
      target: { type: 'customer', customerId },
    };
  }
  const [birthdayCount = 0, anniversaryCount = 0] = OCCASIONS.map(countOccasion);
  const counts = [
    birthdayCount > 0 && formatCount(birthdayCount, 'birthday'),
    anniversaryCount > 0 && formatCount(anniversaryCount, 'anniversary', 'anniversaries'),
  ];
  return {
    ...schedule,
    title: `${counts.filter(Boolean).join(' and ')} today`,
    body: `${customerName} and ${countOccasion() - 1} more`,
    target: { type: 'today' },
  };
}

function buildFollowUpDigest([
  date,
  followUps,
]: DateGroup<UpcomingReminder>): ScheduledNotification {
  const [{ title, customerName }, ...others] = followUps;
  const name = customerName ?? 'A customer';
  return {
    id: `followUps:${date}`,
    triggerAt: getMorningTime(date).toISOString(),
    title: `${formatCount(followUps.length, 'check-in')} today`,
    body: others.length === 0 ? `${name}: ${title}` : `${name} and ${others.length} more`,
    target: { type: 'today' },
  };
}

function buildReminderAlert(reminder: UpcomingReminder): ScheduledNotification {
  return {
    id: `reminder:${reminder.id}`,
    triggerAt: reminder.dueAt,
    title: reminder.title,
    body: reminder.customerName ?? 'Reminder',
    target: { type: 'reminders' },
  };
}
