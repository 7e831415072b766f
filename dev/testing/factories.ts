/** Creates test data through the app's own repositories. */
import type { CheckoutMethod, Ticket } from '../../src/domain/records';
import { type AmountChanges, createLine, reviseAmounts } from '../../src/domain/ticketDraft';
import { createCustomer, type NewCustomer } from '../../src/storage/customerRepository';
import { editDraft } from '../../src/storage/draftRepository';
import { getRecord } from '../../src/storage/recordStore';
import { completeTicket, requireTicket } from '../../src/storage/saleRepository';
import { adjustStock, getOnHandQuantities } from '../../src/storage/stockRepository';
import type { TestDevice } from './testDevice';

/** Honey Lip Balm, 10.00. */
export const BALM_SKU = '10127';
/** Satin Lipstick in Rosewood, 19.00. */
export const LIPSTICK_SKU = '10100';

export interface TicketOptions extends Omit<AmountChanges, 'lines'> {
  customerId?: string;
  /** Quantity by SKU. Defaults to one lip balm. */
  quantities?: Record<string, number>;
}

export function addCustomer(
  device: TestDevice,
  details: Partial<NewCustomer> = {},
): Promise<string> {
  return device.write(createCustomer, { firstName: 'Maria', lastName: 'Alvarez', ...details });
}

export function addStock(device: TestDevice, quantity: number, sku = BALM_SKU): Promise<void> {
  return device.write(adjustStock, [{ sku, delta: quantity }]);
}

export async function getOnHand(device: TestDevice, sku = BALM_SKU): Promise<number> {
  return (await device.read(getOnHandQuantities, [sku])).get(sku) ?? 0;
}

export async function addDraft(
  device: TestDevice,
  { customerId, quantities = { [BALM_SKU]: 1 }, ...amounts }: TicketOptions = {},
): Promise<Ticket> {
  const target = {
    ticketId: device.services.createId(),
    customerId: customerId ?? (await addCustomer(device)),
  };
  return device.write(async (transaction) => {
    const lines: Ticket['lines'] = [];
    for (const [sku, quantity] of Object.entries(quantities)) {
      const product = await getRecord(transaction, 'product', sku);
      if (!product) throw new Error(`The catalog has no SKU ${sku}`);
      lines.push({ ...createLine(transaction.createId(), product, 500_000), quantity });
    }
    await editDraft(transaction, {
      target,
      applyEdit: (draft) => reviseAmounts(draft, { lines, ...amounts }),
    });
    return requireTicket(transaction, target.ticketId);
  });
}

export async function addSale(
  device: TestDevice,
  { method = 'cash', ...options }: TicketOptions & { method?: CheckoutMethod } = {},
): Promise<Ticket> {
  const { id: ticketId } = await addDraft(device, options);
  await device.write(completeTicket, { ticketId, method });
  return device.write(requireTicket, ticketId);
}
