import { StackHeader } from '../../components/Headers';
import { Screen } from '../../components/Screen';
import type { StackScreenProps } from '../../navigation/routes';
import { ColumnsStep } from './ColumnsStep';
import { CUSTOMER_IMPORTER } from './customerImporter';
import type { Importer } from './importer';
import { ImportStatusView } from './ImportStatusView';
import { ReviewStep } from './ReviewStep';
import { STOCK_IMPORTER } from './stockImporter';
import { useImportFlow } from './useImportFlow';

export function SpreadsheetImportScreen({ route }: StackScreenProps<'SpreadsheetImport'>) {
  return route.params.kind === 'customers' ? (
    <ImportFlow importer={CUSTOMER_IMPORTER} />
  ) : (
    <ImportFlow importer={STOCK_IMPORTER} />
  );
}

function ImportFlow<Row, Value>({ importer }: { importer: Importer<Row, Value> }) {
  const { state, ...flow } = useImportFlow(importer);
  if (!('file' in state)) {
    return (
      <Screen header={<StackHeader title={importer.title} subtitle="From a spreadsheet" />}>
        <ImportStatusView importer={importer} state={state} onChooseFile={flow.chooseFile} />
      </Screen>
    );
  }
  const { file } = state;
  return state.step === 'columns' ? (
    <ColumnsStep
      importer={importer}
      file={file}
      isConfirming={flow.isConfirming}
      onConfirm={(fields, dateOrder) => flow.confirmColumns(file, fields, dateOrder)}
      onChooseFile={flow.chooseFile}
    />
  ) : (
    <ReviewStep
      importer={importer}
      file={file}
      onChangeColumns={() => flow.changeColumns(file)}
      onImport={(newCount) => flow.saveRows(file, newCount)}
    />
  );
}
