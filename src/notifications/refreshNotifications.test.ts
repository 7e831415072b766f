import { FakeNotifications } from '../../dev/fakes/fakeNotifications';
import { placeWebOrder } from '../../dev/testing/companyApi';
import { addCustomer, addSale } from '../../dev/testing/factories';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { buildCustomer } from '../storage/customerRepository';
import { saveRecords } from '../storage/localWrites';
import { updateProfile } from '../storage/profileRepository';
import { createReminder, updateReminder } from '../storage/reminderRepository';
import { refreshNotifications } from './refreshNotifications';

const MARCH_10 = { month: 3, day: 10, year: null };

let phone: TestDevice;
let notifications: FakeNotifications;

beforeEach(async () => {
  phone = await createSyncedDevice();
  notifications = new FakeNotifications();
});

/** Returns the pending notifications. */
async function runRefresh(options?: { canPrompt: boolean }) {
  await refreshNotifications(phone.account.database, { ...phone.services, notifications }, options);
  return notifications.listScheduled();
}

function addReminder(): Promise<string> {
  const dueAt = new Date(2027, 2, 9, 14, 30).toISOString();
  return phone.write(createReminder, { title: 'Drop off samples', dueAt });
}

describe('the schedule', () => {
  beforeEach(() => phone.setClock(new Date(2027, 2, 9, 8)));

  it('fires a reminder at its due time', async () => {
    await addReminder();
    expect(await runRefresh()).toMatchObject([
      { title: 'Drop off samples', triggerAt: new Date(2027, 2, 9, 14, 30).toISOString() },
    ]);
  });

  it('cancels a reminder that is done', async () => {
    const reminderId = await addReminder();
    await runRefresh();
    await phone.write(updateReminder, { reminderId, changes: { isDone: true } });
    expect(await runRefresh()).toEqual([]);
  });

  it('keeps a just-due notification that the system has not delivered yet', async () => {
    await addReminder();
    await runRefresh();
    phone.setClock(new Date(2027, 2, 9, 14, 35));
    expect(await runRefresh()).toHaveLength(1);
  });

  it('does not schedule an unchanged notification again', async () => {
    await addReminder();
    await runRefresh();
    const scheduleSpy = jest.spyOn(notifications, 'scheduleNotification');
    await runRefresh();
    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  it("combines one day's birthdays and anniversaries", async () => {
    await addCustomer(phone, { birthday: MARCH_10 });
    await addCustomer(phone, { firstName: 'Tessa', birthday: MARCH_10 });
    await addCustomer(phone, { firstName: 'Noor', anniversary: MARCH_10 });
    expect(await runRefresh()).toMatchObject([
      { title: '2 birthdays and 1 anniversary today', body: 'Maria Alvarez and 2 more' },
    ]);
  });

  it("combines one day's automatic follow-ups", async () => {
    for (let guestCount = 0; guestCount < 4; guestCount += 1) await addSale(phone);
    expect((await runRefresh()).map(({ id, title }) => [id, title])).toEqual([
      ['followUps:2027-03-11', '4 check-ins today'],
      ['followUps:2027-03-23', '4 check-ins today'],
      ['followUps:2027-05-09', '4 check-ins today'],
    ]);
  });

  it.each([
    ['isBirthdayAlertEnabled', 'birthday'],
    ['isAnniversaryAlertEnabled', 'anniversary'],
    ['isReminderAlertEnabled', 'samples'],
  ])('cancels only its own notification when %s is turned off', async (field, word) => {
    await addCustomer(phone, { birthday: MARCH_10, anniversary: { ...MARCH_10, day: 20 } });
    await addReminder();
    await runRefresh();
    await phone.write(updateProfile, { [field]: false });
    const titles = (await runRefresh()).map(({ title }) => title);
    expect(titles).toHaveLength(2);
    expect(titles.join()).not.toContain(word);
  });

  it('holds the soonest 60 notifications for 5,000 customers', async () => {
    await phone.write((transaction) => {
      const customers = Array.from({ length: 5_000 }, (_, index) => {
        const date = new Date(2027, 0, 1 + (index % 365));
        const birthday = { month: date.getMonth() + 1, day: date.getDate(), year: null };
        return buildCustomer(transaction, { firstName: `Customer ${index}`, birthday });
      });
      return saveRecords(transaction, 'customer', customers);
    });
    const ids = (await runRefresh()).map(({ id }) => id);
    expect([ids.length, ids[0], ids.at(-1)]).toEqual([
      60,
      'occasions:2027-03-09',
      'occasions:2027-05-07',
    ]);
  });
});

describe('the permission prompt', () => {
  beforeEach(() => {
    notifications.permission = 'requestable';
  });

  it('waits until there is something to show', async () => {
    await runRefresh({ canPrompt: true });
    expect(notifications.promptCount).toBe(0);
  });

  it('does not appear in the background', async () => {
    await addCustomer(phone, { birthday: MARCH_10 });
    await runRefresh();
    expect(notifications.promptCount).toBe(0);
  });

  it('is followed by scheduling when the permission is granted', async () => {
    await addCustomer(phone, { birthday: MARCH_10 });
    expect(await runRefresh({ canPrompt: true })).toHaveLength(1);
  });

  it('appears once, although Android would allow a second', async () => {
    notifications.promptResult = 'requestable';
    await addCustomer(phone, { birthday: MARCH_10 });
    await runRefresh({ canPrompt: true });
    await runRefresh({ canPrompt: true });
    expect(notifications.promptCount).toBe(1);
  });
});

describe('a web order', () => {
  async function receiveWebOrder(): Promise<void> {
    await placeWebOrder(phone.testAccount, { orderNumber: '2090' });
    await phone.sync();
  }

  it('notifies once across concurrent refreshes and a restart', async () => {
    await runRefresh();
    await receiveWebOrder();
    await Promise.all([runRefresh(), runRefresh()]);
    await phone.restart();
    await runRefresh();
    expect(notifications.shown).toMatchObject([
      { title: 'New web order', body: 'Priya Shah · $20.00 · W-2090' },
    ]);
  });

  it('does not notify when it came with the first sync', async () => {
    await receiveWebOrder();
    await runRefresh();
    expect(notifications.shown).toEqual([]);
  });

  it('does not notify later when it arrived with the setting off', async () => {
    await phone.write(updateProfile, { isWebOrderAlertEnabled: false });
    await runRefresh();
    await receiveWebOrder();
    await runRefresh();
    await phone.write(updateProfile, { isWebOrderAlertEnabled: true });
    await runRefresh();
    expect(notifications.shown).toEqual([]);
  });
});
