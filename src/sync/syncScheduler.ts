import { getTableName } from 'drizzle-orm';
import { createStore } from 'zustand/vanilla';

import { NetworkError } from '../api/errors';
import type { Network } from '../device/network';
import { calculateRetryDelayMs } from '../domain/retryDelay';
import { type ChangeCounts, countChanges } from '../storage/changeQueue';
import type { Database } from '../storage/database';
import { getLocalValue } from '../storage/localValues';
import { pendingChanges } from '../storage/schema/sync';
import type { SyncEngine } from './syncEngine';
import { LAST_SYNC_AT } from './syncState';

/** Collects a burst of edits into one push. */
const WRITE_DELAY_MS = 800;

/** `offline`: the API did not answer. `failed`: it answered with an error, or storage failed. */
export type SyncOutcome = 'synced' | 'offline' | 'failed';

export interface SyncStatus extends ChangeCounts {
  isSyncing: boolean;
  /** The result of the last attempt, or `offline` since the connection was lost. */
  outcome: SyncOutcome;
  /** From 0 to 1, during a pull. */
  progress: number;
  /** Null until the first sync is complete. */
  lastSyncAt: string | null;
}

/** Runs one sync at a time: after a write, on reconnect, on request, and again after a failure. */
export class SyncScheduler {
  readonly status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    outcome: 'synced',
    progress: 0,
    lastSyncAt: null,
    unsentCount: 0,
    problemCount: 0,
  }));

  private lastRun: Promise<unknown> = Promise.resolve();
  private waitingRun: Promise<SyncOutcome> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private unsubscribers: (() => void)[] = [];
  private isAutomatic = false;

  constructor(
    private readonly engine: SyncEngine,
    private readonly database: Database,
    private readonly network: Network,
  ) {}

  async loadStatus(): Promise<void> {
    const storedStatus = await this.database.read(async (reader) => ({
      ...(await countChanges(reader)),
      lastSyncAt: await getLocalValue(reader, LAST_SYNC_AT),
    }));
    this.status.setState(storedStatus);
  }

  startAutomaticSync(): void {
    this.isAutomatic = true;
    // The queue may have changed while nothing was subscribed to it.
    void this.loadStatus();
    this.unsubscribers = [
      this.database.subscribe((tableNames) => {
        if (tableNames.has(getTableName(pendingChanges))) void this.handleQueueChange();
      }),
      this.network.watchConnectivity((isConnected) => {
        if (!this.isAutomatic) return;
        if (isConnected) void this.syncNow();
        else this.status.setState({ outcome: 'offline' });
      }),
    ];
  }

  /** Resolves when the sync in progress, if any, has ended. */
  async stopAutomaticSync(): Promise<void> {
    this.isAutomatic = false;
    clearTimeout(this.timer);
    this.unsubscribers.splice(0).forEach((unsubscribe) => unsubscribe());
    await this.lastRun;
  }

  /** Resolves after a sync that started after this call, so it covers every earlier write. */
  syncNow(): Promise<SyncOutcome> {
    this.waitingRun ??= this.lastRun.then(() => {
      this.waitingRun = null;
      return this.runSync();
    });
    this.lastRun = this.waitingRun;
    return this.waitingRun;
  }

  private async runSync(): Promise<SyncOutcome> {
    clearTimeout(this.timer);
    this.status.setState({ isSyncing: true });
    let outcome: SyncOutcome = 'synced';
    try {
      await this.engine.runSync((progress) => this.status.setState({ progress }));
      await this.loadStatus();
    } catch (error) {
      outcome = error instanceof NetworkError ? 'offline' : 'failed';
    }
    this.failureCount = outcome === 'synced' ? 0 : this.failureCount + 1;
    this.status.setState({ isSyncing: false, outcome });
    if (outcome !== 'synced') this.scheduleSync(calculateRetryDelayMs(this.failureCount));
    else if (this.status.getState().unsentCount > 0) this.scheduleSync(WRITE_DELAY_MS);
    return outcome;
  }

  private async handleQueueChange(): Promise<void> {
    const previousFailureCount = this.failureCount;
    await this.loadStatus();
    // A failed push also writes to the queue, and that write must not shorten the backoff.
    if (this.failureCount > previousFailureCount) return;
    const { isSyncing, unsentCount } = this.status.getState();
    // A sync in progress schedules its own successor.
    if (!isSyncing && unsentCount > 0) this.scheduleSync(WRITE_DELAY_MS);
  }

  private scheduleSync(delayMs: number): void {
    clearTimeout(this.timer);
    if (this.isAutomatic) this.timer = setTimeout(() => void this.syncNow(), delayMs);
  }
}
