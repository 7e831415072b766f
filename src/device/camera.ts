import type { ComponentType } from 'react';

import type { PermissionGate } from './permission';

export interface BarcodeViewProps {
  isTorchOn: boolean;
  /** Called repeatedly while a barcode is in view. */
  onScan(barcode: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
}

export interface Camera extends PermissionGate {
  /** Fills its parent with the camera's preview. Mount it only with the permission granted. */
  BarcodeView: ComponentType<BarcodeViewProps>;
}
