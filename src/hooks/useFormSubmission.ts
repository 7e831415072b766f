import { StackActions, useNavigation } from '@react-navigation/native';

import { useSnackbar } from '../components/SnackbarProvider';
import type { Transaction } from '../storage/database';
import { useDiscardGuard } from './useDiscardGuard';
import { useLocalWrite } from './useLocalWrite';

type Operation = (transaction: Transaction) => Promise<unknown>;

interface Submission {
  operation: Operation;
  /** The snackbar's text after `operation` has committed. */
  message: string;
  /** Adds Undo to the snackbar. */
  undoOperation?: Operation;
  /** 2 also closes the screen below the form. */
  closedScreenCount?: number;
}

/**
 * Guards a form's unsaved edits, and returns a function that writes and then closes the form.
 * That function resolves to whether the write committed; after a failure the form stays open.
 */
export function useFormSubmission(
  hasUnsavedEdits: boolean,
): (submission: Submission) => Promise<boolean> {
  const navigation = useNavigation();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const releaseDiscardGuard = useDiscardGuard(hasUnsavedEdits);

  return async ({ operation, message, undoOperation, closedScreenCount = 1 }) => {
    // A form that is closing can still receive a tap.
    if (!navigation.isFocused() || !(await writeLocally(operation)).isSaved) return false;
    releaseDiscardGuard();
    navigation.dispatch(StackActions.pop(closedScreenCount));
    showSnackbar(
      message,
      undoOperation && { label: 'Undo', onPress: () => writeLocally(undoOperation) },
    );
    return true;
  };
}
