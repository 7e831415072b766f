import { listRecords } from '../../dev/testing/inspection';
import { createSyncedDevice, type TestDevice } from '../../dev/testing/testDevice';
import { createSixThings, editSixThings, setSixThingsItemDone } from './sixThingsRepository';

let phone: TestDevice;
let listId: string;

beforeEach(async () => {
  phone = await createSyncedDevice();
  await phone.write(createSixThings, ['Call Maria', '', 'Mail samples']);
  listId = (await listRecords(phone, 'sixThingsList'))[0]?.id ?? '';
  await setItemDone(0, true);
});

function setItemDone(index: number, isDone: boolean): Promise<boolean> {
  return phone.write(setSixThingsItemDone, { listId, index, isDone });
}

it('reports the completion once when the last bubble is tapped twice', async () => {
  expect([await setItemDone(1, true), await setItemDone(1, true)]).toEqual([true, false]);
});

it('clears the completion time when a bubble is restored', async () => {
  await setItemDone(1, true);
  await setItemDone(0, false);
  expect(await listRecords(phone, 'sixThingsList')).toMatchObject([{ completedAt: null }]);
});

it('keeps an item done when another one is edited', async () => {
  await phone.write(editSixThings, { listId, texts: ['Call Maria', 'Mail catalogs'] });
  const [list] = await listRecords(phone, 'sixThingsList');
  expect(list?.items).toEqual([
    { text: 'Call Maria', isDone: true },
    { text: 'Mail catalogs', isDone: false },
  ]);
});

it('completes the list when its only open item is removed', async () => {
  expect(await phone.write(editSixThings, { listId, texts: ['Call Maria', ''] })).toBe(true);
});
