import { useEffect, useState } from 'react';

import { useAccount } from '../../../hooks/appContext';
import { checkMessageDraft, type DraftCheck } from '../../../sync/messageRequests';
import { describeRequestError } from '../../../sync/onlineRequest';

type CheckState = DraftCheck | { type: 'loading' } | { type: 'error'; message: string };

/** Asks the server about the draft when the screen opens, and again on `repeatCheck`. */
export function useDraftCheck(): [state: CheckState, repeatCheck: () => void] {
  const account = useAccount();
  const [state, setState] = useState<CheckState>({ type: 'loading' });
  const isLoading = state.type === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    checkMessageDraft(account).then(setState, (error: unknown) =>
      setState({ type: 'error', message: describeRequestError(error) }),
    );
  }, [account, isLoading]);

  return [state, () => setState({ type: 'loading' })];
}
