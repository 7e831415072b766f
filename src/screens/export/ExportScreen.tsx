import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';

import { RowGroup } from '../../components/Card';
import { StackHeader } from '../../components/Headers';
import { Icon } from '../../components/Icon';
import { QueryScreen } from '../../components/QueryScreen';
import { IconTile, Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useSnackbar } from '../../components/SnackbarProvider';
import { Spinner } from '../../components/Spinner';
import { useAccount, useServices } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import { listReportYears } from '../../storage/reportRepository';
import {
  defineYearSummaryFile,
  type ExportFile,
  getExportFileName,
  RECORD_FILES,
} from './exportFiles';

export function ExportScreen() {
  const { database } = useAccount();
  const { files } = useServices();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const [activeTitle, setActiveTitle] = useState<string | null>(null);

  const [shareExport] = useExclusiveAction(async (file: ExportFile) => {
    setActiveTitle(file.title);
    try {
      const content = await database.read(file.buildCsv);
      const name = getExportFileName(file, today);
      const isShared = await files.shareFile({ name, mimeType: 'text/csv', content });
      if (!isShared) showSnackbar('This phone has no app to share the file with.');
    } catch {
      showSnackbar('The file could not be made. Check your free storage and try again.');
    } finally {
      setActiveTitle(null);
    }
  });

  const renderFile = (file: ExportFile) => (
    <Row
      key={file.title}
      aria-label={`Export ${file.title}`}
      leading={<IconTile icon={file.icon} />}
      title={file.title}
      subtitle={file.title === activeTitle ? 'Preparing the file…' : file.description}
      trailing={file.title === activeTitle ? <Spinner /> : <Icon glyph={Share} color="textMuted" />}
      onPress={() => shareExport(file)}
    />
  );

  return (
    <QueryScreen title="Export" query={useLocalQuery(listReportYears)}>
      {(years) => (
        <Screen header={<StackHeader title="Export" subtitle="For Excel, Numbers or Sheets" />}>
          <ScrollContent>
            <SectionTitle title="For your accountant" />
            <RowGroup>{years.map(defineYearSummaryFile).map(renderFile)}</RowGroup>
            <SectionTitle title="All your records" />
            <RowGroup>{RECORD_FILES.map(renderFile)}</RowGroup>
          </ScrollContent>
        </Screen>
      )}
    </QueryScreen>
  );
}
