import { FakePushGateway } from '../../dev/fakes/fakePushGateway';
import { placeWebOrder, pullCompanyRecords } from '../../dev/testing/companyApi';
import { addCustomer, addSale } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { createTestAccount } from '../../dev/testing/testAccount';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { SsePushGateway } from '../device/ssePushGateway';
import { completeTicket } from '../storage/saleRepository';
import { startLiveUpdates } from './liveUpdates';

function waitForNextSync({ account }: TestDevice): Promise<void> {
  return new Promise((resolve) => {
    account.sync.status.subscribe((status, previous) => {
      if (previous.isSyncing && !status.isSyncing) resolve();
    });
  });
}

describe('live updates', () => {
  it.each(['lowStock', 'webOrder', 'birthday', 'anniversary'] as const)(
    'syncs after a %s event',
    async (type) => {
      const phone = await createSyncedDevice();
      const gateway = new FakePushGateway();
      startLiveUpdates(gateway, phone.account);
      await addCustomer(phone);
      gateway.emitEvent(type);
      await waitForNextSync(phone);
      expect(phone.account.sync.status.getState().unsentCount).toBe(0);
    },
  );

  it("opens the server's stream after refreshing an expired access token", async () => {
    const phone = await createSyncedDevice();
    phone.network.failNextRequest('/events', 401, 'invalid_token');
    const stopLiveUpdates = startLiveUpdates(new SsePushGateway(), phone.account);
    await waitForNextSync(phone);
    stopLiveUpdates();
    expect(phone.network.requestedPaths.slice(2, 6)).toEqual([
      '/events',
      '/auth/refresh',
      '/events',
      '/sync/pull',
    ]);
  });
});

it("completes a prepaid web order with the web site's tax and no second payment", async () => {
  const phone = await createSyncedDevice();
  const { ticketId } = await placeWebOrder(phone.testAccount, {
    taxRatePpm: 82_500,
    taxCents: 164,
    totalCents: 2164,
    payment: { method: 'card', amountCents: 2164 },
  });
  await phone.sync();
  await phone.write(completeTicket, { ticketId, method: 'card' });
  await phone.sync();
  expect(await pullCompanyRecords(phone.testAccount)).toMatchObject({
    ticket: [{ status: 'completed', taxCents: 164 }],
    payment: [{ amountCents: 2164 }],
  });
});

describe('a second account on the same phone', () => {
  async function switchAccountWithUnsentSale() {
    const phone = await createSyncedDevice();
    await addSale(phone);
    await phone.accountManager.signOut();
    const secondAccount = await createTestAccount();
    await phone.signIn(secondAccount);
    await phone.sync();
    return { phone, secondAccount };
  }

  it('sees nothing of the first', async () => {
    const { phone } = await switchAccountWithUnsentSale();
    expect([await listRecords(phone, 'customer'), await listRecords(phone, 'ticket')]).toEqual([
      [],
      [],
    ]);
  });

  it('uploads nothing of the first', async () => {
    const { phone, secondAccount } = await switchAccountWithUnsentSale();
    for (const account of [secondAccount, phone.testAccount]) {
      expect(Object.values(await pullCompanyRecords(account)).flat()).toEqual([]);
    }
  });

  it("leaves the first account's unsent sale to be delivered later", async () => {
    const { phone } = await switchAccountWithUnsentSale();
    await phone.accountManager.signOut();
    await phone.signIn();
    await phone.sync();
    expect((await pullCompanyRecords(phone.testAccount)).ticket).toHaveLength(1);
  });
});
