import { FakeNotifications } from '../../dev/fakes/fakeNotifications';
import { addCustomer } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { runTestsInTimeZone, setTimeZone } from '../../dev/testing/timeZone';
import type { AnnualDate } from '../domain/records';
import { listOccasions } from '../storage/agendaRepository';
import { createSixThings } from '../storage/sixThingsRepository';
import { refreshNotifications } from './refreshNotifications';
import { planSchedule } from './schedulePlan';

let phone: TestDevice;

beforeEach(async () => {
  phone = await createSyncedDevice();
});

function addBirthday(birthday: Omit<AnnualDate, 'year'> & Partial<AnnualDate>): Promise<string> {
  return addCustomer(phone, { birthday: { year: null, ...birthday } });
}

async function listTriggerTimes(now: Date): Promise<Date[]> {
  return (await phone.read(planSchedule, now)).map(({ triggerAt }) => new Date(triggerAt));
}

describe.each([
  { timeZone: 'America/Los_Angeles', month: 3, day: 14, nineOClock: '2027-03-14T16:00Z' },
  { timeZone: 'Europe/London', month: 10, day: 31, nineOClock: '2027-10-31T09:00Z' },
  { timeZone: 'Australia/Melbourne', month: 4, day: 4, nineOClock: '2027-04-03T23:00Z' },
  { timeZone: 'Pacific/Auckland', month: 9, day: 26, nineOClock: '2027-09-25T20:00Z' },
  // Chile has no midnight on the day its clocks go forward.
  { timeZone: 'America/Santiago', month: 9, day: 5, nineOClock: '2027-09-05T12:00Z' },
])('in $timeZone', ({ timeZone, month, day, nineOClock }) => {
  runTestsInTimeZone(timeZone);

  it('alerts at 9:00 local time on the day the clocks change', async () => {
    await addBirthday({ month, day });
    expect(await listTriggerTimes(new Date(2027, 1, 1))).toEqual([new Date(nineOClock)]);
  });

  it('keeps a birthday of 1990-05-26 on May 26', async () => {
    await addBirthday({ month: 5, day: 26, year: 1990 });
    expect(await phone.read(listOccasions, '2027-05-25')).toHaveLength(0);
    expect(await phone.read(listOccasions, '2027-05-26')).toHaveLength(1);
    expect(await listTriggerTimes(new Date(2027, 4, 1))).toEqual([new Date(2027, 4, 26, 9)]);
  });

  it('dates a list made on March 10 at 8:00 as March 10', async () => {
    phone.setClock(new Date(2027, 2, 10, 8));
    await phone.write(createSixThings, ['Call Maria']);
    expect(await listRecords(phone, 'sixThingsList')).toMatchObject([{ date: '2027-03-10' }]);
  });

  it('shows a birthday at 15:00 on the day, and next alerts a year later', async () => {
    await addBirthday({ month: 6, day: 3 });
    phone.setClock(new Date(2027, 5, 3, 15));
    expect(await phone.read((reader) => listOccasions(reader, reader.today))).toHaveLength(1);
    expect(await listTriggerTimes(new Date(2027, 5, 3, 15))).toEqual([new Date(2028, 5, 3, 9)]);
  });

  it('observes Feb 29 on Feb 28 in 2027 and on Feb 29 in 2028', async () => {
    await addBirthday({ month: 2, day: 29 });
    expect(await phone.read(listOccasions, '2027-02-28')).toHaveLength(1);
    expect(await phone.read(listOccasions, '2028-02-28')).toHaveLength(0);
    expect(await listTriggerTimes(new Date(2027, 1, 1))).toEqual([new Date(2027, 1, 28, 9)]);
    expect(await listTriggerTimes(new Date(2028, 1, 1))).toEqual([new Date(2028, 1, 29, 9)]);
  });
});

describe('after a flight from Los Angeles to New York', () => {
  runTestsInTimeZone('America/Los_Angeles');

  it('moves the alert to 9:00 in New York', async () => {
    const services = { ...phone.services, notifications: new FakeNotifications() };
    phone.setClock(new Date(2027, 4, 1));
    await addBirthday({ month: 5, day: 26 });
    await refreshNotifications(phone.account.database, services);
    setTimeZone('America/New_York');
    await refreshNotifications(phone.account.database, services);
    expect(await services.notifications.listScheduled()).toMatchObject([
      { triggerAt: '2027-05-26T13:00:00.000Z' },
    ]);
  });
});
