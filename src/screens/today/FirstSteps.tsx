import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Package from 'lucide-react-native/icons/package';
import Percent from 'lucide-react-native/icons/percent';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';

import { RowGroup } from '../../components/Card';
import { IconTile, Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { hideFirstSteps, type SetupProgress } from '../../storage/todayRepository';
import { TaxRateSheet } from '../more/RateSheets';

/** Renders nothing once every step is done or she hides them. */
export function FirstSteps({ progress }: { progress: SetupProgress }) {
  const navigation = useNavigation();
  const writeLocally = useLocalWrite();
  const [isTaxSheetOpen, setIsTaxSheetOpen] = useState(false);
  const steps = [
    {
      isDone: progress.taxRatePpm !== null,
      icon: Percent,
      title: 'Set your tax rate',
      subtitle: 'Every ticket starts with it',
      onPress: () => setIsTaxSheetOpen(true),
    },
    {
      isDone: progress.hasCustomers,
      icon: UsersRound,
      title: 'Import your customers',
      subtitle: 'From contacts or a file',
      onPress: () => navigation.navigate('ContactImport'),
    },
    {
      isDone: progress.hasStock,
      icon: Package,
      title: 'Count your stock',
      subtitle: "See what's on hand as you sell",
      onPress: () => navigation.navigate('CountStock'),
    },
  ];
  if (progress.isHidden || steps.every(({ isDone }) => isDone)) return null;

  return (
    <>
      <SectionTitle
        title="First steps"
        action={{ label: 'Hide', onPress: () => void writeLocally(hideFirstSteps) }}
      />
      <RowGroup>
        {steps.map(({ isDone, icon, title, subtitle, onPress }) => (
          <Row
            key={title}
            leading={isDone ? <IconTile icon={Check} tone="success" /> : <IconTile icon={icon} />}
            title={title}
            subtitle={isDone ? 'Done' : subtitle}
            hasChevron
            onPress={onPress}
          />
        ))}
      </RowGroup>
      {isTaxSheetOpen && (
        <TaxRateSheet ratePpm={progress.taxRatePpm} onClose={() => setIsTaxSheetOpen(false)} />
      )}
    </>
  );
}
