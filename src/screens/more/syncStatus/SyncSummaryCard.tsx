import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';

import { RowGroup } from '../../../components/Card';
import { Icon, type IconGlyph } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { capitalizeText, formatCount } from '../../../domain/text';
import { useSyncStatus } from '../../../hooks/appContext';
import { useToday } from '../../../hooks/useToday';
import type { Tone } from '../../../theme/colors';
import { createStylesHook, useCurrentTheme } from '../../../theme/themeContext';
import { formatSyncTime, summarizeSync, type SyncState } from './syncSummary.model';

const EMBLEM_SIZE = 72;

const EMBLEMS: Record<SyncState, { icon: IconGlyph; tone: Tone }> = {
  synced: { icon: CloudCheck, tone: 'success' },
  sending: { icon: CloudUpload, tone: 'info' },
  offline: { icon: CloudOff, tone: 'neutral' },
  failed: { icon: CloudAlert, tone: 'warning' },
  problem: { icon: CloudAlert, tone: 'error' },
};

export function SyncSummaryCard() {
  const styles = useStyles();
  const { colors } = useCurrentTheme();
  const today = useToday();
  const status = useSyncStatus((currentStatus) => currentStatus);
  const { state, title, message } = summarizeSync(status);
  const { icon, tone } = EMBLEMS[state];
  return (
    <RowGroup>
      <View role="status" style={styles.summary}>
        <View style={[styles.emblem, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon glyph={icon} color={tone} size={EMBLEM_SIZE / 2} />
        </View>
        <Text role="heading" variant="figure" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      <Fact label="Last sync" value={capitalizeText(formatSyncTime(status.lastSyncAt, today))} />
      <Fact
        label="Waiting to send"
        value={status.unsentCount === 0 ? 'Nothing' : formatCount(status.unsentCount, 'change')}
      />
    </RowGroup>
  );
}

function Fact({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={useStyles().fact}>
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
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    padding: spacing.lg,
  },
}));
