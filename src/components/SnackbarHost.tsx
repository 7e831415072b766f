import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useRequiredContext } from '../hooks/appContext';
import { createStylesHook } from '../theme/themeContext';
import { getTopHostId, SnackbarContext, type SnackbarLayer } from './snackbarStore';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Clears the home bar and the buttons at the bottom of a full-screen view. */
const DEFAULT_BOTTOM_OFFSET = 120;

interface SnackbarHostProps {
  layer: SnackbarLayer;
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
