import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Bell from 'lucide-react-native/icons/bell';
import Landmark from 'lucide-react-native/icons/landmark';
import LogOut from 'lucide-react-native/icons/log-out';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserPlus from 'lucide-react-native/icons/user-plus';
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
import { FeatureGrid } from './FeatureGrid';
import { MenuRow } from './MenuRow';
import { ProfileRow } from './ProfileRow';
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
  const [signOut, isSyncing] = useSignOut();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <ScrollContent>
      <RowGroup>
        <ProfileRow profile={profile} onPress={() => navigation.navigate('ProfileForm')} />
        <MenuRow
          icon={RefreshCw}
          title="Sync status"
          value={<SyncBadge />}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </RowGroup>

      <FeatureGrid />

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

      <SectionTitle title="Spreadsheets" />
      <RowGroup>
        <MenuRow icon={Share} title="Export" onPress={() => navigation.navigate('Export')} />
        <MenuRow
          icon={UserPlus}
          title="Import customers"
          onPress={() => navigation.navigate('SpreadsheetImport', { kind: 'customers' })}
        />
        <MenuRow
          icon={PackagePlus}
          title="Import stock counts"
          onPress={() => navigation.navigate('SpreadsheetImport', { kind: 'stock' })}
        />
      </RowGroup>

      <Button
        label="Sign out"
        icon={LogOut}
        variant="tonal"
        isLoading={isSyncing}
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
