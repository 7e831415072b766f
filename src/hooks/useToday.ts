import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

import { toLocalDate } from '../domain/dates';
import { useServices } from './appContext';
import { useForeground } from './useForeground';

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
      timer = setTimeout(
        updateEachMinute,
        millisecondsInMinute - (now.getTime() % millisecondsInMinute),
      );
    }
    updateEachMinute();
    return () => clearTimeout(timer);
  }, [getCurrentTime]);
  return today;
}
