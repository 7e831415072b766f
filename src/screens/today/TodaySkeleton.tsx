import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { SkeletonRows } from '../../components/SkeletonRows';
import { Stack } from '../../components/Stack';
import { SPACING } from '../../theme/theme';

export function TodaySkeleton() {
  return (
    <>
      <Stack style={styles.cards}>
        <Card style={styles.sixThings} />
        <Stack direction="row" gap="sm">
          <Card style={styles.metric} />
          <Card style={styles.metric} />
          <Card style={styles.metric} />
        </Stack>
      </Stack>
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xs },
  sixThings: { height: 290 },
  metric: { flex: 1, height: 66 },
});
