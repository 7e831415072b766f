import isEqual from 'fast-deep-equal';

/** Returns the entries of `current` that differ from `previous`. */
export function pickChangedValues<Values extends object>(
  previous: object,
  current: Values,
): Partial<Values> {
  const previousValues = previous as Record<string, unknown>;
  return Object.fromEntries(
    Object.entries(current).filter(([name, value]) => !isEqual(previousValues[name], value)),
  ) as Partial<Values>;
}
