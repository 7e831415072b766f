import type { Product } from './records';

/** Returns "Satin Lipstick, Rosewood", or the name alone without a shade. */
export function formatProductName({ name, shade }: Pick<Product, 'name' | 'shade'>): string {
  return shade ? `${name}, ${shade}` : name;
}

/** Returns the shade, or the size of a product that has none. */
export function getVariantLabel(product: Pick<Product, 'shade' | 'sizeLabel'>): string | null {
  return product.shade ?? product.sizeLabel;
}
