import Clock from 'lucide-react-native/icons/clock';

import { Card } from '../../components/Card';
import { IconTile, Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { formatTrackingNumber } from '../../domain/trackingNumber';
import { LookupNotice } from './LookupNotice';
import type { ShipmentLookup } from './useShipmentLookup';

interface ScanStatusProps {
  lookup: ShipmentLookup;
  savedNumber: string | null | undefined;
}

/** The card at the bottom of the camera view. */
export function ScanStatus({ lookup, savedNumber }: ScanStatusProps) {
  const { state, startLookup, resetLookup } = lookup;
  switch (state.status) {
    case 'found':
      return null;
    case 'idle':
      return savedNumber ? (
        <Card>
          <Row
            leading={<IconTile icon={Clock} />}
            title="Find your saved number"
            subtitle={formatTrackingNumber(savedNumber)}
            hasChevron
            onPress={() => startLookup(savedNumber)}
          />
        </Card>
      ) : null;
    case 'loading':
      return (
        <Card>
          <Row
            leading={<Spinner />}
            title="Finding your shipment"
            subtitle={formatTrackingNumber(state.number)}
          />
        </Card>
      );
    default:
      return (
        <LookupNotice
          failure={state.status}
          number={state.number}
          onRetry={() => startLookup(state.number)}
          onScanAgain={resetLookup}
        />
      );
  }
}
