import { useCallback } from 'react';

import type { Ticket } from '../../../domain/records';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { type DraftTarget, editDraft } from '../../../storage/draftRepository';

/** Applies an edit to the stored draft, and resolves to whether it was saved. */
export type EditDraft = (applyEdit: (draft: Ticket) => Ticket) => Promise<boolean>;

export function useDraftEditor(target: DraftTarget): EditDraft {
  const writeLocally = useLocalWrite();
  return useCallback(
    async (applyEdit) =>
      (await writeLocally((transaction) => editDraft(transaction, { target, applyEdit }))).isSaved,
    [target, writeLocally],
  );
}
