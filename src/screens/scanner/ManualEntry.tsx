import { zodResolver } from '@hookform/resolvers/zod';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useForm } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { FormScreen } from '../../components/Screen';
import { useServices } from '../../hooks/appContext';
import { LookupNotice } from './LookupNotice';
import { manualEntrySchema } from './scanner.model';
import type { ShipmentLookup } from './useShipmentLookup';

export type CameraStatus = 'available' | 'denied' | 'failed';

interface ManualEntryProps {
  lookup: ShipmentLookup;
  initialNumber: string;
  cameraStatus: CameraStatus;
  onOpenCamera(): void;
}

export function ManualEntry({
  lookup,
  initialNumber,
  cameraStatus,
  onOpenCamera,
}: ManualEntryProps) {
  const { state, startLookup } = lookup;
  const { links } = useServices();
  const { control, handleSubmit } = useForm({
    defaultValues: { number: initialNumber },
    resolver: zodResolver(manualEntrySchema),
  });
  const submitNumber = handleSubmit(({ number }) => startLookup(number));

  return (
    <FormScreen
      header={
        <StackHeader isClose title="Type the number">
          {cameraStatus !== 'denied' && (
            <IconButton icon={ScanBarcode} label="Use the camera" onPress={onOpenCamera} />
          )}
        </StackHeader>
      }
      footer={
        <Button
          label="Find shipment"
          isLoading={state.status === 'loading'}
          onPress={submitNumber}
        />
      }
    >
      {cameraStatus === 'denied' && (
        <Banner icon={CameraOff} title="The camera is off." message="Allow it to scan labels.">
          <Button label="Settings" variant="text" isCompact onPress={() => links.openSettings()} />
        </Banner>
      )}
      {cameraStatus === 'failed' && (
        <Banner
          icon={CameraOff}
          title="The camera did not start."
          message="Type the number instead."
        />
      )}
      <FormTextField
        formControl={control}
        name="number"
        label="Shipment number"
        hint="The tracking number on the label, or your company's own number."
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        onSubmit={submitNumber}
      />
      {state.status !== 'idle' && state.status !== 'loading' && state.status !== 'found' && (
        <LookupNotice failure={state.status} number={state.number} />
      )}
    </FormScreen>
  );
}
