import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { StackHeader } from '../../../components/Headers';
import { QueryScreen } from '../../../components/QueryScreen';
import { FormScreen } from '../../../components/Screen';
import { createRequiredTextField } from '../../../domain/formFields';
import { MAX_NOTE_LENGTH } from '../../../domain/limits.generated';
import type { Note } from '../../../domain/records';
import { formatInteger } from '../../../domain/text';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { createNotes, deleteNote, getNote, updateNote } from '../../../storage/noteRepository';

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
    <FormScreen
      header={<StackHeader isClose title={note ? 'Edit note' : 'New note'} />}
      footer={<Button label="Save" isLoading={isSaving} onPress={saveNote} />}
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
      {note && (
        <Button
          label="Delete note"
          icon={Trash}
          variant="danger"
          onPress={() => removeNote(note)}
        />
      )}
    </FormScreen>
  );
}
