import { useNavigation } from '@react-navigation/native';

import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import {
  discardProblem,
  isRejectedSale,
  reopenRejectedSale,
  retryRejectedChanges,
  type SyncProblem,
} from '../../../storage/syncProblemRepository';

export interface ProblemAction {
  label: string;
  onPress(): void;
}

/** Returns the action that resolves `problem`, and the action that discards the change. */
export function useProblemActions(problem: SyncProblem): [ProblemAction, ProblemAction] {
  const navigation = useNavigation();
  const writeLocally = useLocalWrite();
  const confirmAction = useConfirmation();
  const { entity, entityId, payload } = problem;
  const customerId = String(payload?.customerId);

  const removeProblem = () => writeLocally((transaction) => discardProblem(transaction, problem));
  const openDraft = () => navigation.navigate('TicketEditor', { ticketId: entityId, customerId });

  async function reopenSale(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Reopen this ticket?',
      message: 'It becomes a draft, so that you can correct it and complete it again.',
      confirmLabel: 'Reopen',
    });
    if (!isConfirmed) return;
    const { isSaved } = await writeLocally((transaction) =>
      reopenRejectedSale(transaction, entityId),
    );
    if (isSaved) openDraft();
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: problem.serverRecord
        ? 'It goes back to the version your company has. This cannot be undone.'
        : 'Your company has no copy, so it is removed from this phone. This cannot be undone.',
      confirmLabel: 'Discard change',
      isDestructive: true,
    });
    if (isConfirmed) await removeProblem();
  }

  /** Returns null when no screen edits the record. */
  function getEditorAction(): (() => void) | null {
    if (!payload) return null;
    switch (entity) {
      case 'profile':
        return () => navigation.navigate('ProfileForm');
      case 'customer':
        return () => navigation.navigate('CustomerForm', { customerId: entityId });
      case 'note':
        return () => navigation.navigate('NoteForm', { customerId, noteId: entityId });
      case 'reminder':
        return () => navigation.navigate('ReminderForm', { reminderId: entityId });
      case 'inventoryItem':
        return () => navigation.navigate('InventoryItem', { sku: entityId });
      case 'ticket':
        if (isRejectedSale(problem)) return reopenSale;
        return payload.status === 'draft' ? openDraft : null;
      default:
        return null;
    }
  }

  if (problem.status === 'conflict') {
    return [
      {
        label: 'View ticket',
        onPress: () => navigation.navigate('TicketDetail', { ticketId: entityId }),
      },
      { label: 'Dismiss', onPress: removeProblem },
    ];
  }
  const openEditor = getEditorAction();
  const retryChange = () =>
    writeLocally((transaction) => retryRejectedChanges(transaction, problem));
  return [
    openEditor
      ? { label: 'Fix', onPress: openEditor }
      : { label: 'Try again', onPress: retryChange },
    { label: 'Discard', onPress: confirmDiscard },
  ];
}
