import type { SyncStatus } from '../sync/syncScheduler';

export type SyncState = 'problem' | 'offline' | 'failed' | 'sending' | 'synced';

export type SyncStateInput = Pick<SyncStatus, 'outcome' | 'unsentCount' | 'problemCount'>;

/** Returns the one state to display. A problem has the highest priority. */
export function getSyncState({ outcome, problemCount, unsentCount }: SyncStateInput): SyncState {
  if (problemCount > 0) return 'problem';
  return outcome === 'synced' && unsentCount > 0 ? 'sending' : outcome;
}
