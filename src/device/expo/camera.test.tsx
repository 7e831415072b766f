import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { expoCamera } from './camera';

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

const getPermissions = Camera.getCameraPermissionsAsync as jest.Mock;
const requestPermissions = Camera.requestCameraPermissionsAsync as jest.Mock;

beforeEach(() => requestPermissions.mockReset());

it('prompts while the system can still ask', async () => {
  getPermissions.mockResolvedValue({ granted: false, canAskAgain: true });
  requestPermissions.mockResolvedValue({ granted: true, canAskAgain: true });
  expect(await expoCamera.requestPermission()).toBe('granted');
});

it('reports a final refusal without prompting', async () => {
  getPermissions.mockResolvedValue({ granted: false, canAskAgain: false });
  expect(await expoCamera.requestPermission()).toBe('denied');
  expect(requestPermissions).not.toHaveBeenCalled();
});

it('passes on the text of a scanned barcode', async () => {
  const onScan = jest.fn();
  await render(<expoCamera.BarcodeView isTorchOn={false} onScan={onScan} onError={jest.fn()} />);
  if (!screen.root) throw new Error('BarcodeView rendered nothing');
  await fireEvent(screen.root, 'barcodeScanned', { type: 'code128', data: 'MV-2044' });
  expect(onScan).toHaveBeenCalledWith('MV-2044');
});
