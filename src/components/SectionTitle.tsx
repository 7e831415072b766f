import { View } from 'react-native';

import { createStylesHook } from '../theme/themeContext';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionTitleProps {
  title: string;
  action?: { label: string; onPress(): void };
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="captionStrong" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  // The row is as tall as a touch target, and takes back the gap on both sides.
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
