import { and, count, eq, or, sql } from 'drizzle-orm';

import type { Reader } from './database';
import { isSellable } from './productRepository';
import { getRecord } from './recordStore';
import { products } from './schema/inventory';
import { matchSearchText } from './sqlHelpers';
import { findInventoryEntries, type InventoryEntry } from './stockLevelRepository';

/** The products that share a category and a name: the shades or sizes of one product. */
export type ProductFamily = [InventoryEntry, ...InventoryEntry[]];

export interface CatalogQuery {
  searchText: string;
  category: string | null;
  /** The maximum number of families. */
  limit: number;
}

export interface CatalogCategory {
  name: string;
  productCount: number;
}

export function listCategories({ db }: Reader): Promise<CatalogCategory[]> {
  return db
    .select({ name: products.category, productCount: count() })
    .from(products)
    .where(isSellable)
    .groupBy(products.category)
    .orderBy(products.category);
}

/** A family holds only the variants that match `searchText`. */
export async function listProductFamilies(
  reader: Reader,
  { searchText, category, limit }: CatalogQuery,
): Promise<ProductFamily[]> {
  const isMatch = and(
    category === null ? undefined : eq(products.category, category),
    matchSearchText(products.searchKey, searchText),
    isSellable,
  );
  const familyKeys = reader.db
    .selectDistinct({ category: products.category, name: products.name })
    .from(products)
    .where(isMatch)
    .orderBy(products.category, products.name)
    .limit(limit);
  const entries = await findInventoryEntries(
    reader,
    and(sql`(${products.category}, ${products.name}) in ${familyKeys}`, isMatch),
  );

  const families: ProductFamily[] = [];
  for (const entry of entries) {
    const family = families.at(-1);
    if (family?.[0].name === entry.name && family[0].category === entry.category)
      family.push(entry);
    else families.push([entry]);
  }
  return families;
}

/** Returns `sku` and the sellable variants of its family, or null for an unknown `sku`. */
export async function getProductFamily(reader: Reader, sku: string): Promise<ProductFamily | null> {
  const product = await getRecord(reader, 'product', sku);
  if (!product) return null;
  const [firstEntry, ...otherEntries] = await findInventoryEntries(
    reader,
    and(
      eq(products.category, product.category),
      eq(products.name, product.name),
      or(eq(products.sku, sku), isSellable),
    ),
  );
  return firstEntry ? [firstEntry, ...otherEntries] : null;
}
