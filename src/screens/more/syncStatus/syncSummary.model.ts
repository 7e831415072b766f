import { format } from 'date-fns/format';

import { formatRelativeDate, toLocalDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';
import type { SyncStatus } from '../../../sync/syncScheduler';

export type SyncState = 'problem' | 'offline' | 'failed' | 'sending' | 'synced';

export interface SyncSummary {
  state: SyncState;
  title: string;
  message: string;
}

/** Tells her whether her work is safe. */
export function summarizeSync({
  outcome,
  unsentCount,
  problemCount,
}: Pick<SyncStatus, 'outcome' | 'unsentCount' | 'problemCount'>): SyncSummary {
  const savedNotice =
    unsentCount === 0
      ? 'Nothing is waiting to be sent.'
      : `${formatCount(unsentCount, 'change is', 'changes are')} saved on this phone.`;
  if (problemCount > 0) {
    const title = `${formatCount(problemCount, 'change needs', 'changes need')} a look`;
    return { state: 'problem', title, message: 'Your other work syncs as usual.' };
  }
  if (outcome === 'offline') {
    const message = `${savedNotice} Dewbook syncs as soon as you have a connection.`;
    return { state: 'offline', title: 'You are offline', message };
  }
  if (outcome === 'failed') {
    const message = `${savedNotice} Dewbook keeps trying by itself.`;
    return { state: 'failed', title: 'The last sync did not finish', message };
  }
  if (unsentCount > 0)
    return { state: 'sending', title: 'Sending your work', message: savedNotice };
  const message = 'Everything on this phone is also saved with your company.';
  return { state: 'synced', title: 'Your work is safe', message };
}

/** Returns "today, 2:05 PM". */
export function formatSyncTime(timestamp: string | null, today: string): string {
  if (timestamp === null) return 'not yet';
  const time = new Date(timestamp);
  return `${formatRelativeDate(toLocalDate(time), today)}, ${format(time, 'h:mm a')}`;
}
