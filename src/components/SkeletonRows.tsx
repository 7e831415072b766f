import { View } from 'react-native';

import { createStylesHook } from '../theme/themeContext';
import { Card } from './Card';
import { Stack } from './Stack';

const ROW_COUNT = 6;

export function SkeletonRows() {
  const styles = useStyles();
  return (
    <Stack role="progressbar" aria-label="Loading" gap="sm" style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.avatar} />
          <Stack flex={1} gap="sm">
            <View style={[styles.line, styles.titleLine]} />
            <View style={styles.line} />
          </Stack>
        </Card>
      ))}
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  list: { flex: 1, overflow: 'hidden', padding: spacing.gutter },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.avatar,
    backgroundColor: colors.surfaceMuted,
  },
  line: {
    width: '35%',
    height: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  titleLine: { width: '60%' },
}));
