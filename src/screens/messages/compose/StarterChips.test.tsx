import { screen } from '@testing-library/react-native';

import { addCustomer } from '../../../../dev/testing/factories';
import { fillField, openTab, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createSyncedDevice } from '../../../../dev/testing/testDevice';

beforeEach(async () => {
  const phone = await createSyncedDevice();
  await addCustomer(phone);
  await renderApp(phone);
  await openTab('Customers');
  await pressButton('Group message');
  await pressButton('New arrivals');
});

it('replaces an unedited template without a confirmation', async () => {
  await pressButton('Thank you');
  expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Thank you, {firstName}');
});

it.each(['Subject', 'Message'])(
  'keeps an edited %s when the replacement is cancelled',
  async (label) => {
    await fillField(label, 'Spring shades');
    await pressButton('Thank you');
    await pressButton('Cancel');
    expect(screen.getByLabelText(label)).toHaveDisplayValue('Spring shades');
  },
);
