import { v5 as createUuidV5 } from 'uuid';

// Stored IDs depend on this value, and the server uses the same one.
const ID_NAMESPACE = '6f1c2b0e-5a7d-4c39-9e84-d3b7a1f05c62';

/** Returns the same UUID for the same `parts` on every device and on the server. */
export function deriveId(...parts: (string | number)[]): string {
  return createUuidV5(parts.join(':'), ID_NAMESPACE);
}
