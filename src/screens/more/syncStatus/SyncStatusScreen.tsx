import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { QueryList } from '../../../components/QueryList';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { Text } from '../../../components/Text';
import { useAccount, useSyncStatus } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { usePagedQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { listSyncProblems, retryRejectedChanges } from '../../../storage/syncProblemRepository';
import type { SyncOutcome } from '../../../sync/syncScheduler';
import { ProblemCard } from './ProblemCard';
import { SyncSummaryCard } from './SyncSummaryCard';

const OUTCOME_MESSAGES: Record<SyncOutcome, string> = {
  synced: 'Sync finished',
  offline: 'No connection. Your work is saved on this phone.',
  failed: 'The sync did not finish. Your work is saved on this phone.',
};

export function SyncStatusScreen() {
  const { sync } = useAccount();
  const showSnackbar = useSnackbar();
  const writeLocally = useLocalWrite();
  const hasProblems = useSyncStatus(({ problemCount }) => problemCount > 0);
  const [syncNow, isSyncing] = useExclusiveAction(async () => {
    let outcome = await sync.syncNow();
    // The cause of a rejection may have been on the server, and be gone by now.
    if (outcome === 'synced' && sync.status.getState().problemCount > 0) {
      await writeLocally(retryRejectedChanges);
      outcome = await sync.syncNow();
    }
    showSnackbar(OUTCOME_MESSAGES[outcome]);
  });
  return (
    <Screen
      header={<StackHeader title="Sync status" />}
      footer={<Button label="Sync now" icon={RefreshCw} isLoading={isSyncing} onPress={syncNow} />}
    >
      {/* The summary needs no query, so it opens at once while a sync occupies the database. */}
      {hasProblems ? <ProblemList /> : <SummaryView />}
    </Screen>
  );
}

function SummaryView() {
  return (
    <ScrollContent>
      <SyncSummaryCard />
      <Text variant="caption" color="textMuted" align="center">
        Dewbook saves everything on this phone first, and syncs by itself whenever it has a
        connection.
      </Text>
    </ScrollContent>
  );
}

function ProblemList() {
  return (
    <QueryList
      source={usePagedQuery(listSyncProblems, {})}
      getKey={({ id }) => id}
      getSectionTitle={() => 'Needs a look'}
      renderItem={(problem) => <ProblemCard problem={problem} />}
      listHeader={<SyncSummaryCard />}
      emptyView={<SummaryView />}
    />
  );
}
