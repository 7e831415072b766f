import type { Address } from './records';

/** Returns the street line and the city line, without the empty ones. */
export function formatAddressLines(address: Address | null): string[] {
  if (!address) return [];
  const regionLine = [address.region, address.postalCode].filter(Boolean).join(' ');
  const cityLine = [address.city, regionLine].filter(Boolean).join(', ');
  return [address.street ?? '', cityLine].filter(Boolean);
}

export function isAddressComplete(address: Address | null): boolean {
  return Boolean(address?.street && address.city && address.region && address.postalCode);
}
