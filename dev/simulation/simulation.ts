/** Runs generated schedules on three devices and the company, against the real test API. */
import * as fc from 'fast-check';
import assert from 'node:assert/strict';

import { RuleError } from '../../src/domain/ruleError';
import { pendingChanges } from '../../src/storage/schema/sync';
import { discardChanges } from '../../src/storage/serverRecords';
import { getOnHand } from '../testing/factories';
import { dumpRecords } from '../testing/inspection';
import { createTestAccount } from '../testing/testAccount';
import { disposeTestDevices } from '../testing/openDevices';
import { createSyncedDevice, syncDevices, type TestDevice } from '../testing/testDevice';
import { BOOK_ACTIONS } from './bookActions';
import { COMPANY_ACTIONS } from './companyActions';
import { createFaultActions } from './faultActions';
import { calculateOnHand, checkInvariants } from './invariants';
import { Model } from './model';
import { SALE_ACTIONS } from './saleActions';
import { type Action, SKUS } from './step';

const DEVICE_COUNT = 3;

/** A refusal by a business rule confirms nothing to the user, so it is a valid outcome. */
function allowRefusals(actions: Record<string, Action>): Record<string, Action> {
  const wrapAction =
    (action: Action): Action =>
    (context) =>
      action(context).catch((error: unknown) => {
        if (!(error instanceof RuleError)) throw error;
      });
  return Object.fromEntries(
    Object.entries(actions).map(([name, action]) => [name, wrapAction(action)]),
  );
}

const WRITE_ACTIONS = allowRefusals({ ...BOOK_ACTIONS, ...SALE_ACTIONS });
const FAULT_ACTIONS = createFaultActions(Object.values(WRITE_ACTIONS));
const ACTIONS: Record<string, Action> = {
  ...WRITE_ACTIONS,
  ...allowRefusals(COMPANY_ACTIONS),
  ...FAULT_ACTIONS,
};

const chooseName = (weight: number, actions: object) => ({
  weight,
  arbitrary: fc.constantFrom(...Object.keys(actions)),
});
const stepArbitrary = fc.record({
  name: fc.oneof(
    chooseName(2, BOOK_ACTIONS),
    chooseName(4, SALE_ACTIONS),
    { weight: 1, arbitrary: fc.constant('completeDraft') },
    chooseName(2, COMPANY_ACTIONS),
    chooseName(4, FAULT_ACTIONS),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(99),
  quantity: fc.integer({ min: 1, max: 3 }),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Every device starts with these records, so that even a short schedule has conflicts. */
const SETUP_ACTIONS = [
  BOOK_ACTIONS.createCustomer,
  BOOK_ACTIONS.createNote,
  SALE_ACTIONS.sell,
  SALE_ACTIONS.adjustStock,
  SALE_ACTIONS.createDraft,
  SALE_ACTIONS.createDraft,
  COMPANY_ACTIONS.registerShipment,
];

async function startDevices(model: Model): Promise<TestDevice[]> {
  const account = await createTestAccount();
  const device = await createSyncedDevice(account);
  for (const action of SETUP_ACTIONS)
    await action({ model, device, deviceIndex: 0, choice: 10, quantity: 2 });
  await device.sync();
  return [device, await createSyncedDevice(account), await createSyncedDevice(account)];
}

/** Exactly the invalid changes must be rejected and still on their device. */
async function discardRejections(
  device: TestDevice,
  expectedCount: number | undefined,
): Promise<void> {
  const changes = await device.read(({ db }) => db.select().from(pendingChanges));
  const unresolvedChanges = changes.filter(({ status }) => status !== 'conflict');
  assert.deepEqual(
    Array.from(unresolvedChanges, ({ errorField }) => errorField),
    Array(expectedCount).fill('email'),
    'rejected changes',
  );
  for (const change of unresolvedChanges) await device.write(discardChanges, change);
}

async function runSchedule(steps: Step[]): Promise<void> {
  const model = new Model();
  const devices = await startDevices(model);
  for (const { name, ...step } of steps) {
    await ACTIONS[name]?.({ ...step, model, device: devices[step.deviceIndex] as TestDevice });
  }

  devices.forEach((device) => device.network.setConnected(true));
  await syncDevices(...devices);
  // A new phone holds exactly what the server has.
  const serverRecords = await dumpRecords(await createSyncedDevice(devices[0]?.testAccount));
  for (const [index, device] of devices.entries()) {
    await discardRejections(device, model.invalidChangeCounts[index]);
    assert.deepEqual(await dumpRecords(device), serverRecords);
    for (const sku of SKUS) {
      assert.equal(await getOnHand(device, sku), calculateOnHand(serverRecords, sku), 'on hand');
    }
  }
  checkInvariants(model, serverRecords);
}

/** Throws with the smallest failing schedule that it finds. */
export function runSimulation({
  seed,
  scheduleCount,
}: {
  seed: number;
  scheduleCount: number;
}): Promise<void> {
  const schedules = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
  return fc.assert(
    fc.asyncProperty(schedules, (steps) => runSchedule(steps).finally(disposeTestDevices)),
    {
      seed,
      numRuns: scheduleCount,
    },
  );
}
