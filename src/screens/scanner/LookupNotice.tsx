import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageSearch from 'lucide-react-native/icons/package-search';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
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
}

/** It is not modal, so that scanning continues with the label's other barcodes. */
export function LookupNotice({ failure, number, onRetry }: LookupNoticeProps) {
  const navigation = useNavigation();
  const { title, message } = FAILURE_TEXTS[failure];
  return (
    <Card isPadded>
      <Stack direction="row" align="center">
        <IconTile {...FAILURE_TILES[failure]} />
        <Stack flex={1} gap="none">
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {formatTrackingNumber(number)}
          </Text>
        </Stack>
      </Stack>
      <Text color="textMuted">{message}</Text>
      {onRetry && isRetryable(failure) && <Button label="Try again" isCompact onPress={onRetry} />}
      {failure === 'alreadyApplied' && (
        <Button
          label="View shipment"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('ShipmentDetail', { number })}
        />
      )}
    </Card>
  );
}
