/** The stock movements of a ticket. The server repeats these steps against its own stock. */
import { deriveId } from './identifiers';
import type { Movement, Ticket, TicketLine } from './records';

/** Takes the backordered units of `lineIds` from what is on hand; the rest stays backordered. */
export function deductStock(
  ticket: Ticket,
  lineIds: readonly string[],
  onHandBySku: ReadonlyMap<string, number>,
  occurredAt: string,
): Ticket {
  const availableBySku = new Map(onHandBySku);
  const movements = [...ticket.movements];
  const lines = ticket.lines.map((line) => {
    const availableQuantity = availableBySku.get(line.sku) ?? 0;
    const quantity = Math.min(line.backorderedQuantity, availableQuantity);
    if (quantity === 0 || !lineIds.includes(line.id)) return line;
    availableBySku.set(line.sku, availableQuantity - quantity);
    movements.push(createMovement(ticket, line, -quantity, 'sale', occurredAt));
    return { ...line, backorderedQuantity: line.backorderedQuantity - quantity };
  });
  return { ...ticket, lines, movements };
}

/** Returns exactly what the ticket took, and clears its backorders. */
export function restoreStock(ticket: Ticket, occurredAt: string): Ticket {
  const reversals = ticket.lines.flatMap((line) => {
    const quantity = calculateDeductedQuantity(listLineMovements(ticket, line));
    return quantity > 0 ? [createMovement(ticket, line, quantity, 'ticketVoid', occurredAt)] : [];
  });
  const lines = ticket.lines.map((line) => ({ ...line, backorderedQuantity: 0 }));
  return { ...ticket, lines, movements: [...ticket.movements, ...reversals] };
}

/** Returns the units that the ticket has taken from stock and not returned. */
export function calculateDeductedQuantity(movements: readonly Movement[]): number {
  return movements.reduce((sum, { delta }) => sum - delta, 0);
}

function listLineMovements(ticket: Ticket, line: TicketLine): Movement[] {
  return ticket.movements.filter(({ lineId }) => lineId === line.id);
}

function createMovement(
  ticket: Ticket,
  line: TicketLine,
  delta: number,
  reason: Movement['reason'],
  occurredAt: string,
): Movement {
  return {
    id: deriveId('ticketMovement', ticket.id, line.id, listLineMovements(ticket, line).length),
    sku: line.sku,
    delta,
    reason,
    adjustmentReason: null,
    countedQuantity: null,
    referenceId: ticket.id,
    lineId: line.id,
    occurredAt,
    updatedAt: occurredAt,
  };
}
