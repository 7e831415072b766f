/** The order in which a restored server must receive records to reach the same results again. */
import type { Movement, Ticket } from '../domain/records';
import type { NewChange } from './changeQueue';

interface StockChange {
  change: NewChange;
  /** Its arrival determines the position of `change`. */
  movement: Movement;
}

/**
 * Customers go first, because a lost delivery order takes its customer's address. Changes with
 * movements follow in their original order, because the server reduces a deduction that exceeds its
 * stock. The other changes keep their order.
 */
export function orderUploads(changes: readonly NewChange[]): NewChange[] {
  const customerChanges: NewChange[] = [];
  const stockChanges: StockChange[] = [];
  const otherChanges: NewChange[] = [];
  for (const change of changes) {
    if (change.entity === 'customer') customerChanges.push(change);
    else if (listMovements(change).length > 0) stockChanges.push(...splitStockChange(change));
    else otherChanges.push(change);
  }
  stockChanges.sort((first, second) => compareArrivals(first.movement, second.movement));
  return [...customerChanges, ...stockChanges.map(({ change }) => change), ...otherChanges];
}

/** A rejected order that was filled from stock returned units, and took them at a later time. */
function splitStockChange(change: NewChange): StockChange[] {
  const movements = listMovements(change);
  const fillIndex = movements.findLastIndex(({ reason }) => reason === 'deliveryOrder') + 1;
  const ticket = change.record as Ticket;
  const isFilled =
    fillIndex > 0 && fillIndex < movements.length && ticket.deliveryOrderStatus === 'none';
  if (!isFilled) return [{ change, movement: pickMovement(movements) }];

  const rejectedTicket: Ticket = {
    ...ticket,
    status: 'completed',
    deliveryOrderStatus: 'rejected',
    movements: movements.slice(0, fillIndex),
  };
  return [
    {
      change: { ...change, record: rejectedTicket },
      movement: pickMovement(rejectedTicket.movements),
    },
    { change, movement: pickMovement(movements.slice(fillIndex)) },
  ];
}

/** Returns the first increase, which others may depend on, or else the last movement. */
function pickMovement(movements: Movement[]): Movement {
  return movements.reduce((picked, movement) => (picked.delta > 0 ? picked : movement));
}

/** The server sets `updatedAt` on arrival, to one value for a whole push. */
function compareArrivals(first: Movement, second: Movement): number {
  return (
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt) ||
    Date.parse(first.occurredAt) - Date.parse(second.occurredAt)
  );
}

function listMovements({ entity, record }: NewChange): Movement[] {
  if (entity === 'movement') return [record as Movement];
  return (record as { movements?: Movement[] }).movements ?? [];
}
