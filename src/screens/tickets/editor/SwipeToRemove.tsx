import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../../components/Icon';
import { createStylesHook } from '../../../theme/themeContext';

const ACTION_WIDTH = 120;

interface SwipeToRemoveProps {
  /** Resolves to whether the row was removed. Otherwise it slides back. */
  onRemove(): Promise<boolean>;
  children: ReactNode;
}

/** A shortcut only: the row must also have a visible control that removes it. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps) {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon glyph={Trash} color="error" />
        </View>
      )}
      onSwipeableWillOpen={async () => {
        if (!(await onRemove())) swipeableRef.current?.close();
      }}
    >
      {children}
    </Swipeable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.surface },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.errorTint,
  },
}));
