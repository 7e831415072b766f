import { createContext, type ReactNode, useEffect, useId, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { useRequiredContext } from '../hooks/appContext';
import { createStylesHook } from '../theme/themeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 5_000;
/** Clears the home bar and the buttons at the bottom of a sheet or of a full-screen view. */
const DEFAULT_BOTTOM_OFFSET = 120;

/** From the top down. A host on a higher layer covers the ones below it. */
const LAYERS = ['sheet', 'screen', 'root'] as const;

type Layer = (typeof LAYERS)[number];

interface SnackbarAction {
  label: string;
  onPress(): void;
}

interface SnackbarState {
  message: { text: string; action?: SnackbarAction } | null;
  hosts: { id: string; layer: Layer }[];
  showSnackbar(text: string, action?: SnackbarAction): void;
}

function createSnackbarStore() {
  return createStore<SnackbarState>((set) => ({
    message: null,
    hosts: [],
    showSnackbar(text, action) {
      set({ message: { text, action } });
      AccessibilityInfo.announceForAccessibility(text);
    },
  }));
}

function getTopHostId({ hosts }: SnackbarState): string | undefined {
  return LAYERS.flatMap((layer) => hosts.filter((host) => host.layer === layer).slice(-1))[0]?.id;
}

const SnackbarContext = createContext<ReturnType<typeof createSnackbarStore> | null>(null);

export function useSnackbar(): SnackbarState['showSnackbar'] {
  return useRequiredContext(SnackbarContext).getState().showSnackbar;
}

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [store] = useState(createSnackbarStore);
  const message = useStore(store, (state) => state.message);
  useEffect(() => {
    if (!message) return;
    const timer = setTimeout(() => store.setState({ message: null }), DURATION_MS);
    return () => clearTimeout(timer);
  }, [store, message]);

  return (
    <SnackbarContext value={store}>
      {children}
      <SnackbarHost layer="root" />
    </SnackbarContext>
  );
}

interface SnackbarHostProps {
  layer: Layer;
  bottomOffset?: number;
}

/** Only the top host shows the message. */
export function SnackbarHost({ layer, bottomOffset = DEFAULT_BOTTOM_OFFSET }: SnackbarHostProps) {
  const styles = useStyles();
  const store = useRequiredContext(SnackbarContext);
  const hostId = useId();
  const message = useStore(store, (state) =>
    getTopHostId(state) === hostId ? state.message : null,
  );

  useEffect(() => {
    store.setState(({ hosts }) => ({ hosts: [...hosts, { id: hostId, layer }] }));
    // A message from the screen below would cover the content of a sheet that opens.
    if (layer === 'sheet') store.setState({ message: null });
    return () =>
      store.setState(({ hosts }) => ({ hosts: hosts.filter(({ id }) => id !== hostId) }));
  }, [store, hostId, layer]);

  if (!message) return null;
  const { text, action } = message;
  return (
    <View style={[styles.snackbar, { bottom: bottomOffset }, !action && styles.passive]}>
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
