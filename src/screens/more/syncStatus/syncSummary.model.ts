import { format } from 'date-fns/format';

import {
  getSyncState,
  type SyncState,
  type SyncStateInput,
} from '../../../components/syncState.model';
import { formatRelativeDate, toLocalDate } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';

export interface SyncSummary {
  state: SyncState;
  title: string;
  message: string;
}

/** Returns the heading and the explanation of the sync status screen. */
export function summarizeSync(status: SyncStateInput): SyncSummary {
  const state = getSyncState(status);
  const savedNotice =
    status.unsentCount === 0
      ? 'Nothing is waiting to be sent.'
      : `${formatCount(status.unsentCount, 'change is', 'changes are')} saved on this phone.`;
  switch (state) {
    case 'problem': {
      const title = `${formatCount(status.problemCount, 'change needs', 'changes need')} a look`;
      return { state, title, message: 'Your other work syncs as usual.' };
    }
    case 'offline': {
      const message = `${savedNotice} Dewbook syncs as soon as you have a connection.`;
      return { state, title: 'You are offline', message };
    }
    case 'failed': {
      const message = `${savedNotice} Dewbook keeps trying by itself.`;
      return { state, title: 'The last sync did not finish', message };
    }
    case 'sending':
      return { state, title: 'Sending your work', message: savedNotice };
    case 'synced': {
      const message = 'Everything on this phone is also saved with your company.';
      return { state, title: 'Your work is safe', message };
    }
  }
}

/** Returns "today, 2:05 PM". */
export function describeLastSync(timestamp: string | null, today: string): string {
  if (timestamp === null) return 'not yet';
  const time = new Date(timestamp);
  return `${formatRelativeDate(toLocalDate(time), today)}, ${format(time, 'h:mm a')}`;
}
