import { useState } from 'react';

import type { DateOrder, ImportField } from '../../api/spreadsheets';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldError } from '../../components/form/Field';
import { StackHeader } from '../../components/Headers';
import { Row } from '../../components/Row';
import { Screen, ScrollContent } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Sheet } from '../../components/Sheet';
import { joinDetails } from '../../domain/text';
import { DateOrderField } from './DateOrderField';
import type { Importer } from './importer';
import { assignField, FIELD_LABELS, formatColumnName, getDateQuestion } from './importFields';
import type { ParsedFile } from './useImportFlow';

interface ColumnsStepProps {
  importer: Pick<Importer<unknown, unknown>, 'fields' | 'checkFields'>;
  file: ParsedFile<unknown>;
  isConfirming: boolean;
  onConfirm(fields: ImportField[], dateOrder: DateOrder | undefined): void;
  onChooseFile(): void;
}

export function ColumnsStep({
  importer,
  file,
  isConfirming,
  onConfirm,
  onChooseFile,
}: ColumnsStepProps) {
  const { sheetName } = file.spreadsheet;
  const [fields, setFields] = useState(() => file.spreadsheet.columns.map(({ field }) => field));
  const [dateOrder, setDateOrder] = useState(file.request.dateOrder);
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const columns = file.spreadsheet.columns
    .map(({ header, samples }, index) => ({
      index,
      title: header || formatColumnName(index),
      sampleText: joinDetails(...samples).replace(/\s+/g, ' '),
      field: fields[index] ?? 'ignored',
    }))
    .filter(({ sampleText }) => sampleText);
  const openColumn = columns.find(({ index }) => index === openIndex);
  const dateQuestion = getDateQuestion(file.spreadsheet, fields);
  const error =
    importer.checkFields(fields) ??
    (dateQuestion && !dateOrder ? `Choose which date ${dateQuestion.value} is.` : null);

  function submitColumns(): void {
    setIsSubmitted(true);
    if (!error) onConfirm(fields, dateOrder);
  }

  return (
    <Screen
      header={
        <StackHeader title="Check the columns" subtitle={joinDetails(file.name, sheetName)} />
      }
      footer={
        <>
          {isSubmitted && error ? <FieldError message={error} /> : null}
          <Button label="Continue" isLoading={isConfirming} onPress={submitColumns} />
        </>
      }
    >
      <ScrollContent>
        {dateQuestion && (
          <DateOrderField question={dateQuestion} value={dateOrder} onChange={setDateOrder} />
        )}
        <SectionTitle
          title="Tap to change"
          action={{ label: 'Choose another file', onPress: onChooseFile }}
        />
        <RowGroup>
          {columns.map(({ index, title, sampleText, field }) => (
            <Row
              key={index}
              aria-label={`${title}: ${FIELD_LABELS[field]}`}
              title={title}
              subtitle={sampleText}
              trailing={
                <Badge
                  label={FIELD_LABELS[field]}
                  tone={field === 'ignored' ? 'neutral' : 'primary'}
                />
              }
              hasChevron
              onPress={() => setOpenIndex(index)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
      {openColumn && (
        <Sheet
          title={`What is in “${openColumn.title}”?`}
          subtitle={openColumn.sampleText}
          onClose={() => setOpenIndex(null)}
        >
          <ChipGroup>
            {[...importer.fields, 'ignored' as const].map((field) => (
              <Chip
                key={field}
                label={FIELD_LABELS[field]}
                isSelected={field === openColumn.field}
                onPress={() => {
                  setFields(assignField(fields, openColumn.index, field));
                  setOpenIndex(null);
                }}
              />
            ))}
          </ChipGroup>
        </Sheet>
      )}
    </Screen>
  );
}
