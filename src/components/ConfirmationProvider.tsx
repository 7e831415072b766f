import { createContext, type ReactNode, useCallback, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useRequiredContext } from '../hooks/appContext';
import { createStylesHook } from '../theme/themeContext';
import { Button } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type ConfirmAction = (confirmation: Confirmation) => Promise<boolean>;

const ConfirmationContext = createContext<ConfirmAction | null>(null);

/** Returns a function that shows a dialog and resolves to whether she confirmed. */
export function useConfirmation(): ConfirmAction {
  return useRequiredContext(ConfirmationContext);
}

export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [request, setRequest] = useState<
    (Confirmation & { resolve(isConfirmed: boolean): void }) | null
  >(null);
  const confirmAction = useCallback<ConfirmAction>((confirmation) => {
    Keyboard.dismiss();
    return new Promise((resolve) =>
      setRequest((replacedRequest) => {
        replacedRequest?.resolve(false);
        return { ...confirmation, resolve };
      }),
    );
  }, []);

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmationContext value={confirmAction}>
      {children}
      {request && (
        <Portal>
          <Dialog visible onDismiss={() => answerRequest(false)} style={styles.dialog}>
            <ScrollView bounces={false}>
              <Stack role="alertdialog" aria-label={request.title} gap="sm" style={styles.content}>
                <Text role="heading" variant="heading">
                  {request.title}
                </Text>
                <Text color="textMuted" style={styles.message}>
                  {request.message}
                </Text>
                <Button
                  label={request.confirmLabel}
                  variant={request.isDestructive ? 'danger' : 'primary'}
                  onPress={() => answerRequest(true)}
                />
                <Button
                  label={request.cancelLabel ?? 'Cancel'}
                  variant="text"
                  onPress={() => answerRequest(false)}
                />
              </Stack>
            </ScrollView>
          </Dialog>
        </Portal>
      )}
    </ConfirmationContext>
  );
}

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  dialog: {
    maxHeight: '90%',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    borderWidth: 1,
  },
  content: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  message: { marginBottom: spacing.sm },
}));
