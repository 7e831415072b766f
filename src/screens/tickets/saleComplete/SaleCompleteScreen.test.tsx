import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createSyncedDevice } from '../../../../dev/testing/testDevice';
import { addWebOrder } from '../../../../dev/testing/ticketFactories';

async function completeFirstWebOrder(orderNumbers: string[]): Promise<void> {
  const phone = await createSyncedDevice();
  for (const orderNumber of orderNumbers) {
    await addWebOrder(phone, { isPrepaid: true, orderNumber });
  }
  await renderApp(phone);
  await pressButton(`Web orders: ${orderNumbers.length}`);
  await pressButton(/W-1001/);
  await pressButton('Complete · Paid');
}

it('opens the next waiting web order', async () => {
  await completeFirstWebOrder(['1001', '1002']);
  await pressButton('Next order');
  expect(await screen.findByText('Web order W-1002')).toBeOnTheScreen();
});

it('returns to Today after the last web order', async () => {
  await completeFirstWebOrder(['1001']);
  await pressButton('Done');
  expect(await screen.findByRole('button', { name: 'Web orders: 0' })).toBeOnTheScreen();
});
