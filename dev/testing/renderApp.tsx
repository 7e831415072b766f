import { act, render, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import { App } from '../../src/App';
import type { DatePickerProps } from '../../src/device/datePicker';
import { NativeConfetti } from '../../src/device/expo/Confetti';
import type { DocumentViewProps } from '../../src/device/printing';
import { createDeviceFakes, type DeviceFakes } from '../fakes/deviceFakes';
import type { TestDevice } from './testDevice';

type Name = string | RegExp;

/** Choose a value with `fireEvent(screen.getByLabelText('<label> picker'), 'change', date)`. */
function TestDatePicker({ label, onChange }: DatePickerProps) {
  return <View accessible aria-label={`${label} picker`} {...{ onChange }} />;
}

/** Read the document with `screen.getByLabelText(label).props.html`. */
function TestDocumentView({ label, html }: DocumentViewProps) {
  return <View accessible aria-label={label} {...{ html }} />;
}

/** Renders the whole app on `device`. From then on it syncs by itself, as on a phone. */
export async function renderApp(
  device: TestDevice,
  fakes = createDeviceFakes(),
): Promise<DeviceFakes> {
  const services = {
    ...device.services,
    ...fakes,
    Confetti: NativeConfetti,
    DatePicker: TestDatePicker,
    DocumentView: TestDocumentView,
  };
  await render(<App services={services} accountManager={device.accountManager} />);
  return fakes;
}

/** Waits until the control accepts a press, because a disabled or busy one ignores it. */
export async function pressControl(
  role: Parameters<typeof screen.findByRole>[0],
  name: Name,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false, busy: false }));
}

export function pressButton(name: Name): Promise<void> {
  return pressControl('button', name);
}

export function openTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string): Promise<void> {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function setConnected(device: TestDevice, isConnected: boolean): Promise<void> {
  await act(async () => device.network.setConnected(isConnected));
}
