import { useRef, useState } from 'react';

/** Wraps `action` so that a second tap is ignored while the first is still running. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
): [runExclusively: (...args: Arguments) => Promise<void>, isRunning: boolean] {
  // State changes only at the next render, which can come after a second tap.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runExclusively(...args: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }
  return [runExclusively, isRunning];
}
