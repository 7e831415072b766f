import { useEffect, useEffectEvent } from 'react';

import { watchAppState } from './appState';

/** Calls `onForeground` each time the app returns to the foreground. */
export function useForeground(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(
    () =>
      watchAppState((state) => {
        if (state === 'active') handleForeground();
      }),
    [],
  );
}
