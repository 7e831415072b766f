import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageSearch from 'lucide-react-native/icons/package-search';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { Stack } from '../../components/Stack';
import { formatTrackingNumber } from '../../domain/trackingNumber';
import { isRetryable, type LookupFailure } from '../../sync/shipmentLookup';
import { FAILURE_TEXTS } from './scanner.model';

const FAILURE_TILES = {
  alreadyApplied: { icon: PackageCheck, tone: 'info' },
  notFound: { icon: PackageSearch, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'neutral' },
  serverError: { icon: CircleAlert, tone: 'error' },
} as const;

interface LookupNoticeProps {
  failure: LookupFailure;
  number: string;
  /** Omit it when the screen has its own button for the lookup. */
  onRetry?(): void;
  /** Resumes scanning, which pauses for a shipment that is already applied. */
  onScanAgain?(): void;
}

/** It is not modal, so that scanning continues after an unknown number. */
export function LookupNotice({ failure, number, onRetry, onScanAgain }: LookupNoticeProps) {
  const navigation = useNavigation();
  return (
    <NoticeCard
      {...FAILURE_TILES[failure]}
      {...FAILURE_TEXTS[failure]}
      subtitle={formatTrackingNumber(number)}
    >
      {onRetry && isRetryable(failure) && <Button label="Try again" isCompact onPress={onRetry} />}
      {failure === 'alreadyApplied' && (
        <Stack direction="row" gap="sm">
          <Button
            label="View shipment"
            variant="tonal"
            isCompact
            style={styles.action}
            onPress={() => navigation.navigate('ShipmentDetail', { number })}
          />
          {onScanAgain && (
            <Button label="Scan again" isCompact style={styles.action} onPress={onScanAgain} />
          )}
        </Stack>
      )}
    </NoticeCard>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexShrink: 1 } });
