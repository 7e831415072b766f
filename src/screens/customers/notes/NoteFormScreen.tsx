import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { FormTextField } from '../../../components/form/FormTextField';
import { QueryScreen } from '../../../components/QueryScreen';
import { createRequiredTextField } from '../../../domain/formFields';
import { MAX_NOTE_LENGTH } from '../../../domain/limits.generated';
import { formatFullName } from '../../../domain/personName';
import type { Note } from '../../../domain/records';
import { formatInteger } from '../../../domain/text';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { getCustomer } from '../../../storage/customerRepository';
import { createNotes, deleteNote, getNote, updateNote } from '../../../storage/noteRepository';
import { RecordFormScreen } from '../RecordFormScreen';

const noteFormSchema = z.object({ body: createRequiredTextField(MAX_NOTE_LENGTH, 'Write a note') });

export function NoteFormScreen({ route }: StackScreenProps<'NoteForm'>) {
  const { customerId, noteId } = route.params;
  return noteId ? <StoredNoteForm noteId={noteId} /> : <NoteForm customerId={customerId} />;
}

function StoredNoteForm({ noteId }: { noteId: string }) {
  return (
    <QueryScreen title="Edit note" query={useLocalQuery(getNote, noteId)}>
      {(note) => <NoteForm key={note.id} customerId={note.customerId} note={note} />}
    </QueryScreen>
  );
}

function NoteForm({ customerId, note }: { customerId: string; note?: Note }) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { body: note?.body ?? '' },
    resolver: zodResolver(noteFormSchema),
  });
  const { data: customer } = useLocalQuery(getCustomer, customerId);
  const { isDirty } = formState;
  const submitForm = useFormSubmission(isDirty);
  const characterCount = useWatch({ control, name: 'body' }).length;

  const [saveNote, isSaving] = useExclusiveAction(
    handleSubmit(({ body }) =>
      submitForm({
        async operation(transaction) {
          if (!note) await createNotes(transaction, [{ customerId, body }]);
          // Unedited text must not overwrite an edit that synced while the form was open.
          else if (isDirty) await updateNote(transaction, { noteId: note.id, body });
        },
        message: 'Note saved',
      }),
    ),
  );
  const [removeNote] = useExclusiveAction((target: Note) =>
    submitForm({
      operation: (transaction) => deleteNote(transaction, target.id),
      message: 'Note deleted',
      undoOperation: (transaction) => createNotes(transaction, [target]),
    }),
  );

  return (
    <RecordFormScreen
      noun="note"
      subtitle={customer ? formatFullName(customer) : undefined}
      isSaving={isSaving}
      onSave={saveNote}
      onDelete={note && (() => removeNote(note))}
    >
      <FormTextField
        formControl={control}
        name="body"
        label="Note"
        placeholder="Her likes, allergies or news"
        hint={`${formatInteger(characterCount)} of ${formatInteger(MAX_NOTE_LENGTH)} characters`}
        multiline
        autoFocus={!note}
      />
    </RecordFormScreen>
  );
}
