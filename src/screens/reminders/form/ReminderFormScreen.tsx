import { Controller } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { FormTextField } from '../../../components/form/FormTextField';
import { QueryScreen } from '../../../components/QueryScreen';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { getReminder } from '../../../storage/reminderRepository';
import { CustomerField } from '../../customers/CustomerField';
import { RecordFormScreen } from '../../customers/RecordFormScreen';
import { DueTimeFields } from './DueTimeFields';
import { type ReminderFormSource, useReminderForm } from './useReminderForm';

export function ReminderFormScreen({ route }: StackScreenProps<'ReminderForm'>) {
  const { reminderId, customerId } = route.params ?? {};
  return reminderId ? (
    <StoredReminderForm reminderId={reminderId} />
  ) : (
    <ReminderForm customerId={customerId} />
  );
}

function StoredReminderForm({ reminderId }: { reminderId: string }) {
  return (
    <QueryScreen title="Edit reminder" query={useLocalQuery(getReminder, reminderId)}>
      {(reminder) => <ReminderForm key={reminder.id} reminder={reminder} />}
    </QueryScreen>
  );
}

function ReminderForm(source: ReminderFormSource) {
  const { reminder } = source;
  const { control, saveReminder, isSaving, removeReminder } = useReminderForm(source);
  return (
    <RecordFormScreen
      noun="reminder"
      isSaving={isSaving}
      onSave={saveReminder}
      onDelete={reminder && (() => removeReminder(reminder))}
    >
      <FormTextField
        formControl={control}
        name="title"
        label="Remind me to"
        placeholder="Ask about the serum sample"
        autoFocus={!reminder}
        onSubmit={Keyboard.dismiss}
      />
      <Controller
        control={control}
        name="dueAt"
        render={({ field: { value, onChange }, fieldState: { error } }) => (
          <DueTimeFields dueAt={value} error={error?.message} onChange={onChange} />
        )}
      />
      <Controller
        control={control}
        name="customerId"
        render={({ field: { value, onChange } }) => (
          <CustomerField customerId={value} onChange={onChange} />
        )}
      />
    </RecordFormScreen>
  );
}
