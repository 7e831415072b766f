import { useEffect, useState } from 'react';

import { toLocalDate } from '../domain/dates';
import { useServices } from './appContext';
import { useForeground } from './useForeground';

const MINUTE_MS = 60_000;

/** Returns the local date, and renders again at midnight or when the time zone changes it. */
export function useToday(): string {
  const { getCurrentTime } = useServices();
  const [today, setToday] = useState(() => toLocalDate(getCurrentTime()));
  useForeground(() => setToday(toLocalDate(getCurrentTime())));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function updateEachMinute(): void {
      const now = getCurrentTime();
      setToday(toLocalDate(now));
      timer = setTimeout(updateEachMinute, MINUTE_MS - (now.getTime() % MINUTE_MS));
    }
    updateEachMinute();
    return () => clearTimeout(timer);
  }, [getCurrentTime]);
  return today;
}
