import type { AuthenticatedApi } from '../api/authenticatedApi';
import { hasErrorCode } from '../api/errors';
import type { components } from '../api/schema.generated';
import { MAX_PULL_PAGE_SIZE } from '../domain/limits.generated';
import {
  listUnsentChanges,
  type PendingChange,
  recordFailedAttempt,
  recordPushResults,
} from '../storage/changeQueue';
import type { Database, Transaction } from '../storage/database';
import { scheduleDeliveryFollowUps } from '../storage/deliveryFollowUpRepository';
import { INVOICE_TERMS } from '../storage/invoiceRepository';
import { setLocalValue } from '../storage/localValues';
import { enqueueAllRecords } from '../storage/reupload';
import { applyPulledRecords, applyRetainedRecords } from '../storage/serverRecords';
import { RequestSize } from './requestSize';
import { getCursor, getOutdatedCursor, LAST_SYNC_AT, setClockOffset, setCursor } from './syncState';

type PullResponse = components['schemas']['PullResponse'];

const PUSH_BATCH_SIZE = 200;
export const PULL_PAGE_SIZE = MAX_PULL_PAGE_SIZE / 2;

/** Performs one sync: pushes the queue, then pulls. `SyncScheduler` decides when. */
export class SyncEngine {
  private readonly batchSize = new RequestSize(PUSH_BATCH_SIZE);
  private readonly pageSize = new RequestSize(PULL_PAGE_SIZE);

  constructor(
    private readonly database: Database,
    private readonly api: AuthenticatedApi,
    private readonly getCurrentTime: () => Date,
  ) {}

  async runSync(onProgress: (fraction: number) => void): Promise<void> {
    try {
      await this.validateOutdatedCursor();
      await this.exchangeChanges(onProgress);
    } catch (error) {
      if (!hasErrorCode(error, 'cursor_expired')) throw error;
      // The server was restored from a backup, so it may lack anything that this device has.
      await this.database.write(async (transaction) => {
        await enqueueAllRecords(transaction);
        await setCursor(transaction, null);
      });
      await this.exchangeChanges(onProgress);
    }
  }

  /** The first sync after an upgrade sends no cursor, so it would not detect a restore. */
  private async validateOutdatedCursor(): Promise<void> {
    const since = await this.database.read(getOutdatedCursor);
    if (!since) return;
    await this.api.sendRequest((client, options) =>
      client.GET('/sync/pull', { ...options, params: { query: { since, limit: 1 } } }),
    );
  }

  private async exchangeChanges(onProgress: (fraction: number) => void): Promise<void> {
    for (let batch = await this.readBatch(); batch.length > 0; batch = await this.readBatch()) {
      await this.pushBatch(batch);
    }
    let page: PullResponse;
    do {
      page = await this.pullPage();
      onProgress(page.progress);
    } while (page.hasMore);
  }

  private readBatch(): Promise<PendingChange[]> {
    return this.database.read((reader) =>
      listUnsentChanges(reader, this.batchSize.getRecordCount()),
    );
  }

  private async pushBatch(batch: PendingChange[]): Promise<void> {
    const changeIds = batch.map(({ id }) => id);
    const changes = batch.map(({ id, entity, entityId, op, payload, changedFields }) => ({
      id,
      entity,
      entityId,
      op,
      payload,
      changedFields,
    }));
    // The cursor lets a restored server refuse changes that depend on records it has lost.
    const query = { since: await this.database.read(getCursor) };
    const sentAt = this.getCurrentTime();
    try {
      const { results } = await this.api.sendRequest((client, options) =>
        client.POST('/sync/push', { ...options, params: { query }, body: { changes } }),
      );
      this.batchSize.recordSuccess(this.getCurrentTime().getTime() - sentAt.getTime());
      await this.database.write((transaction) =>
        recordPushResults(transaction, changeIds, results),
      );
    } catch (error) {
      this.batchSize.recordFailure(error, batch.length);
      await this.database.write((transaction) => recordFailedAttempt(transaction, changeIds));
      throw error;
    }
  }

  private async pullPage(): Promise<PullResponse> {
    const since = await this.database.read(getCursor);
    const query = { since, limit: this.pageSize.getRecordCount() };
    const sentAt = this.getCurrentTime();
    try {
      const page = await this.api.sendRequest((client, options) =>
        client.GET('/sync/pull', { ...options, params: { query } }),
      );
      const receivedAt = this.getCurrentTime();
      this.pageSize.recordSuccess(receivedAt.getTime() - sentAt.getTime());
      await this.database.write((transaction) => applyPage(transaction, page, receivedAt));
      return page;
    } catch (error) {
      this.pageSize.recordFailure(error);
      throw error;
    }
  }
}

/** A page and its cursor commit together, so an interrupted pull resumes at the next page. */
export async function applyPage(
  transaction: Transaction,
  page: PullResponse,
  receivedAt: Date,
): Promise<void> {
  await applyPulledRecords(transaction, page.records, page.tombstones);
  if (page.invoiceTerms) await setLocalValue(transaction, INVOICE_TERMS, page.invoiceTerms.text);
  await setCursor(transaction, page.cursor);
  if (page.hasMore) return;
  await applyRetainedRecords(transaction);
  await scheduleDeliveryFollowUps(transaction);
  await setClockOffset(transaction, page.serverTime, receivedAt);
  await setLocalValue(transaction, LAST_SYNC_AT, receivedAt.toISOString());
}
