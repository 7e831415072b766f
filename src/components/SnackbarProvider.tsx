import { type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '../hooks/appContext';
import { SnackbarHost } from './SnackbarHost';
import { createSnackbarStore, SnackbarContext, type SnackbarState } from './snackbarStore';

const DURATION_MS = 5_000;

export function useSnackbar(): SnackbarState['showSnackbar'] {
  return useRequiredContext(SnackbarContext).getState().showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createSnackbarStore);
  const message = useStore(store, (state) => state.message);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => store.setState({ message: null }), DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, message]);

  return (
    <SnackbarContext value={store}>
      {children}
      <SnackbarHost layer="root" />
    </SnackbarContext>
  );
}
