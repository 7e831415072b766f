import type { ImportedCount } from '../../api/spreadsheets';
import { formatProductName } from '../../domain/productText';
import type { Product } from '../../domain/records';
import { normalizeSearchText } from '../../domain/searchText';

type ProductReference = Pick<ImportedCount, 'sku' | 'name' | 'shade'>;

/** Returns a function that lists the products that a row can mean. An item number has priority. */
export function createProductMatcher(
  products: readonly Product[],
): (reference: ProductReference) => Product[] {
  const bySku = groupProducts(products, ({ sku }) => sku);
  const byNormalizedSku = groupProducts(products, ({ sku }) => normalizeSku(sku));
  const byNameAndShade = groupProducts(products, (product) =>
    normalizeSearchText(formatProductName(product)),
  );
  const byName = groupProducts(products, ({ name }) => normalizeSearchText(name));
  return ({ sku, name, shade }) => {
    if (sku) return bySku.get(sku) ?? byNormalizedSku.get(normalizeSku(sku)) ?? [];
    const nameKey = normalizeSearchText(formatProductName({ name: name ?? '', shade }));
    return byNameAndShade.get(nameKey) ?? byName.get(nameKey) ?? [];
  };
}

/** A spreadsheet drops the leading zeros of an item number that it stores as a number. */
function normalizeSku(sku: string): string {
  return sku.toLowerCase().replace(/^#?0*/, '');
}

function groupProducts(
  products: readonly Product[],
  getKey: (product: Product) => string,
): Map<string, Product[]> {
  const groups = new Map<string, Product[]>();
  for (const product of products) {
    const key = getKey(product);
    groups.set(key, [...(groups.get(key) ?? []), product]);
  }
  return groups;
}
