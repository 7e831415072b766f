import Bell from 'lucide-react-native/icons/bell';
import Cake from 'lucide-react-native/icons/cake';
import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Globe from 'lucide-react-native/icons/globe';
import Heart from 'lucide-react-native/icons/heart';
import Package from 'lucide-react-native/icons/package';

import { RowGroup } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { QueryScreen } from '../../components/QueryScreen';
import { IconTile } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { ToggleSettingRow } from '../../components/ToggleSettingRow';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { getProfile, updateProfile } from '../../storage/profileRepository';
import { PermissionNotice } from './PermissionNotice';

const ALERT_SETTINGS = [
  {
    field: 'isLowStockAlertEnabled',
    icon: Package,
    title: 'Low stock',
    subtitle: 'When an item runs low',
  },
  {
    field: 'isWebOrderAlertEnabled',
    icon: Globe,
    title: 'Web orders',
    subtitle: 'When an order arrives',
  },
  { field: 'isBirthdayAlertEnabled', icon: Cake, title: 'Birthdays', subtitle: 'At 9:00 AM' },
  {
    field: 'isAnniversaryAlertEnabled',
    icon: Heart,
    title: 'Anniversaries',
    subtitle: 'At 9:00 AM',
  },
  {
    field: 'isReminderAlertEnabled',
    icon: Bell,
    title: 'Reminders',
    subtitle: 'When due; check-ins at 9:00 AM',
  },
] as const;

type SettingField = (typeof ALERT_SETTINGS)[number]['field'] | 'isFollowUpEnabled';

export function NotificationSettingsScreen() {
  const writeLocally = useLocalWrite();

  function saveSetting(field: SettingField, value: boolean): void {
    void writeLocally((transaction) => updateProfile(transaction, { [field]: value }));
  }

  return (
    <QueryScreen title="Notifications" query={useLocalQuery(getProfile)}>
      {(profile) => (
        <Screen header={<StackHeader title="Notifications" />}>
          <ScrollContent>
            <PermissionNotice />
            <SectionTitle title="Tell me about" />
            <RowGroup>
              {ALERT_SETTINGS.map(({ field, icon, title, subtitle }) => (
                <ToggleSettingRow
                  key={field}
                  leading={<IconTile icon={icon} />}
                  title={title}
                  subtitle={subtitle}
                  value={profile[field]}
                  onChange={(value) => saveSetting(field, value)}
                />
              ))}
            </RowGroup>
            <SectionTitle title="After a sale" />
            <RowGroup>
              <ToggleSettingRow
                leading={<IconTile icon={CalendarHeart} />}
                title="Automatic follow-ups"
                subtitle="2 days, 2 weeks and 2 months"
                value={profile.isFollowUpEnabled}
                onChange={(value) => saveSetting('isFollowUpEnabled', value)}
              />
            </RowGroup>
            <Text variant="caption" color="textMuted">
              While Dewbook is closed, your phone decides when it may check for web orders, so that
              notification can come late.
            </Text>
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
