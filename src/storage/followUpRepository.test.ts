import {
  addCustomer,
  addDraft,
  addSale,
  BALM_SKU,
  LIPSTICK_SKU,
} from '../../dev/testing/factories';
import {
  dumpRecords,
  findTableScans,
  listRecords,
  recordStatements,
} from '../../dev/testing/inspection';
import { createDevicePair, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { listDueReminders } from './agendaRepository';
import { countChanges } from './changeQueue';
import { deleteCustomer } from './customerRepository';
import { listTicketFollowUps } from './followUpRepository';
import { updateProfile } from './profileRepository';
import { createReminder } from './reminderRepository';
import { completeTicket, voidTicket } from './saleRepository';

let phone: TestDevice;
let tablet: TestDevice;
let customerId: string;

beforeEach(async () => {
  [phone, tablet] = await createDevicePair();
  customerId = await addCustomer(phone);
  await syncDevices(phone, tablet);
});

async function listSeriesTicketIds(): Promise<(string | null)[]> {
  return (await listRecords(phone, 'reminder')).map(({ ticketId }) => ticketId);
}

describe('on one device', () => {
  beforeEach(() => phone.setClock(new Date(2027, 2, 9, 19)));

  it('schedules three check-ins at 9:00 that name the products', async () => {
    const quantities = { [BALM_SKU]: 1, [LIPSTICK_SKU]: 1 };
    const sale = await addSale(phone, { customerId, quantities });
    const followUps = await phone.read(listTicketFollowUps, sale.id);
    expect(followUps.map(({ title, dueAt }) => [title, new Date(dueAt)])).toEqual([
      ['2-day check-in · Satin Lipstick and Honey Lip Balm', new Date(2027, 2, 11, 9)],
      ['2-week check-in · Satin Lipstick and Honey Lip Balm', new Date(2027, 2, 23, 9)],
      ['2-month check-in · Satin Lipstick and Honey Lip Balm', new Date(2027, 4, 9, 9)],
    ]);
  });

  it("replaces the series at the customer's next sale", async () => {
    await addSale(phone, { customerId });
    const { id } = await addSale(phone, { customerId });
    expect(await listSeriesTicketIds()).toEqual([id, id, id]);
  });

  it("keeps the customer's own reminders", async () => {
    await phone.write(createReminder, {
      title: 'Call',
      dueAt: '2027-04-01T09:00:00.000Z',
      customerId,
    });
    await phone.write(voidTicket, (await addSale(phone, { customerId })).id);
    expect(await listRecords(phone, 'reminder')).toMatchObject([{ title: 'Call' }]);
  });

  it('keeps the series of a later sale when an earlier one is voided', async () => {
    const earlierSale = await addSale(phone, { customerId });
    const { id } = await addSale(phone, { customerId });
    await phone.write(voidTicket, earlierSale.id);
    expect(await listSeriesTicketIds()).toEqual([id, id, id]);
  });

  it('schedules nothing when the setting is off', async () => {
    await phone.write(updateProfile, { isFollowUpEnabled: false });
    await addSale(phone, { customerId });
    expect(await listSeriesTicketIds()).toEqual([]);
  });

  it('schedules nothing for a deleted customer', async () => {
    const { id: ticketId } = await addDraft(phone, { customerId });
    await phone.write(deleteCustomer, customerId);
    await phone.write(completeTicket, { ticketId, method: 'cash' });
    expect(await listSeriesTicketIds()).toEqual([]);
  });

  it.each([
    ['2027-03-10', 0],
    ['2027-03-11', 1],
    ['2027-03-17', 1],
    ['2027-03-18', 0],
  ])('on %s, Today lists %i check-ins of a March 9 sale', async (date, expectedCount) => {
    await addSale(phone, { customerId });
    expect(await phone.read(listDueReminders, date)).toHaveLength(expectedCount);
  });

  it('keeps her own overdue reminder on Today when 30 later follow-ups are due', async () => {
    const { id: ticketId } = await addSale(phone, { customerId });
    await phone.write(async (transaction) => {
      const dueAt = new Date(2027, 2, 10, 9).toISOString();
      for (let index = 0; index < 30; index += 1) {
        await createReminder(transaction, { title: 'Check-in', dueAt, customerId, ticketId });
      }
      await createReminder(transaction, { title: 'Call', dueAt: '2027-03-08T09:00:00.000Z' });
    });
    expect((await phone.read(listDueReminders, '2027-03-10'))[0]?.title).toBe('Call');
  });

  it('completes her twentieth sale with as many statements as her second', async () => {
    const countStatements = async () =>
      (await recordStatements(phone, () => addSale(phone, { customerId }))).length;
    await addSale(phone, { customerId });
    const secondCount = await countStatements();
    for (let saleCount = 2; saleCount < 19; saleCount += 1) await addSale(phone, { customerId });
    expect(await countStatements()).toBe(secondCount);
  });

  it('finds the earlier series through an index', async () => {
    const scans = await findTableScans(phone, () => addSale(phone, { customerId }));
    expect(scans).not.toContain('SCAN reminders');
  });
});

describe.each(['phone', 'tablet'])(
  'on two offline devices, when the %s syncs first',
  (firstName) => {
    async function syncAndCompare(): Promise<void> {
      await (firstName === 'phone' ? syncDevices(phone, tablet) : syncDevices(tablet, phone));
      expect(await dumpRecords(phone)).toEqual(await dumpRecords(tablet));
      for (const device of [phone, tablet]) {
        expect(await device.read(countChanges)).toEqual({ unsentCount: 0, problemCount: 0 });
      }
    }

    it('keeps only the series of the later sale', async () => {
      phone.setClock(new Date(Date.now() - 60_000));
      await addSale(phone, { customerId });
      phone.setClock(new Date());
      const { id } = await addSale(tablet, { customerId });
      await syncAndCompare();
      expect(await listSeriesTicketIds()).toEqual([id, id, id]);
    });

    it('creates one series when both complete the same draft', async () => {
      const { id: ticketId } = await addDraft(phone, { customerId });
      await syncDevices(phone, tablet);
      await phone.write(completeTicket, { ticketId, method: 'cash' });
      await tablet.write(completeTicket, { ticketId, method: 'cash' });
      await syncAndCompare();
      expect(await listSeriesTicketIds()).toEqual([ticketId, ticketId, ticketId]);
    });

    it('keeps the new series when one voids the old sale and the other sells again', async () => {
      const oldSale = await addSale(phone, { customerId });
      await syncDevices(phone, tablet);
      await phone.write(voidTicket, oldSale.id);
      const { id } = await addSale(tablet, { customerId });
      await syncAndCompare();
      expect(await listSeriesTicketIds()).toEqual([id, id, id]);
    });

    it('leaves no series when one voids a draft that both completed', async () => {
      const { id: ticketId } = await addDraft(phone, { customerId });
      await syncDevices(phone, tablet);
      await phone.write(completeTicket, { ticketId, method: 'cash' });
      await phone.write(voidTicket, ticketId);
      await tablet.write(completeTicket, { ticketId, method: 'cash' });
      await syncAndCompare();
      expect(await listSeriesTicketIds()).toEqual([]);
    });

    it('converges when the later sale is voided before it syncs', async () => {
      phone.setClock(new Date(Date.now() - 60_000));
      const { id } = await addSale(phone, { customerId });
      phone.setClock(new Date());
      await tablet.write(voidTicket, (await addSale(tablet, { customerId })).id);
      await syncAndCompare();
      // The voided sale replaces the series only if that series reached the server first.
      expect(await listSeriesTicketIds()).toEqual(firstName === 'phone' ? [] : [id, id, id]);
    });
  },
);
