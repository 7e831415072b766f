import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { AddressFields } from '../../../components/form/AddressFields';
import { FormTextField, INPUT_KINDS } from '../../../components/form/FormTextField';
import { StackHeader } from '../../../components/Headers';
import { QueryScreen } from '../../../components/QueryScreen';
import { FormScreen } from '../../../components/Screen';
import { SectionTitle } from '../../../components/SectionTitle';
import { pickChangedValues } from '../../../domain/changedValues';
import type { Profile } from '../../../domain/records';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { getProfile, updateProfile } from '../../../storage/profileRepository';
import { profileFormSchema, toProfileFormInput } from './profileForm.model';

const TITLE = 'Your profile';

export function ProfileFormScreen() {
  return (
    <QueryScreen title={TITLE} query={useLocalQuery(getProfile)}>
      {(profile) => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}

function ProfileForm({ profile }: { profile: Profile }) {
  // A sync can change the profile while the form is open; only her own edits are saved.
  const [initialProfile] = useState(profile);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toProfileFormInput(initialProfile),
    resolver: zodResolver(profileFormSchema),
  });
  const submitForm = useFormSubmission(formState.isDirty);

  const [saveProfile, isSaving] = useExclusiveAction(
    handleSubmit((values) =>
      submitForm({
        operation: (transaction) =>
          updateProfile(transaction, pickChangedValues(initialProfile, values)),
        message: 'Profile saved',
      }),
    ),
  );

  return (
    <FormScreen
      header={<StackHeader isClose title={TITLE} subtitle="Shown on your invoices and emails" />}
      footer={<Button label="Save" isLoading={isSaving} onPress={saveProfile} />}
    >
      <FormTextField
        formControl={control}
        name="displayName"
        label="Name"
        autoComplete="name"
        {...INPUT_KINDS.name}
      />
      <FormTextField
        formControl={control}
        name="email"
        label="Email"
        hint="Your customers' replies go here."
        autoComplete="email"
        {...INPUT_KINDS.email}
      />
      <FormTextField
        formControl={control}
        name="phone"
        label="Phone"
        autoComplete="tel"
        {...INPUT_KINDS.phone}
      />
      <SectionTitle title="Postal address" />
      <AddressFields formControl={control} name="address" />
    </FormScreen>
  );
}
