import { addCustomer } from '../../dev/testing/factories';
import { listRecords } from '../../dev/testing/inspection';
import { createDevicePair, syncDevices, type TestDevice } from '../../dev/testing/testDevice';
import { deriveTagId } from '../domain/tagName';
import { addCustomerTags, listCustomerTags, listTags, removeCustomerTag } from './tagRepository';

let phone: TestDevice;
let tablet: TestDevice;
let customerId: string;

beforeEach(async () => {
  [phone, tablet] = await createDevicePair();
  customerId = await addCustomer(phone);
  await syncDevices(phone, tablet);
});

function addTag(device: TestDevice, tagName: string): Promise<void> {
  return device.write(addCustomerTags, [{ customerId, tagName }]);
}

it('merges "VIP" and "vip" from two offline devices into one tag', async () => {
  await addTag(phone, 'VIP');
  await addTag(tablet, 'vip');
  await syncDevices(phone, tablet);
  const tags = await phone.read(listTags);
  expect(tags).toMatchObject([{ customerCount: 1 }]);
  expect(await tablet.read(listTags)).toEqual(tags);
});

it('restores a tag that was removed, synced and added again', async () => {
  await addTag(phone, 'VIP');
  await phone.write(removeCustomerTag, { customerId, tagId: deriveTagId('VIP') });
  await syncDevices(phone, tablet);
  await addTag(phone, 'VIP');
  await syncDevices(phone, tablet);
  expect(await tablet.read(listCustomerTags, customerId)).toMatchObject([{ name: 'VIP' }]);
});

it("keeps an existing tag's spelling", async () => {
  await addTag(phone, 'Skin care');
  await addTag(phone, ' SKIN   CARE ');
  expect(await listRecords(phone, 'tag')).toMatchObject([{ name: 'Skin care' }]);
});

it.each([' ', 'x'.repeat(31)])('refuses the tag name %j', async (tagName) => {
  await expect(addTag(phone, tagName)).rejects.toThrow('A tag has 1 to 30 characters.');
});
