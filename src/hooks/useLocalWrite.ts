import { useCallback } from 'react';

import { useSnackbar } from '../components/SnackbarProvider';
import { RuleError } from '../domain/ruleError';
import type { Transaction } from '../storage/database';
import { useAccount } from './appContext';

export type WriteResult<Value> = { isSaved: true; value: Value } | { isSaved: false };
export type LocalWrite = <Value>(
  operation: (transaction: Transaction) => Promise<Value>,
) => Promise<WriteResult<Value>>;

export function describeWriteError(error: unknown): string {
  if (error instanceof RuleError) return error.message;
  // Drizzle wraps the driver's error in `cause`.
  const isDiskFull =
    error instanceof Error && /disk is full/i.test(`${error.message} ${String(error.cause)}`);
  return isDiskFull
    ? 'Your phone is out of storage, so this was not saved. Free up space and try again.'
    : 'This could not be saved. Nothing was changed. Please try again.';
}

/** Returns a function that runs one transaction and shows a message when it fails. */
export function useLocalWrite(): LocalWrite {
  const { database } = useAccount();
  const showSnackbar = useSnackbar();
  return useCallback(
    async (operation) => {
      try {
        return { isSaved: true, value: await database.write(operation) };
      } catch (error) {
        showSnackbar(describeWriteError(error));
        return { isSaved: false };
      }
    },
    [database, showSnackbar],
  );
}
