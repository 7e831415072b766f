import { type BarcodeSettings, Camera as CameraModule, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { BarcodeViewProps, Camera } from '../camera';
import { createPermissionGate } from './permission';

// Carriers print tracking numbers in Code 128, and warehouses also use Code 39. A label's 2D codes
// hold addresses or links, and on Android they would hide the tracking barcode in the same frame.
const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['code128', 'code39'] };

function BarcodeView({ isTorchOn, onScan, onError }: BarcodeViewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

export const expoCamera: Camera = {
  ...createPermissionGate(
    CameraModule.getCameraPermissionsAsync,
    CameraModule.requestCameraPermissionsAsync,
  ),
  BarcodeView,
};
