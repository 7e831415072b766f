import { useEffect } from 'react';

import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { deleteEmptyDrafts } from '../../../storage/draftRepository';

/** Deletes, at launch, a draft that was empty in the editor when the app was killed. */
export function useEmptyDraftCleanup(): void {
  const writeLocally = useLocalWrite();
  useEffect(() => void writeLocally(deleteEmptyDrafts), [writeLocally]);
}
