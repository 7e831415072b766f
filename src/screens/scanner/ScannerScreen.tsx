import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';

import { Card } from '../../components/Card';
import { IconTile, Row } from '../../components/Row';
import { Spinner } from '../../components/Spinner';
import { formatTrackingNumber } from '../../domain/trackingNumber';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../navigation/routes';
import { getSavedShipmentNumber } from '../../storage/shipmentRepository';
import { CameraScanner } from './CameraScanner';
import { LookupNotice } from './LookupNotice';
import { type CameraStatus, ManualEntry } from './ManualEntry';
import { ShipmentSheet } from './ShipmentSheet';
import { useBarcodeHandler } from './useBarcodeHandler';
import { useCameraPermission } from './useCameraPermission';
import { type ShipmentLookup, useShipmentLookup } from './useShipmentLookup';

export function ScannerScreen({ navigation }: StackScreenProps<'Scanner'>) {
  const permission = useCameraPermission();
  const lookup = useShipmentLookup();
  const handleBarcode = useBarcodeHandler(lookup);
  const { data: savedNumber, isPending } = useLocalQuery(getSavedShipmentNumber);
  const [mode, setMode] = useState<'camera' | 'manual' | 'cameraFailed'>('camera');
  const isDenied = permission !== null && permission !== 'granted';
  const cameraStatus: CameraStatus = mode === 'cameraFailed' ? 'failed' : 'available';

  function closeScanner(): void {
    lookup.resetLookup();
    navigation.goBack();
  }

  return (
    <>
      {(isDenied || mode !== 'camera') && !isPending ? (
        <ManualEntry
          lookup={lookup}
          initialNumber={savedNumber ?? ''}
          cameraStatus={isDenied ? 'denied' : cameraStatus}
          onOpenCamera={() => setMode('camera')}
        />
      ) : (
        <CameraScanner
          isCameraOn={permission === 'granted'}
          onScan={handleBarcode}
          onError={() => setMode('cameraFailed')}
          onTypeNumber={() => setMode('manual')}
        >
          <ScanStatus lookup={lookup} savedNumber={savedNumber} />
        </CameraScanner>
      )}
      {lookup.state.status === 'found' && (
        <ShipmentSheet
          details={lookup.state.details}
          onApplied={closeScanner}
          onClose={lookup.resetLookup}
        />
      )}
    </>
  );
}

interface ScanStatusProps {
  lookup: ShipmentLookup;
  savedNumber: string | null | undefined;
}

function ScanStatus({ lookup: { state, startLookup }, savedNumber }: ScanStatusProps) {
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
        />
      );
  }
}
