import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { useGoBack } from '../hooks/useGoBack';
import type { LocalQuery } from '../hooks/useLocalQuery';
import { Button } from './Button';
import { StackHeader } from './Headers';
import { MessageView, ReadErrorView } from './MessageView';
import { Screen } from './Screen';
import { SkeletonRows } from './SkeletonRows';

interface QueryScreenProps<Value> {
  /** The header's title until `children` renders its own screen. */
  title: string;
  /** A null result means that the record is deleted. */
  query: LocalQuery<Value | null>;
  children(value: Value): ReactNode;
}

/** Renders the loading, error and deleted states of a stack screen that shows one result. */
export function QueryScreen<Value>({ title, query, children }: QueryScreenProps<Value>) {
  const goBack = useGoBack();
  if (query.data !== undefined && query.data !== null) return children(query.data);
  return (
    <Screen header={<StackHeader title={title} />}>
      {query.isPending && <SkeletonRows />}
      {query.isError && <ReadErrorView onRetry={query.refetch} />}
      {query.isSuccess && (
        <MessageView
          icon={SearchX}
          title="This is no longer here"
          message="It was deleted, perhaps on another device."
        >
          <Button label="Go back" variant="tonal" onPress={goBack} />
        </MessageView>
      )}
    </Screen>
  );
}
