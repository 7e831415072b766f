import { useCallback } from 'react';

import { useSnackbar } from '../../../components/SnackbarProvider';
import { formatProductName } from '../../../domain/productText';
import type { Ticket } from '../../../domain/records';
import { restoreLine } from '../../../domain/ticketDraft';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { type DraftTarget, editDraft } from '../../../storage/draftRepository';

/** Applies an edit to the stored draft, and resolves to whether it was saved. */
export type EditDraft = (applyEdit: (draft: Ticket) => Ticket) => Promise<boolean>;

/** Any edit that removes a line offers Undo. */
export function useDraftEditor(target: DraftTarget): EditDraft {
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  return useCallback(
    async (applyEdit) => {
      const saveEdit = (edit: typeof applyEdit) =>
        writeLocally((transaction) => editDraft(transaction, { target, applyEdit: edit }));
      const result = await saveEdit(applyEdit);
      if (!result.isSaved) return false;

      const { previousDraft, editedDraft } = result.value;
      const remainingIds = new Set(editedDraft.lines.map(({ id }) => id));
      const index = previousDraft.lines.findIndex(({ id }) => !remainingIds.has(id));
      const removedLine = previousDraft.lines[index];
      if (removedLine) {
        showSnackbar(`Removed ${formatProductName(removedLine)}`, {
          label: 'Undo',
          onPress: () => saveEdit((draft) => restoreLine(draft, removedLine, index)),
        });
      }
      return true;
    },
    [showSnackbar, target, writeLocally],
  );
}
