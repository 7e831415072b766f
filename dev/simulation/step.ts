import type { EntityName } from '../../src/domain/records';
import type { RecordOf } from '../../src/storage/entityDefinition';
import { getRecordKey } from '../../src/storage/recordStore';
import { BALM_SKU, LIPSTICK_SKU } from '../testing/factories';
import { listRecords } from '../testing/inspection';
import type { TestDevice } from '../testing/testDevice';
import type { Model } from './model';

/** Two SKUs and small quantities make devices compete for the same units. */
export const SKUS = [BALM_SKU, LIPSTICK_SKU];

export interface StepContext {
  model: Model;
  device: TestDevice;
  deviceIndex: number;
  /** Selects among records and options. */
  choice: number;
  quantity: number;
}

/** Does nothing when the device has no suitable record. */
export type Action = (context: StepContext) => Promise<unknown>;

export function chooseOption<Option>({ choice }: StepContext, options: readonly Option[]): Option {
  return options[choice % options.length] as Option;
}

/** Chooses among records in the order of their creation, which does not depend on random IDs. */
export function chooseCreated<Name extends EntityName>(
  context: StepContext,
  name: Name,
  records: RecordOf<Name>[],
): RecordOf<Name> | undefined {
  const recordsByKey = new Map(
    records.map((record) => [`${name}:${getRecordKey(name, record)}`, record]),
  );
  return chooseOption(
    context,
    context.model.createdKeys.flatMap((key) => recordsByKey.get(key) ?? []),
  );
}

/** Returns an action that runs `act` on one of the device's records that match `isSuitable`. */
export function withRecord<Name extends EntityName>(
  name: Name,
  act: (context: StepContext, record: RecordOf<Name>) => Promise<unknown>,
  isSuitable: (record: RecordOf<Name>) => boolean = () => true,
): Action {
  return async (context) => {
    const record = chooseCreated(
      context,
      name,
      (await listRecords(context.device, name)).filter(isSuitable),
    );
    if (record) await act(context, record);
  };
}
