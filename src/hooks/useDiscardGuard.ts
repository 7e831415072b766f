import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmation } from '../components/ConfirmationProvider';

/** Asks before a form with unsaved edits closes. Call the result after saving, before leaving. */
export function useDiscardGuard(hasUnsavedEdits: boolean): () => void {
  const navigation = useNavigation();
  const confirmAction = useConfirmation();
  const isReleasedRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, async ({ data }) => {
    const canLeave =
      isReleasedRef.current ||
      (await confirmAction({
        title: 'Discard your changes?',
        message: 'What you typed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return () => {
    isReleasedRef.current = true;
  };
}
