import { and, eq, getTableColumns, gt, or } from 'drizzle-orm';

import type { Product } from '../domain/records';
import type { Reader } from './database';
import { products } from './schema/inventory';
import { matchAnyValue, matchSearchText } from './sqlHelpers';
import { selectOnHand } from './stockRepository';

export interface StockedProduct extends Product {
  onHand: number;
}

export interface ProductQuery {
  searchText: string;
  isInStockOnly: boolean;
  limit: number;
}

const { searchKey: _searchKey, ...productFields } = getTableColumns(products);
const onHand = selectOnHand(products.sku);

export const stockedProductFields = { ...productFields, onHand };

/** A discontinued product stays sellable while she has stock of it. */
export const isSellable = or(eq(products.isActive, true), gt(onHand, 0));

export function listSellableProducts(
  { db }: Reader,
  { searchText, isInStockOnly, limit }: ProductQuery,
): Promise<StockedProduct[]> {
  return db
    .select(stockedProductFields)
    .from(products)
    .where(
      and(
        matchSearchText(products.searchKey, searchText),
        isInStockOnly ? gt(onHand, 0) : isSellable,
      ),
    )
    .orderBy(products.category, products.name, products.sku)
    .limit(limit);
}

export function getStockedProducts(
  { db }: Reader,
  skus: readonly string[],
): Promise<StockedProduct[]> {
  return db.select(stockedProductFields).from(products).where(matchAnyValue(products.sku, skus));
}
