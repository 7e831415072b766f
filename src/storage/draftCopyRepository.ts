/** Fills a draft from an earlier ticket. Discontinued products that are out of stock are omitted. */
import type { TicketLine } from '../domain/records';
import { RuleError } from '../domain/ruleError';
import {
  createLine,
  isProductSellable,
  raiseLineQuantity,
  reviseAmounts,
} from '../domain/ticketDraft';
import type { Transaction } from './database';
import { type DraftTarget, editDraft } from './draftRepository';
import { getStockedProducts } from './productRepository';
import { getProfile } from './profileRepository';
import { listLastOrderLines } from './purchaseHistoryRepository';
import { requireTicket } from './saleRepository';

export interface CopyResult {
  omittedLineCount: number;
}

type SourceLine = Pick<TicketLine, 'sku' | 'quantity'> & { unitPriceCents?: number };

/** Adds the customer's last order at today's prices. A repeat has no effect. */
export async function repeatLastOrder(
  transaction: Transaction,
  target: DraftTarget,
): Promise<CopyResult> {
  const sourceLines = await listLastOrderLines(transaction, target.customerId);
  const lines = await createSellableLines(transaction, sourceLines);
  await editDraft(transaction, {
    target,
    applyEdit: (draft) => lines.reduce(raiseLineQuantity, draft),
  });
  return { omittedLineCount: sourceLines.length - lines.length };
}

/** Creates a draft with the prices, discount, tax rate and shipping of the ticket `ticketId`. */
export async function copyTicket(
  transaction: Transaction,
  ticketId: string,
): Promise<CopyResult & { target: DraftTarget }> {
  const source = await requireTicket(transaction, ticketId);
  const { discountCents, discountRatePpm, taxRatePpm, shippingCents } = source;
  const lines = await createSellableLines(transaction, source.lines);
  const target = { ticketId: transaction.createId(), customerId: source.customerId };
  await editDraft(transaction, {
    target,
    applyEdit: (draft) =>
      reviseAmounts(draft, { lines, discountCents, discountRatePpm, taxRatePpm, shippingCents }),
  });
  return { target, omittedLineCount: source.lines.length - lines.length };
}

/** A source line without `unitPriceCents` gets today's retail price. */
async function createSellableLines(
  transaction: Transaction,
  sourceLines: readonly SourceLine[],
): Promise<TicketLine[]> {
  const { wholesaleDiscountPpm } = await getProfile(transaction);
  const skus = sourceLines.map(({ sku }) => sku);
  const products = await getStockedProducts(transaction, skus);
  const productsBySku = new Map(products.map((product) => [product.sku, product]));
  const lines = sourceLines.flatMap(({ sku, quantity, unitPriceCents }) => {
    const product = productsBySku.get(sku);
    if (!product || !isProductSellable(product)) return [];
    const line = createLine(transaction.createId(), product, wholesaleDiscountPpm);
    return [{ ...line, quantity, unitPriceCents: unitPriceCents ?? line.unitPriceCents }];
  });
  if (lines.length === 0) {
    throw new RuleError('Everything on that ticket is discontinued and out of stock.');
  }
  return lines;
}
