import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '../../../components/Button';
import { AddressFields } from '../../../components/form/AddressFields';
import { FormTextField, INPUT_KINDS } from '../../../components/form/FormTextField';
import { Sheet } from '../../../components/Sheet';
import { toAddressInput } from '../../../domain/formFields';
import type { Profile } from '../../../domain/records';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { updateProfile } from '../../../storage/profileRepository';
import { senderFormSchema } from './review.model';

/** Asks for the parts of her profile that a group email must show. */
export function SenderSheet({ profile, onClose }: { profile: Profile; onClose(): void }) {
  const writeLocally = useLocalWrite();
  const { control, handleSubmit } = useForm({
    defaultValues: { email: profile.email ?? '', address: toAddressInput(profile.address) },
    resolver: zodResolver(senderFormSchema),
  });
  const saveSender = handleSubmit(async (changes) => {
    if ((await writeLocally((transaction) => updateProfile(transaction, changes))).isSaved)
      onClose();
  });

  return (
    <Sheet
      title="Your address"
      subtitle="Shown in your emails. A PO box is fine."
      onClose={onClose}
      footer={<Button label="Save" onPress={saveSender} />}
    >
      <AddressFields formControl={control} name="address" />
      <FormTextField
        formControl={control}
        name="email"
        label="Email for replies"
        onSubmit={saveSender}
        {...INPUT_KINDS.email}
      />
    </Sheet>
  );
}
