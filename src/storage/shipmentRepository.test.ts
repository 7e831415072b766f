import { BALM_SKU, getOnHand, LIPSTICK_SKU } from '../../dev/testing/factories';
import { dumpRecords, recordStatements } from '../../dev/testing/inspection';
import {
  buildShipment,
  getOrderQuantity,
  registerShipment,
} from '../../dev/testing/stockFactories';
import { createDevicePair, createSyncedDevice, syncDevices } from '../../dev/testing/testDevice';
import { setOrderQuantity } from './orderListRepository';
import { applyShipment } from './shipmentRepository';

it.each(['real', 'fake'] as const)(
  'adds a shipment once when two offline devices apply it (%s API)',
  async (apiKind) => {
    const [phone, tablet] = await createDevicePair({ apiKind });
    await registerShipment(phone);
    await tablet.sync();
    await phone.write(applyShipment, buildShipment());
    await tablet.write(applyShipment, buildShipment());
    await syncDevices(phone, tablet);
    expect(await getOnHand(tablet)).toBe(4);
    expect(await dumpRecords(tablet)).toEqual(await dumpRecords(phone));
  },
);

it('reduces the order list once when two offline devices apply a shipment', async () => {
  const [phone, tablet] = await createDevicePair();
  await phone.write(setOrderQuantity, { sku: BALM_SKU, quantity: 10 });
  await syncDevices(phone, tablet);
  await phone.write(applyShipment, buildShipment());
  await tablet.write(applyShipment, buildShipment());
  await syncDevices(phone, tablet);
  expect(await getOrderQuantity(phone)).toBe(6);
});

it('refuses a second application on the same device', async () => {
  const phone = await createSyncedDevice();
  await phone.write(applyShipment, buildShipment());
  await expect(phone.write(applyShipment, buildShipment())).rejects.toThrow(
    'This shipment was already added',
  );
});

it('runs the same number of statements for any number of lines', async () => {
  const phone = await createSyncedDevice();
  const oneLine = buildShipment({ number: 'MV-1' });
  const threeLines = buildShipment({
    number: 'MV-2',
    quantities: { [LIPSTICK_SKU]: 1, '10101': 2, '10102': 3 },
  });
  const statements = await recordStatements(phone, () => phone.write(applyShipment, oneLine));
  expect(await recordStatements(phone, () => phone.write(applyShipment, threeLines))).toHaveLength(
    statements.length,
  );
});
