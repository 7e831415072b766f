import Plus from 'lucide-react-native/icons/plus';

import { FloatingButton } from '../../components/FloatingButton';
import { TabHeader } from '../../components/Headers';
import { ReadErrorView } from '../../components/MessageView';
import { Screen, ScrollContent } from '../../components/Screen';
import { SyncBadge } from '../../components/SyncBadge';
import { formatLocalDate } from '../../domain/dates';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { listReorderSuggestions } from '../../storage/reorderRepository';
import { listSixThings } from '../../storage/sixThingsRepository';
import { getSetupProgress } from '../../storage/todayRepository';
import { useStartTicket } from '../tickets/useStartTicket';
import { FirstSteps } from './FirstSteps';
import { ReachOutSection } from './ReachOutSection';
import { RejectedDeliveries } from './RejectedDeliveries';
import { SixThingsCard } from './sixThings/SixThingsCard';
import { loadAgenda, loadBusinessSummary } from './todayData';
import { TodayMetrics } from './TodayMetrics';
import { TodaySkeleton } from './TodaySkeleton';

export function TodayScreen() {
  const today = useToday();
  const startTicket = useStartTicket();
  const lists = useLocalQuery(listSixThings, today);
  const agenda = useLocalQuery(loadAgenda, today);
  const setup = useLocalQuery(getSetupProgress);
  const summary = useLocalQuery(loadBusinessSummary);
  // The slowest read comes last, and the screen does not wait for it.
  const reorders = useLocalQuery(listReorderSuggestions, today);
  const failedQueries = [lists, agenda, setup, summary, reorders].filter(({ isError }) => isError);

  function renderContent() {
    if (failedQueries.length > 0) {
      return (
        <ReadErrorView onRetry={() => failedQueries.forEach(({ refetch }) => void refetch())} />
      );
    }
    if (!lists.data || !agenda.data || !setup.data || !summary.data) return <TodaySkeleton />;
    return (
      <ScrollContent hasFloatingButton>
        <SixThingsCard lists={lists.data} />
        <FirstSteps progress={setup.data} />
        <TodayMetrics {...summary.data.metrics} />
        <RejectedDeliveries deliveries={summary.data.rejectedDeliveries} />
        <ReachOutSection today={today} agenda={agenda.data} reorders={reorders.data} />
      </ScrollContent>
    );
  }

  return (
    <Screen
      header={
        <TabHeader
          title={agenda.data ? `Hello, ${agenda.data.firstName}` : 'Hello'}
          subtitle={formatLocalDate(today, 'EEEE, MMMM d')}
        >
          <SyncBadge />
        </TabHeader>
      }
    >
      {renderContent()}
      <FloatingButton label="New ticket" icon={Plus} onPress={() => startTicket()} />
    </Screen>
  );
}
