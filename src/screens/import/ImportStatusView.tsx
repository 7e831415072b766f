import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';

import { Button } from '../../components/Button';
import { MessageView } from '../../components/MessageView';
import { Meter } from '../../components/Meter';
import { Spinner } from '../../components/Spinner';
import { formatCount, formatInteger } from '../../domain/text';
import { useSyncStatus } from '../../hooks/appContext';
import { useGoBack } from '../../hooks/useGoBack';
import type { Importer } from './importer';
import { CONNECTION_NEEDED } from './importMessages';
import type { ImportState } from './useImportFlow';

interface ImportStatusViewProps {
  importer: Pick<Importer<unknown, unknown>, 'noun' | 'instructions'>;
  state: Exclude<ImportState<unknown>, { file: unknown }>;
  onChooseFile(): void;
}

/** The steps of an import that show one message. */
export function ImportStatusView({ importer, state, onChooseFile }: ImportStatusViewProps) {
  const goBack = useGoBack();
  const isOffline = useSyncStatus((status) => status.outcome === 'offline');
  const chooseButton = <Button label="Choose a file" onPress={onChooseFile} />;
  switch (state.step) {
    case 'start':
      return (
        <MessageView
          icon={isOffline ? CloudOff : FileSpreadsheet}
          title={isOffline ? CONNECTION_NEEDED.title : 'Bring in your spreadsheet'}
          message={isOffline ? CONNECTION_NEEDED.detail : importer.instructions}
        >
          {chooseButton}
        </MessageView>
      );
    case 'reading':
      return (
        <MessageView icon={FileSpreadsheet} title="Reading your file" message={state.fileName}>
          <Spinner label="Reading your file" />
        </MessageView>
      );
    case 'refused':
      return (
        <MessageView icon={CircleAlert} title={state.message.title} message={state.message.detail}>
          {chooseButton}
        </MessageView>
      );
    case 'saving': {
      const { savedCount, totalCount } = state.progress;
      return (
        <MessageView
          icon={FileSpreadsheet}
          title="Importing"
          message={`${formatInteger(savedCount)} of ${formatCount(totalCount, importer.noun)}`}
        >
          <Meter label="Import progress" fraction={savedCount / totalCount} />
        </MessageView>
      );
    }
    case 'done':
      return (
        <MessageView
          icon={CircleCheck}
          title={`${formatCount(state.savedCount, importer.noun)} imported`}
          message="Saved on this phone, and syncing automatically."
        >
          <Button label="Done" onPress={goBack} />
        </MessageView>
      );
  }
}
