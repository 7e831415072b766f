/** Requests that need a connection and are never queued. A failure is a `RuleError`. */
import { ApiError, NetworkError, SessionExpiredError } from '../api/errors';
import { RuleError } from '../domain/ruleError';
import type { SyncScheduler } from './syncScheduler';

// This must not claim that nothing was sent: an earlier request may have lost only its reply.
const OFFLINE_MESSAGE = 'This needs a connection. Try again when you have signal.';
const NO_REPLY_MESSAGE = "The connection dropped. Try again; it won't be sent twice.";
const SERVER_FAILURE_MESSAGE =
  "The server had a problem. Try again in a moment; it won't be sent twice.";

type MessagesByCode = Record<string, string>;

/** Gives the server the local changes that a request depends on. */
export async function requireSync(sync: SyncScheduler): Promise<void> {
  const outcome = await sync.syncNow();
  if (outcome !== 'synced')
    throw new RuleError(outcome === 'offline' ? OFFLINE_MESSAGE : SERVER_FAILURE_MESSAGE);
}

/** `messagesByCode` holds the user-facing message for each API error code that the request can return. */
export async function runOnlineRequest<Data>(
  sync: SyncScheduler,
  messagesByCode: MessagesByCode,
  sendRequest: () => Promise<Data>,
): Promise<Data> {
  try {
    return await sendRequest();
  } catch (error) {
    // The request may have taken effect, and the next pull shows whether it did.
    void sync.syncNow();
    throw convertRequestError(error, messagesByCode);
  }
}

export function describeRequestError(error: unknown): string {
  return error instanceof RuleError ? error.message : 'This could not be sent. Please try again.';
}

function convertRequestError(cause: unknown, messagesByCode: MessagesByCode): unknown {
  if (cause instanceof NetworkError) return new RuleError(NO_REPLY_MESSAGE, { cause });
  if (cause instanceof SessionExpiredError)
    return new RuleError('Sign in again to send this.', { cause });
  if (cause instanceof ApiError)
    return new RuleError(messagesByCode[cause.code] ?? SERVER_FAILURE_MESSAGE, { cause });
  return cause;
}
