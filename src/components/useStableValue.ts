import isEqual from 'fast-deep-equal';
import { useState } from 'react';

/** Returns the previous object for as long as `value` is deeply equal to it. */
export function useStableValue<Value>(value: Value): Value {
  const [previousValue, setPreviousValue] = useState(value);
  if (isEqual(previousValue, value)) return previousValue;
  setPreviousValue(value);
  return value;
}
