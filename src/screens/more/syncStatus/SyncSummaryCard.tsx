import { View } from 'react-native';

import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SYNC_BADGES } from '../../../components/SyncBadge';
import { Text } from '../../../components/Text';
import { capitalizeText, formatCount } from '../../../domain/text';
import { useSyncStatus } from '../../../hooks/appContext';
import { useToday } from '../../../hooks/useToday';
import { createStylesHook, useCurrentTheme } from '../../../theme/themeContext';
import { describeLastSync, summarizeSync } from './syncSummary.model';

const ICON_FRAME_SIZE = 72;

export function SyncSummaryCard() {
  const styles = useStyles();
  const { colors } = useCurrentTheme();
  const today = useToday();
  const status = useSyncStatus((currentStatus) => currentStatus);
  const { state, title, message } = summarizeSync(status);
  const { icon, tone } = SYNC_BADGES[state];
  return (
    <RowGroup>
      <View role="status" style={styles.summary}>
        <View style={[styles.iconFrame, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon glyph={icon} color={tone} size={ICON_FRAME_SIZE / 2} />
        </View>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      <DetailRow
        label="Last sync"
        value={capitalizeText(describeLastSync(status.lastSyncAt, today))}
      />
      <DetailRow
        label="Waiting to send"
        value={status.unsentCount === 0 ? 'Nothing' : formatCount(status.unsentCount, 'change')}
      />
    </RowGroup>
  );
}

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={useStyles().detailRow}>
      <Text color="textMuted">{label}</Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  summary: {
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  iconFrame: {
    width: ICON_FRAME_SIZE,
    height: ICON_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.lg,
  },
}));
