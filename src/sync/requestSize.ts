import { REQUEST_TIMEOUT_MS } from '../api/apiClient';
import { ApiError, NetworkError } from '../api/errors';

/** A request this fast stays well within the timeout at twice the size. */
const FAST_REQUEST_MS = REQUEST_TIMEOUT_MS / 4;

/** The number of records in a request, adapted to what the connection can carry. */
export class RequestSize {
  private recordCount: number;

  constructor(private readonly maxRecordCount: number) {
    this.recordCount = maxRecordCount;
  }

  getRecordCount(): number {
    return this.recordCount;
  }

  recordSuccess(durationMs: number): void {
    if (durationMs > FAST_REQUEST_MS) return;
    this.recordCount = Math.min(this.maxRecordCount, this.recordCount * 2);
  }

  /** `failedRecordCount` is the size of the failed request, which can be below the limit. */
  recordFailure(error: unknown, failedRecordCount = this.recordCount): void {
    if (isTooLarge(error)) this.recordCount = Math.ceil(failedRecordCount / 2);
  }
}

function isTooLarge(error: unknown): boolean {
  return (
    (error instanceof NetworkError && error.isTimeout) ||
    (error instanceof ApiError && error.status === 413)
  );
}
