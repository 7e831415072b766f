/** Checks converged records against the model, with arithmetic that shares no code with the app. */
import assert from 'node:assert/strict';

import type { EntityName, Movement, Ticket } from '../../src/domain/records';
import type { RecordOf } from '../../src/storage/entityDefinition';
import type { Model } from './model';
import { SKUS } from './step';

/** Records by `entity:key`. */
type Records = Record<string, object>;

export function checkInvariants(model: Model, records: Records): void {
  checkConfirmedWrites(model, records);
  checkStock(model, records);
  const tickets = selectRecords(records, 'ticket');
  assert.equal(
    new Set(tickets.map(({ number }) => number)).size,
    tickets.length,
    'ticket numbers are distinct',
  );
  for (const ticket of tickets) {
    checkTicketStatus(model, ticket);
    checkTicketStock(ticket);
    checkTicketMoney(ticket, records);
  }
}

function selectRecords<Name extends EntityName>(records: Records, name: Name): RecordOf<Name>[] {
  return Object.entries(records).flatMap(([key, record]) =>
    key.startsWith(`${name}:`) ? [record as RecordOf<Name>] : [],
  );
}

function sumDeltas(movements: Movement[]): number {
  return movements.reduce((sum, { delta }) => sum + delta, 0);
}

function checkConfirmedWrites(model: Model, records: Records): void {
  for (const recordKey of model.createdKeys) {
    assert.equal(
      recordKey in records,
      model.isExpectedToExist(recordKey),
      `existence of ${recordKey}`,
    );
  }
  for (const [fieldKey, candidates] of model.candidateValues) {
    const [entity, key, field = ''] = fieldKey.split(':');
    const record = records[`${entity}:${key}`] as Record<string, unknown> | undefined;
    assert.ok(
      !record || candidates.has(record[field]),
      `${fieldKey} is ${record?.[field]}, expected one of ${[...candidates]}`,
    );
  }
  for (const [recordKey, record] of Object.entries(records)) {
    const isOrphan =
      'customerId' in record && model.deletedKeys.has(`customer:${record.customerId}`);
    assert.ok(!isOrphan || recordKey.startsWith('ticket:'), `${recordKey} outlives its customer`);
  }
}

export function calculateOnHand(records: Records, sku: string): number {
  const aggregates = [...selectRecords(records, 'shipment'), ...selectRecords(records, 'ticket')];
  const movements = [
    ...selectRecords(records, 'movement'),
    ...aggregates.flatMap((aggregate) => aggregate.movements),
  ];
  return sumDeltas(movements.filter((movement) => movement.sku === sku));
}

function checkStock(model: Model, records: Records): void {
  const shipments = selectRecords(records, 'shipment');
  for (const sku of SKUS) {
    assert.ok(calculateOnHand(records, sku) >= 0, `on hand of ${sku} is not negative`);
  }
  for (const [id, requestedDelta] of model.adjustmentDeltas) {
    const delta = (records[`movement:${id}`] as Movement | undefined)?.delta ?? NaN;
    const isAllowed =
      requestedDelta > 0 ? delta === requestedDelta : delta >= requestedDelta && delta <= 0;
    assert.ok(isAllowed, `adjustment ${id} has delta ${delta} for a request of ${requestedDelta}`);
  }
  for (const { number, lines, movements: shipmentMovements } of shipments) {
    const isApplied = model.appliedShipmentNumbers.has(number);
    const receivedQuantity = lines.reduce((sum, line) => sum + (line.receivedQuantity ?? 0), 0);
    assert.equal(receivedQuantity > 0, isApplied, `shipment ${number} is applied`);
    assert.equal(
      sumDeltas(shipmentMovements),
      receivedQuantity,
      `shipment ${number} adds its units once`,
    );
  }
}

function checkTicketStatus(model: Model, { id, status }: Ticket): void {
  const statusWithoutVoid = model.completedTicketIds.has(id) ? 'completed' : 'draft';
  assert.equal(
    status,
    model.voidedTicketIds.has(id) ? 'voided' : statusWithoutVoid,
    `status of ticket ${id}`,
  );
}

function checkTicketStock({ id, status, deliveryOrderStatus, lines, movements }: Ticket): void {
  const takesStock = status === 'completed' && deliveryOrderStatus === 'none';
  for (const line of lines) {
    const deductedQuantity = 0 - sumDeltas(movements.filter(({ lineId }) => lineId === line.id));
    assert.ok(
      deductedQuantity >= 0 && line.backorderedQuantity >= 0,
      `quantities of ticket ${id} are not negative`,
    );
    assert.equal(
      deductedQuantity + line.backorderedQuantity,
      takesStock ? line.quantity : 0,
      `units of ticket ${id}`,
    );
  }
}

function checkTicketMoney(ticket: Ticket, records: Records): void {
  const subtotalCents = ticket.lines.reduce(
    (sum, line) => sum + line.quantity * line.unitPriceCents,
    0,
  );
  const taxableCents = subtotalCents - ticket.discountCents;
  const taxCents = Math.floor((2 * taxableCents * ticket.taxRatePpm + 1e6) / 2e6);
  assert.equal(
    ticket.totalCents,
    taxableCents + taxCents + ticket.shippingCents,
    `total of ticket ${ticket.id}`,
  );

  const payments = selectRecords(records, 'payment').filter(
    ({ ticketId }) => ticketId === ticket.id,
  );
  const checkoutPayments = payments.filter(({ completionId }) => completionId !== null);
  const isPaidAtCheckout = ticket.status !== 'draft' && ticket.paymentMethod !== 'later';
  // A web order is prepaid, so its completion records a payment only when a line was added.
  const allowedCounts = ticket.source === 'webSite' ? [0, 1] : [isPaidAtCheckout ? 1 : 0];
  assert.ok(
    allowedCounts.includes(checkoutPayments.length),
    `ticket ${ticket.id} has ${checkoutPayments.length} checkout payments`,
  );
  if (ticket.source === 'app' && checkoutPayments[0]) {
    assert.equal(
      checkoutPayments[0].amountCents,
      ticket.totalCents,
      `payment of ticket ${ticket.id}`,
    );
  }
}
