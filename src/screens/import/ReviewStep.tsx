import { usePreventRemove } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useId, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { MessageView } from '../../components/MessageView';
import { QueryList } from '../../components/QueryList';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/text';
import { useAccount } from '../../hooks/appContext';
import { useGoBack } from '../../hooks/useGoBack';
import { type Importer, previewImport, type RowStatus } from './importer';
import type { ParsedFile } from './useImportFlow';

const STATUSES: RowStatus[] = ['new', 'duplicate', 'invalid'];
const PLURAL_LABELS = { new: 'new', duplicate: 'duplicates', invalid: 'invalid' };
const STATUS_TONES = { new: 'success', duplicate: 'neutral', invalid: 'error' } as const;
const EMPTY_MESSAGES: Record<RowStatus, string> = {
  new: 'Every row is already in Dewbook, or needs fixing first.',
  duplicate: 'None of these rows is in Dewbook yet.',
  invalid: 'Every row could be read.',
};

interface ReviewStepProps<ParsedRow, Value> {
  importer: Importer<ParsedRow, Value>;
  file: ParsedFile<ParsedRow>;
  onChangeColumns(): void;
  onImport(newCount: number): void;
}

export function ReviewStep<ParsedRow, Value>({
  importer,
  file,
  onChangeColumns,
  onImport,
}: ReviewStepProps<ParsedRow, Value>) {
  const goBack = useGoBack();
  const { database } = useAccount();
  const [status, setStatus] = useState<RowStatus>('new');
  // `useLocalQuery` would serialize all the rows into its cache key on every render.
  const queryOptions = {
    queryKey: [useId()],
    queryFn: () =>
      database.readTracked((reader) => previewImport(reader, importer, file.spreadsheet)),
    structuralSharing: false,
  };
  const outcomes = useQuery(queryOptions).data?.value;
  const query = useQuery({
    ...queryOptions,
    select: ({ value }) => value.filter((outcome) => outcome.status === status),
  });
  const countRows = (rowStatus: RowStatus) =>
    outcomes?.filter((outcome) => outcome.status === rowStatus).length ?? 0;
  const newCount = countRows('new');
  const invalidCount = countRows('invalid');
  // Back returns to the previous step, which keeps her column choices.
  usePreventRemove(newCount > 0, onChangeColumns);

  const header = (
    <>
      <StackHeader title="Review the rows" subtitle={file.name}>
        <IconButton icon={Columns3} label="Change columns" onPress={onChangeColumns} />
      </StackHeader>
      <SegmentedControl
        label="Rows"
        options={STATUSES.map((value) => ({
          value,
          label: formatCount(countRows(value), value, PLURAL_LABELS[value]),
        }))}
        value={status}
        onChange={setStatus}
      />
    </>
  );
  const footer = outcomes && (
    <>
      {invalidCount > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          {`${formatCount(invalidCount, 'invalid row')} will be left out. Fix your file and import it again at any time.`}
        </Text>
      )}
      {newCount > 0 ? (
        <Button
          label={`Import ${formatCount(newCount, importer.noun)}`}
          onPress={() => onImport(newCount)}
        />
      ) : (
        <Button label="Done" variant="tonal" onPress={goBack} />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryList
        source={{ query, parametersKey: status }}
        getKey={({ rowNumber }) => String(rowNumber)}
        renderItem={(outcome) => (
          <Card>
            <Row
              title={outcome.title}
              subtitle={outcome.detail}
              trailing={
                <Badge label={`Row ${outcome.rowNumber}`} tone={STATUS_TONES[outcome.status]} />
              }
            />
          </Card>
        )}
        emptyView={
          <MessageView
            icon={CircleCheck}
            title={`No ${status} rows`}
            message={EMPTY_MESSAGES[status]}
          />
        }
      />
    </Screen>
  );
}
