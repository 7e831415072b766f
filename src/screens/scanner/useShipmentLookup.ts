import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useSnackbar } from '../../components/SnackbarProvider';
import { useAccount, useServices } from '../../hooks/appContext';
import { describeWriteError } from '../../hooks/useLocalWrite';
import { type LookupResult, lookUpShipment } from '../../sync/shipmentLookup';
import { FAILURE_TEXTS } from './scanner.model';

export type LookupState =
  { status: 'idle' } | ((LookupResult | { status: 'loading' }) & { number: string });

export interface ShipmentLookup {
  state: LookupState;
  /** Returns false, and does nothing, during a lookup and while its shipment is shown. */
  startLookup(number: string): boolean;
  /** The current status, which `state` reflects only after the next render. */
  getStatus(): LookupState['status'];
  resetLookup(): void;
}

export function useShipmentLookup(): ShipmentLookup {
  const account = useAccount();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  // The camera reports barcodes faster than React renders, so the state is outside React.
  const [store] = useState(() => createStore<LookupState>(() => ({ status: 'idle' })));
  const state = useStore(store);
  const getStatus = () => store.getState().status;
  const resetLookup = () => store.setState({ status: 'idle' }, true);

  async function runLookup(number: string): Promise<void> {
    store.setState({ status: 'loading', number }, true);
    try {
      const result = await lookUpShipment(account, number);
      Keyboard.dismiss();
      store.setState({ ...result, number }, true);
      if (result.status === 'found') return;
      haptics.playEffect('error');
      AccessibilityInfo.announceForAccessibility(FAILURE_TEXTS[result.status].title);
    } catch (error) {
      resetLookup();
      showSnackbar(describeWriteError(error));
    }
  }

  function startLookup(number: string): boolean {
    if (getStatus() === 'loading' || getStatus() === 'found') return false;
    void runLookup(number);
    return true;
  }

  return { state, startLookup, getStatus, resetLookup };
}
