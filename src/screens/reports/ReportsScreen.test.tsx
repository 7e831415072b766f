import { screen, waitFor } from '@testing-library/react-native';

import type { DeviceFakes } from '../../../dev/fakes/deviceFakes';
import { addSale, LIPSTICK_SKU } from '../../../dev/testing/factories';
import { openTab, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createSyncedDevice } from '../../../dev/testing/testDevice';

let fakes: DeviceFakes;

beforeEach(async () => {
  const phone = await createSyncedDevice();
  phone.network.setConnected(false);
  phone.setClock(new Date(2026, 1, 5, 12));
  await addSale(phone);
  phone.setClock(new Date(2026, 2, 2, 12));
  await addSale(phone);
  await addSale(phone, { method: 'card', quantities: { [LIPSTICK_SKU]: 1 } });
  phone.setClock(new Date(2026, 2, 9, 12));
  fakes = await renderApp(phone);
  await openTab('More');
  await pressButton(/^Reports/);
});

it('compares this month with the same days of last month, offline', async () => {
  const name = 'Sales before tax: $29.00, +190% on Feb 1–9';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

it('shows an earlier month when its bar is pressed', async () => {
  await pressButton('February 1–28: $10.00');
  expect(await screen.findByRole('button', { name: 'Profit: $5' })).toBeOnTheScreen();
});

it('says when a period has no sales', async () => {
  await pressControl('radio', 'Week');
  expect(await screen.findByText('No sales on these dates')).toBeOnTheScreen();
});

it('opens only the tickets behind a payment method', async () => {
  await pressButton(/^Card/);
  await screen.findByText(/A-0003/);
  expect(screen.queryByText(/A-0002/)).toBeNull();
});

it('shares an export as a CSV file, offline', async () => {
  await pressButton('Export');
  await pressButton('Export 2026 summary');
  await waitFor(() =>
    expect(fakes.files.sharedFiles).toEqual([
      {
        name: 'dewbook-2026-summary-2026-03-09.csv',
        mimeType: 'text/csv',
        content: expect.stringContaining('March,2,29.00'),
      },
    ]),
  );
});

it('says when the phone cannot share an export', async () => {
  fakes.files.hasApps = false;
  await pressButton('Export');
  await pressButton('Export Tickets');
  expect(await screen.findByText(/no app to share the file/)).toBeOnTheScreen();
});
