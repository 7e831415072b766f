import { useState } from 'react';

import { useLocalQuery } from '../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../navigation/routes';
import { getSavedShipmentNumber } from '../../storage/shipmentRepository';
import { CameraScanner } from './CameraScanner';
import { type CameraStatus, ManualEntry } from './ManualEntry';
import { ScanStatus } from './ScanStatus';
import { ShipmentSheet } from './ShipmentSheet';
import { useBarcodeHandler } from './useBarcodeHandler';
import { useCameraPermission } from './useCameraPermission';
import { useShipmentLookup } from './useShipmentLookup';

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
