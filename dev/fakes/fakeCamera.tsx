import { useEffect } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import type { BarcodeViewProps, Camera } from '../../src/device/camera';
import { DARK_COLORS } from '../../src/theme/colors';
import { FakePermissionGate } from './fakePermissionGate';

/** The demo account's unapplied shipment, from `seed/incoming_shipment.py`. */
const DEMO_BARCODE = '1Z4M7V210392817465';

/** Its preview is a text field: pressing Enter in it scans the text as a barcode. */
export class FakeCamera extends FakePermissionGate implements Camera {
  /** The props of the mounted view, or null while the camera is off. */
  viewProps: BarcodeViewProps | null = null;

  readonly BarcodeView = (props: BarcodeViewProps) => (
    <FakeBarcodeView {...props} onUpdate={this.setViewProps} />
  );

  scanBarcode(barcode: string): void {
    if (!this.viewProps) throw new Error('BarcodeView is not mounted');
    this.viewProps.onScan(barcode);
  }

  private readonly setViewProps = (props: BarcodeViewProps | null): void => {
    this.viewProps = props;
  };
}

function FakeBarcodeView({
  onUpdate,
  ...props
}: BarcodeViewProps & { onUpdate(props: BarcodeViewProps | null): void }) {
  useEffect(() => {
    onUpdate(props);
    return () => onUpdate(null);
  });
  return (
    <TextInput
      aria-label="Simulated barcode"
      defaultValue={DEMO_BARCODE}
      onSubmitEditing={({ nativeEvent }) => props.onScan(nativeEvent.text)}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    position: 'absolute',
    top: 167,
    left: 56,
    right: 56,
    height: 44,
    color: DARK_COLORS.text,
    borderColor: DARK_COLORS.outline,
    borderStyle: 'dashed',
    borderWidth: 1,
    textAlign: 'center',
  },
});
