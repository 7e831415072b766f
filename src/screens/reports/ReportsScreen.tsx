import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { DateBoundFields } from '../../components/DateRangeField';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { ReadErrorView } from '../../components/MessageView';
import { Screen, ScrollContent } from '../../components/Screen';
import { type Option, SegmentedControl } from '../../components/SegmentedControl';
import { formatReportRange, getReportRange, type ReportPeriod } from '../../domain/reportPeriod';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { loadReport } from './report.model';
import { ReportContent } from './ReportContent';
import { ReportSkeleton } from './ReportSkeleton';

const UNIT_OPTIONS: Option<ReportPeriod['unit']>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'custom', label: 'Custom' },
];

export function ReportsScreen({ navigation }: StackScreenProps<'Reports'>) {
  const today = useToday();
  const [period, setPeriod] = useState<ReportPeriod>({ unit: 'month', offset: 0 });
  const query = useLocalQuery(loadReport, { period, today });
  const range = getReportRange(period, today);

  const header = (
    <>
      <StackHeader
        title="Reports"
        subtitle={formatReportRange(query.data?.range ?? range, today, 'MMMM')}
      >
        <IconButton icon={Share} label="Export" onPress={() => navigation.navigate('Export')} />
      </StackHeader>
      <SegmentedControl
        label="Period"
        options={UNIT_OPTIONS}
        value={period.unit}
        onChange={(unit) => setPeriod(unit === 'custom' ? { unit, range } : { unit, offset: 0 })}
      />
    </>
  );
  return (
    <Screen header={header}>
      {query.isError ? (
        <ReadErrorView onRetry={query.refetch} />
      ) : (
        <ScrollContent>
          {period.unit === 'custom' && (
            <DateBoundFields
              range={range}
              onChange={(newRange) => setPeriod({ unit: 'custom', range: newRange })}
            />
          )}
          {query.data ? (
            <ReportContent report={query.data} onSelectPeriod={setPeriod} />
          ) : (
            <ReportSkeleton />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}
