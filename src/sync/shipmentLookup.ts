import type { Account } from '../account/account';
import { hasErrorCode, NetworkError } from '../api/errors';
import type { Shipment } from '../domain/records';
import { setLocalValue } from '../storage/localValues';
import { getRecord } from '../storage/recordStore';
import {
  attachProducts,
  getSavedShipmentNumber,
  SAVED_SHIPMENT_NUMBER,
  type ShipmentDetails,
} from '../storage/shipmentRepository';

/** With a synced copy to fall back on, a weak signal delays the lookup by at most this long. */
const REFRESH_TIMEOUT_MS = 3_000;

export type LookupFailure = 'alreadyApplied' | 'notFound' | 'offline' | 'serverError';

export type LookupResult =
  { status: 'found'; details: ShipmentDetails } | { status: LookupFailure };

/** Finds an unapplied shipment by its normalized `number`, and saves the number if no answer comes. */
export async function lookUpShipment(account: Account, number: string): Promise<LookupResult> {
  const result = await resolveShipment(account, number);
  await account.database.write(async (transaction) => {
    if (isRetryable(result.status)) {
      await setLocalValue(transaction, SAVED_SHIPMENT_NUMBER, number);
    } else if ((await getSavedShipmentNumber(transaction)) === number) {
      await setLocalValue(transaction, SAVED_SHIPMENT_NUMBER, null);
    }
  });
  return result;
}

export function isRetryable(status: LookupResult['status']): boolean {
  return status === 'offline' || status === 'serverError';
}

async function resolveShipment(account: Account, number: string): Promise<LookupResult> {
  const { database, sync } = account;
  const storedShipment = await database.read((reader) => getRecord(reader, 'shipment', number));
  if (storedShipment?.appliedAt) return { status: 'alreadyApplied' };

  let shipment: Shipment;
  try {
    shipment = await (storedShipment
      ? refreshShipment(account, storedShipment)
      : fetchShipment(account, number));
  } catch (error) {
    if (hasErrorCode(error, 'shipment_not_found')) return { status: 'notFound' };
    return { status: error instanceof NetworkError ? 'offline' : 'serverError' };
  }
  if (shipment.appliedAt) {
    // Another device applied it, so this device's counts are behind.
    await sync.syncNow();
    return { status: 'alreadyApplied' };
  }
  const details = await database.read((reader) => attachProducts(reader, shipment));
  return { status: 'found', details };
}

function fetchShipment({ api }: Account, number: string): Promise<Shipment> {
  return api.sendRequest((client, options) =>
    client.GET('/shipments/{number}', { ...options, params: { path: { number } } }),
  );
}

/** Returns the server's version, or `storedShipment` when the request fails or times out. */
function refreshShipment(account: Account, storedShipment: Shipment): Promise<Shipment> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(storedShipment), REFRESH_TIMEOUT_MS);
    void fetchShipment(account, storedShipment.number)
      .then(resolve, () => resolve(storedShipment))
      .finally(() => clearTimeout(timer));
  });
}
