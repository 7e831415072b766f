import { createContext, type ReactNode, useEffect, useId, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';

import { useRequiredContext } from '../hooks/appContext';
import { createStylesHook } from '../theme/themeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 5_000;
/** Clears the tab bar with a floating button, and the tallest footer. */
const BOTTOM_OFFSET = 148;

interface SnackbarAction {
  label: string;
  onPress(): void;
}

interface SnackbarState {
  message: { text: string; action?: SnackbarAction } | null;
  /** The last host shows the message, because a native modal covers the earlier ones. */
  hostIds: string[];
  showSnackbar(text: string, action?: SnackbarAction): void;
}

function createSnackbarStore() {
  return createStore<SnackbarState>((set) => ({
    message: null,
    hostIds: [],
    showSnackbar(text, action) {
      set({ message: { text, action } });
      AccessibilityInfo.announceForAccessibility(text);
    },
  }));
}

const SnackbarContext = createContext<ReturnType<typeof createSnackbarStore> | null>(null);

export function useSnackbar(): SnackbarState['showSnackbar'] {
  return useRequiredContext(SnackbarContext).getState().showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createSnackbarStore);
  return (
    <SnackbarContext value={store}>
      {children}
      <SnackbarHost />
    </SnackbarContext>
  );
}

export function SnackbarHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const store = useRequiredContext(SnackbarContext);
  const hostId = useId();
  const message = useStore(store, (state) =>
    state.hostIds.at(-1) === hostId ? state.message : null,
  );

  useEffect(() => {
    // A message from the screen below would cover the content of a sheet that opens.
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId], message: null }));
    return () =>
      store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => store.setState({ message: null }), DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, message]);

  if (!message) return null;
  const { text, action } = message;
  return (
    <View style={[styles.snackbar, { bottom: bottom + BOTTOM_OFFSET }, !action && styles.passive]}>
      <Text color="background" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            store.setState({ message: null });
            action.onPress();
          }}
        >
          <Text variant="label" color="primaryTint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: radii.button,
  },
  passive: { pointerEvents: 'none' },
  text: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md + 2 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
