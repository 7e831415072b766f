import { ScrollView } from 'react-native';

import { createStylesHook } from '../theme/themeContext';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

/**
 * A bottom sheet that is open while it is mounted. It is a native modal: show one at a time, and
 * close it before asking for a confirmation, which would appear behind it.
 */
export function Sheet({ children, ...frameProps }: SheetFrameProps) {
  const styles = useStyles();
  return (
    <SheetFrame {...frameProps}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </SheetFrame>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
}));
