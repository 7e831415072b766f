import { QueryClient } from '@tanstack/react-query';

import type { Database, TrackedResult } from '../storage/database';

/** Results stay valid until a commit invalidates them, and never depend on the network. */
export function createLocalQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** After each commit, invalidates the queries that read a written table. Returns the unsubscribe. */
export function invalidateOnCommit(queryClient: QueryClient, database: Database): () => void {
  return database.subscribe((writtenTables) => {
    void queryClient.invalidateQueries({
      predicate: ({ state }) => {
        const readTables = (state.data as TrackedResult<unknown> | undefined)?.tableNames;
        return !readTables || [...writtenTables].some((tableName) => readTables.has(tableName));
      },
    });
  });
}
