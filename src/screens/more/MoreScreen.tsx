import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { TabHeader } from '../../components/Headers';
import { ReadErrorView } from '../../components/MessageView';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { SkeletonRows } from '../../components/SkeletonRows';
import { SyncBadge } from '../../components/SyncBadge';
import { Text } from '../../components/Text';
import { APP_VERSION } from '../../config/appVersion';
import { formatPercent } from '../../domain/rate';
import type { Profile } from '../../domain/records';
import { useAccount } from '../../hooks/appContext';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { TabScreenProps } from '../../navigation/routes';
import { getProfile } from '../../storage/profileRepository';
import { useAppearance } from '../../theme/appearance';
import { APPEARANCE_LABELS, AppearanceSheet } from './AppearanceSheet';
import { MenuRow } from './MenuRow';
import { ProfileCard } from './ProfileCard';
import { TaxRateSheet, WholesaleDiscountSheet } from './RateSheets';
import { useSignOut } from './useSignOut';

type SheetName = 'taxRate' | 'wholesaleDiscount' | 'appearance';

export function MoreScreen({ navigation }: TabScreenProps<'More'>) {
  const { companyAccountId } = useAccount();
  const query = useLocalQuery(getProfile);
  return (
    <Screen header={<TabHeader title="More" subtitle={`Account ${companyAccountId}`} />}>
      {query.isPending && <SkeletonRows />}
      {query.isLoadingError && <ReadErrorView onRetry={query.refetch} />}
      {query.data && <Menu profile={query.data} navigation={navigation} />}
    </Screen>
  );
}

interface MenuProps extends Pick<TabScreenProps<'More'>, 'navigation'> {
  profile: Profile;
}

function Menu({ profile, navigation }: MenuProps) {
  const { defaultTaxRatePpm, wholesaleDiscountPpm } = profile;
  const { appearance } = useAppearance();
  const [signOut, isSigningOut] = useSignOut();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScrollContent>
      <ProfileCard profile={profile} onPress={() => navigation.navigate('ProfileForm')} />
      <RowGroup>
        <MenuRow
          icon={RefreshCw}
          title="Sync status"
          value={<SyncBadge />}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </RowGroup>

      <SectionTitle title="Your business" />
      <RowGroup>
        <MenuRow icon={BookOpen} title="Catalog" onPress={() => navigation.navigate('Catalog')} />
        <MenuRow
          icon={CalendarClock}
          title="Reminders"
          onPress={() => navigation.navigate('ReminderList')}
        />
        <MenuRow
          icon={Send}
          title="Group messages"
          onPress={() => navigation.navigate('MessageList')}
        />
        <MenuRow
          icon={ChartColumn}
          title="Reports"
          onPress={() => navigation.navigate('Reports')}
        />
      </RowGroup>

      <SectionTitle title="Spreadsheets" />
      <RowGroup>
        <MenuRow icon={Share} title="Export" onPress={() => navigation.navigate('Export')} />
        <MenuRow
          icon={FileSpreadsheet}
          title="Import customers"
          onPress={() => navigation.navigate('SpreadsheetImport', { kind: 'customers' })}
        />
        <MenuRow
          icon={FileSpreadsheet}
          title="Import stock counts"
          onPress={() => navigation.navigate('SpreadsheetImport', { kind: 'stock' })}
        />
      </RowGroup>

      <SectionTitle title="Settings" />
      <RowGroup>
        <MenuRow
          icon={Landmark}
          title="Sales tax"
          value={defaultTaxRatePpm === null ? 'Not set' : formatPercent(defaultTaxRatePpm)}
          onPress={() => setOpenSheet('taxRate')}
        />
        <MenuRow
          icon={BadgePercent}
          title="Wholesale discount"
          value={formatPercent(wholesaleDiscountPpm)}
          onPress={() => setOpenSheet('wholesaleDiscount')}
        />
        <MenuRow
          icon={Bell}
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <MenuRow
          icon={SunMoon}
          title="Appearance"
          value={APPEARANCE_LABELS[appearance]}
          onPress={() => setOpenSheet('appearance')}
        />
      </RowGroup>

      <Button
        label="Sign out"
        icon={LogOut}
        variant="tonal"
        isLoading={isSigningOut}
        onPress={signOut}
      />
      <Text variant="caption" color="textMuted" align="center">
        {`Dewbook ${APP_VERSION}`}
      </Text>

      {openSheet === 'taxRate' && <TaxRateSheet ratePpm={defaultTaxRatePpm} onClose={closeSheet} />}
      {openSheet === 'wholesaleDiscount' && (
        <WholesaleDiscountSheet ratePpm={wholesaleDiscountPpm} onClose={closeSheet} />
      )}
      {openSheet === 'appearance' && <AppearanceSheet onClose={closeSheet} />}
    </ScrollContent>
  );
}
