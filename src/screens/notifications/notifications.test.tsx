import { act, screen, waitFor } from '@testing-library/react-native';

import { createDeviceFakes } from '../../../dev/fakes/deviceFakes';
import { placeWebOrder } from '../../../dev/testing/companyApi';
import { addCustomer } from '../../../dev/testing/factories';
import { openTab, pressButton, pressControl, renderApp } from '../../../dev/testing/renderApp';
import { createSyncedDevice, type TestDevice } from '../../../dev/testing/testDevice';
import { refreshNotifications } from '../../notifications/refreshNotifications';
import { setUpBackgroundSync } from '../../sync/backgroundSync';

let phone: TestDevice;
let fakes: ReturnType<typeof createDeviceFakes>;

beforeEach(async () => {
  phone = await createSyncedDevice();
  fakes = createDeviceFakes();
});

async function renderWithBirthday(): Promise<void> {
  phone.setClock(new Date(2027, 2, 9, 7));
  await addCustomer(phone, { birthday: { month: 3, day: 9, year: null } });
  await renderApp(phone, fakes);
  await waitForScheduledCount(1);
}

function waitForScheduledCount(count: number): Promise<void> {
  return waitFor(() => expect(fakes.notifications.scheduled.size).toBe(count));
}

async function openSettings(): Promise<void> {
  await openTab('More');
  await pressButton(/^Notifications/);
}

it("acceptance 11: a customer's birthday today notifies at 9:00", async () => {
  await renderWithBirthday();
  expect(await screen.findByText('Birthday today')).toBeOnTheScreen();
  expect(await fakes.notifications.listScheduled()).toMatchObject([
    {
      title: "Maria Alvarez's birthday is today",
      triggerAt: new Date(2027, 2, 9, 9).toISOString(),
    },
  ]);
});

it('cancels birthday notifications when their switch is turned off', async () => {
  await renderWithBirthday();
  await openSettings();
  await pressControl('switch', 'Birthdays');
  await waitForScheduledCount(0);
});

it('cancels every notification at sign-out', async () => {
  await renderWithBirthday();
  await act(() => phone.accountManager.signOut());
  await waitForScheduledCount(0);
});

it('explains a denied permission and links to Settings', async () => {
  fakes.notifications.permission = 'denied';
  await renderApp(phone, fakes);
  await openSettings();
  await screen.findByText(/Notifications are off for Dewbook/);
  await pressButton('Open Settings');
  expect(fakes.links.requests).toEqual([{ type: 'settings' }]);
});

it('opens a web order from the notification that launched the app', async () => {
  const services = { ...phone.services, ...fakes };
  await refreshNotifications(phone.account.database, services);
  setUpBackgroundSync(services, phone.accountManager);
  await placeWebOrder(phone.testAccount, { orderNumber: '2090' });
  await fakes.backgroundTask.runTask();
  expect(fakes.notifications.shown).toHaveLength(1);

  fakes.notifications.shown.forEach(({ target }) => fakes.notifications.emitTap(target));
  await renderApp(phone, fakes);
  expect(await screen.findByText(/W-2090/)).toBeOnTheScreen();
});

it('opens the reminder list from a tap while the app is open', async () => {
  await renderApp(phone, fakes);
  await screen.findByText('Reach out today');
  await act(async () => fakes.notifications.emitTap({ type: 'reminders' }));
  expect(await screen.findByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});
