import { useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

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
  resetLookup(): void;
}

export function useShipmentLookup(): ShipmentLookup {
  const account = useAccount();
  const { haptics } = useServices();
  const showSnackbar = useSnackbar();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  // The camera reports barcodes faster than React renders.
  const isLockedRef = useRef(false);

  function resetLookup(): void {
    isLockedRef.current = false;
    setState({ status: 'idle' });
  }

  async function runLookup(number: string): Promise<void> {
    setState({ status: 'loading', number });
    try {
      const result = await lookUpShipment(account, number);
      Keyboard.dismiss();
      setState({ ...result, number });
      if (result.status === 'found') return;
      isLockedRef.current = false;
      haptics.playEffect('error');
      AccessibilityInfo.announceForAccessibility(FAILURE_TEXTS[result.status].title);
    } catch (error) {
      resetLookup();
      showSnackbar(describeWriteError(error));
    }
  }

  function startLookup(number: string): boolean {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    void runLookup(number);
    return true;
  }

  return { state, startLookup, resetLookup };
}
