import { useRef } from 'react';

import { parseTrackingNumber } from '../../domain/trackingNumber';
import { useServices } from '../../hooks/appContext';
import type { ShipmentLookup } from './useShipmentLookup';

/** A barcode must be out of view for this long before it is looked up again. */
const RESCAN_DELAY_MS = 2_500;

/** Returns the camera's callback. It starts one lookup each time a barcode comes into view. */
export function useBarcodeHandler({
  startLookup,
  getStatus,
}: ShipmentLookup): (barcode: string) => void {
  const { getCurrentTime, haptics } = useServices();
  const lastSeenTimesRef = useRef(new Map<string, number>());
  return (barcode) => {
    const number = parseTrackingNumber(barcode);
    if (number === null) return;
    const now = getCurrentTime().getTime();
    const isStillInView = now - (lastSeenTimesRef.current.get(number) ?? 0) < RESCAN_DELAY_MS;
    if (!isStillInView) {
      // The label's other barcodes must not replace the notice that it was already added.
      if (getStatus() === 'alreadyApplied' || !startLookup(number)) return;
      haptics.playEffect('impact');
    }
    lastSeenTimesRef.current.set(number, now);
  };
}
