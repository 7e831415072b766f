import { useIsFocused } from '@react-navigation/native';
import { hashKey, keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Reader, TrackedResult } from '../storage/database';
import { useAccount } from './appContext';

const PAGE_SIZE = 60;

export type LocalQuery<Value> = UseQueryResult<Value>;
export type QueryFunction<Value, Parameters> = (
  reader: Reader,
  parameters: Parameters,
) => Promise<Value>;

export interface PagedQuery<Item> {
  query: LocalQuery<Item[]>;
  /** Changes when the parameters do, but not when another page loads. */
  parametersKey: string;
  loadNextPage(): void;
}

// Function names are minified in a release build, so the cache identifies functions by number.
const functionIds = new Map<unknown, number>();

function getFunctionId(queryFunction: unknown): number {
  const id = functionIds.get(queryFunction) ?? functionIds.size;
  functionIds.set(queryFunction, id);
  return id;
}

function selectValue<Value>({ value }: TrackedResult<Value>): Value {
  return value;
}

/**
 * Reads from SQLite, and again after each commit to a table that the function read. A screen
 * without focus waits until it regains focus. While new `parameters` load, the previous result
 * stays. `queryFunction` must be declared at module level, and `parameters` must be JSON.
 */
export function useLocalQuery<Value, Parameters = undefined>(
  queryFunction: QueryFunction<Value, Parameters>,
  ...[parameters]: undefined extends Parameters ? [] : [NoInfer<Parameters>]
): LocalQuery<Value> {
  const { database } = useAccount();
  return useQuery({
    queryKey: [getFunctionId(queryFunction), parameters],
    queryFn: () =>
      database.readTracked((reader) => queryFunction(reader, parameters as Parameters)),
    select: selectValue<Value>,
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
}

/** Like `useLocalQuery`, with a `limit` that grows as the list scrolls. */
export function usePagedQuery<Item, Parameters extends { limit: number }>(
  queryFunction: QueryFunction<Item[], Parameters>,
  parameters: NoInfer<Omit<Parameters, 'limit'>>,
): PagedQuery<Item> {
  const parametersKey = hashKey([parameters]);
  const [paging, setPaging] = useState({ parametersKey, limit: PAGE_SIZE });
  const limit = paging.parametersKey === parametersKey ? paging.limit : PAGE_SIZE;
  const query = useLocalQuery(queryFunction as QueryFunction<Item[], object>, {
    ...parameters,
    limit,
  });
  return {
    query,
    parametersKey,
    loadNextPage() {
      if (query.data?.length === limit) setPaging({ parametersKey, limit: limit * 2 });
    },
  };
}
