import isEqual from 'fast-deep-equal';
import { useState } from 'react';

import type { DateOrder, ImportField, ParseRequest, Spreadsheet } from '../../api/spreadsheets';
import { useSnackbar } from '../../components/SnackbarProvider';
import { MAX_IMPORT_BYTES } from '../../domain/limits.generated';
import { useAccount, useServices } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { type Importer, type ImportProgress, importRows } from './importer';
import {
  describeParseError,
  FILE_NOT_OPENED,
  FILE_TOO_LARGE,
  type ImportMessage,
} from './importMessages';

export interface ParsedFile<Row> {
  name: string;
  request: ParseRequest;
  spreadsheet: Spreadsheet<Row>;
}

export type ImportState<Row> =
  | { step: 'start' }
  | { step: 'reading'; fileName: string }
  | { step: 'refused'; message: ImportMessage }
  | { step: 'columns' | 'review'; file: ParsedFile<Row> }
  | { step: 'saving'; progress: ImportProgress }
  | { step: 'done'; savedCount: number };

/** The state of one import, from choosing a file to saving its rows. */
export function useImportFlow<Row, Value>(importer: Importer<Row, Value>) {
  const { api } = useAccount();
  const { documentPicker, haptics } = useServices();
  const showSnackbar = useSnackbar();
  const writeLocally = useLocalWrite();
  const [state, setState] = useState<ImportState<Row>>({ step: 'start' });

  async function parseChosenFile(name: string, content: ParseRequest['content']): Promise<void> {
    setState({ step: 'reading', fileName: name });
    try {
      const spreadsheet = await importer.parseFile(api, { content });
      setState({ step: 'columns', file: { name, request: { content }, spreadsheet } });
    } catch (error) {
      setState({ step: 'refused', message: describeParseError(error) });
    }
  }

  const [chooseFile] = useExclusiveAction(async () => {
    try {
      const document = await documentPicker.pickSpreadsheet(MAX_IMPORT_BYTES);
      if (document?.content) await parseChosenFile(document.name, document.content);
      else if (document) setState({ step: 'refused', message: FILE_TOO_LARGE });
    } catch {
      setState({ step: 'refused', message: FILE_NOT_OPENED });
    }
  });

  /** Uploads the file again only when her choices differ from those of its last parse. */
  const [confirmColumns, isConfirming] = useExclusiveAction(
    async (file: ParsedFile<Row>, fields: ImportField[], dateOrder: DateOrder | undefined) => {
      const parsedFields = file.spreadsheet.columns.map(({ field }) => field);
      const isUnchanged = isEqual(fields, parsedFields) && dateOrder === file.request.dateOrder;
      const request = { content: file.request.content, fields, dateOrder };
      try {
        const spreadsheet = isUnchanged ? file.spreadsheet : await importer.parseFile(api, request);
        const hasOpenQuestion = spreadsheet.dateQuestion !== null && !dateOrder;
        setState({
          step: hasOpenQuestion ? 'columns' : 'review',
          file: { ...file, request, spreadsheet },
        });
      } catch (error) {
        const { title, detail } = describeParseError(error);
        showSnackbar(`${title}. ${detail}`);
      }
    },
  );

  const [saveRows] = useExclusiveAction(async (file: ParsedFile<Row>, totalCount: number) => {
    const showProgress = (progress: ImportProgress) => setState({ step: 'saving', progress });
    showProgress({ savedCount: 0, totalCount });
    const result = await writeLocally((transaction) =>
      importRows(transaction, importer, file.spreadsheet.rows, showProgress),
    );
    if (result.isSaved) haptics.playEffect('success');
    setState(
      result.isSaved ? { step: 'done', savedCount: result.value } : { step: 'review', file },
    );
  });

  const changeColumns = (file: ParsedFile<Row>) => setState({ step: 'columns', file });

  return { state, chooseFile, confirmColumns, isConfirming, changeColumns, saveRows };
}
