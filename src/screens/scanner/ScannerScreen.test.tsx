import { act, screen, waitFor } from '@testing-library/react-native';

import { createDeviceFakes, type DeviceFakes } from '../../../dev/fakes/deviceFakes';
import { addSale, addStock, BALM_SKU, getOnHand } from '../../../dev/testing/factories';
import {
  fillField,
  openTab,
  pressButton,
  renderApp,
  setConnected,
} from '../../../dev/testing/renderApp';
import {
  buildShipment,
  registerShipment,
  SHIPMENT_NUMBER,
} from '../../../dev/testing/stockFactories';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { applyShipment } from '../../storage/shipmentRepository';

let phone: TestDevice;
let fakes: DeviceFakes;
beforeEach(async () => {
  phone = await createSyncedDevice();
  fakes = createDeviceFakes();
});

async function openScanner(): Promise<void> {
  await renderApp(phone, fakes);
  await openTab('Inventory');
  await pressButton('Scan label');
}

async function scanBarcodes(...barcodes: string[]): Promise<void> {
  await screen.findByLabelText('Simulated barcode');
  await act(async () => barcodes.forEach((barcode) => fakes.camera.scanBarcode(barcode)));
}

function listLookups(): string[] {
  return phone.network.requestedPaths.filter((path) => path.startsWith('/shipments/'));
}

it('acceptance 6: a scanned shipment adds 4, and a second scan changes nothing', async () => {
  await addStock(phone, 1);
  await registerShipment(phone);
  await openScanner();
  await scanBarcodes(SHIPMENT_NUMBER);
  await pressButton('Add 4 items to inventory');
  await screen.findByText('5 items · $50 at retail');
  await pressButton('Scan label');
  await scanBarcodes(SHIPMENT_NUMBER);
  expect(await screen.findByText('This shipment was already added')).toBeOnTheScreen();
  expect(await getOnHand(phone)).toBe(5);
});

it('acceptance 7: Scan label shows manual entry when the camera is denied', async () => {
  fakes.camera.permission = 'requestable';
  fakes.camera.promptResult = 'denied';
  await openScanner();
  expect(await screen.findByLabelText('Shipment number')).toBeOnTheScreen();
});

it('recognizes the typed number of a scanned USPS shipment', async () => {
  await registerShipment(phone, { number: '9400111206206406260787' });
  await openScanner();
  await scanBarcodes(']C142078745\u001d9400111206206406260787');
  await pressButton('Add 4 items to inventory');
  await screen.findByText('4 items · $40 at retail');
  await pressButton('Scan label');
  await pressButton('Type the number');
  await fillField('Shipment number', '9400 1112 0620 6406 2607 87');
  await pressButton('Find shipment');
  expect(await screen.findByText('This shipment was already added')).toBeOnTheScreen();
});

it('skips a routing barcode and looks up a repeated barcode once', async () => {
  await registerShipment(phone);
  await openScanner();
  await scanBarcodes('42078745', SHIPMENT_NUMBER, SHIPMENT_NUMBER);
  await screen.findByText('Check your shipment');
  expect(listLookups()).toEqual([`/shipments/${SHIPMENT_NUMBER}`]);
});

it('keeps scanning after an unknown number', async () => {
  // With a stopped clock, the unknown barcode counts as still in view however long its lookup takes.
  const now = new Date();
  phone.services.getCurrentTime = () => now;
  await registerShipment(phone);
  await openScanner();
  await scanBarcodes('PO-7731');
  await screen.findByText('No shipment found');
  await scanBarcodes('PO-7731', SHIPMENT_NUMBER);
  expect(await screen.findByText('Check your shipment')).toBeOnTheScreen();
});

describe('after a shipment that is already added', () => {
  beforeEach(async () => {
    await phone.write(applyShipment, buildShipment());
    await openScanner();
    await scanBarcodes(SHIPMENT_NUMBER);
    await screen.findByText('This shipment was already added');
  });

  it("keeps the notice while the label's other barcodes are in view", async () => {
    await scanBarcodes('PO-7731');
    expect(screen.getByText('This shipment was already added')).toBeOnTheScreen();
  });

  it('resumes scanning with Scan again', async () => {
    await pressButton('Scan again');
    await scanBarcodes('PO-7731');
    expect(await screen.findByText('No shipment found')).toBeOnTheScreen();
  });
});

describe('a shipment of 500 lines', () => {
  beforeEach(async () => {
    const skus = Array.from({ length: 500 }, (_, index) => `X${index}`);
    await registerShipment(phone, { quantities: Object.fromEntries(skus.map((sku) => [sku, 1])) });
    await openScanner();
    await scanBarcodes(SHIPMENT_NUMBER);
    await screen.findByText('Item X0');
  });

  it('does not mount the lines that are out of view', () => {
    expect(screen.queryByText('Item X100')).not.toBeOnTheScreen();
  });

  it('adds the lines that are not mounted', async () => {
    await pressButton('Add 500 items to inventory');
    await waitFor(async () => expect(await getOnHand(phone, 'X499')).toBe(1));
  });
});

it('adds the edited quantity of a short box', async () => {
  await registerShipment(phone);
  await openScanner();
  await scanBarcodes(SHIPMENT_NUMBER);
  await pressButton('One less Honey Lip Balm');
  await pressButton('Add 3 items to inventory');
  expect(await screen.findByText('3 items · $30 at retail')).toBeOnTheScreen();
});

it('names the customer who waits for a line', async () => {
  await addSale(phone, { quantities: { [BALM_SKU]: 2 } });
  await registerShipment(phone);
  await openScanner();
  await scanBarcodes(SHIPMENT_NUMBER);
  expect(await screen.findByText(/2 for Maria$/)).toBeOnTheScreen();
});

it('reports a shipment that another device applied since the last sync', async () => {
  await registerShipment(phone);
  const tablet = await createSyncedDevice(phone.testAccount);
  await openScanner();
  await tablet.write(applyShipment, buildShipment());
  await tablet.sync();
  await scanBarcodes(SHIPMENT_NUMBER);
  expect(await screen.findByText('This shipment was already added')).toBeOnTheScreen();
});

it('applies a synced shipment offline', async () => {
  await registerShipment(phone);
  await openScanner();
  await setConnected(phone, false);
  await scanBarcodes(SHIPMENT_NUMBER);
  await pressButton('Add 4 items to inventory');
  await waitFor(async () => expect(await getOnHand(phone)).toBe(4));
});

it('keeps an unsynced number that was scanned offline for the next visit', async () => {
  await openScanner();
  await setConnected(phone, false);
  await registerShipment(await createSyncedDevice(phone.testAccount));
  await scanBarcodes(SHIPMENT_NUMBER);
  await screen.findByText('This needs a connection');
  await pressButton('Close');
  await setConnected(phone, true);
  await pressButton('Scan label');
  await pressButton(/^Find your saved number/);
  expect(await screen.findByText('Check your shipment')).toBeOnTheScreen();
});

it('shows a field error for an empty number', async () => {
  await openScanner();
  await pressButton('Type the number');
  await pressButton('Find shipment');
  expect(await screen.findByText('Enter the number on the label')).toBeOnTheScreen();
});

it('shows manual entry when the camera cannot start', async () => {
  await openScanner();
  await screen.findByLabelText('Simulated barcode');
  await act(async () => fakes.camera.viewProps?.onError());
  expect(await screen.findByLabelText('Shipment number')).toBeOnTheScreen();
});

it('turns the torch on', async () => {
  await openScanner();
  await pressButton('Turn the light on');
  await waitFor(() => expect(fakes.camera.viewProps?.isTorchOn).toBe(true));
});
