import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { View } from 'react-native';

import { Bubble } from '../../../components/Bubble';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { SixThingsList } from '../../../domain/records';
import { useIsNarrow } from '../../../hooks/useIsNarrow';
import { createStylesHook } from '../../../theme/themeContext';
import { BUBBLE_COLORS, BubbleCluster } from './BubbleCluster';
import { getCurrentList } from './sixThings.model';

const ARTWORK_BUBBLES = [
  { size: 50, marginTop: 18 },
  { size: 28, marginTop: 2 },
  { size: 58, marginTop: 10 },
  { size: 24, marginTop: 0 },
  { size: 44, marginTop: 24 },
  { size: 32, marginTop: 6 },
];

/** `lists` are today's lists, oldest first. */
export const SixThingsCard = memo(function SixThingsCard({ lists }: { lists: SixThingsList[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const list = getCurrentList(lists);
  const isNarrow = useIsNarrow();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant={isNarrow ? 'label' : 'heading'} style={styles.title}>
          {list ? 'Six most important things' : 'Add your six most important things'}
        </Text>
        {list && <ProgressButton list={list} />}
      </View>
      {list ? <BubbleCluster list={list} /> : <EmptyArtwork />}
      {(!list || list.completedAt) && (
        <Button
          label={list ? 'Start another list' : "Start today's list"}
          variant="tonal"
          icon={Plus}
          isCompact
          onPress={() => navigation.navigate('SixThingsEditor')}
          style={styles.button}
        />
      )}
    </Card>
  );
});

function ProgressButton({ list }: { list: SixThingsList }) {
  const navigation = useNavigation();
  const progress = `${list.items.filter(({ isDone }) => isDone).length} of ${list.items.length}`;
  return (
    <Touchable
      aria-label={`Edit list, ${progress} done`}
      onPress={() => navigation.navigate('SixThingsEditor', { listId: list.id })}
      style={useStyles().progress}
    >
      <Text variant="captionStrong" color="primary">
        {progress}
      </Text>
      <Icon glyph={Pencil} color="primary" size={14} />
    </Touchable>
  );
}

function EmptyArtwork() {
  return (
    <View aria-hidden style={useStyles().artwork}>
      {BUBBLE_COLORS.map((color, index) => {
        const { size = 0, marginTop } = ARTWORK_BUBBLES[index] ?? {};
        return <Bubble key={color} size={size} color={color} style={{ marginTop }} />;
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ sizes, spacing }) => ({
  card: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 2,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  progress: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
  },
  artwork: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xs },
  button: { marginTop: spacing.md },
}));
