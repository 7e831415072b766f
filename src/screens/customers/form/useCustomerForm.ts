import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useConfirmation } from '../../../components/ConfirmationProvider';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { pickChangedValues } from '../../../domain/changedValues';
import { formatFullName } from '../../../domain/personName';
import type { Customer } from '../../../domain/records';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import {
  createCustomer,
  deleteCustomer,
  updateCustomer,
} from '../../../storage/customerRepository';
import {
  type CustomerFormInput,
  type CustomerFormOutput,
  customerFormSchema,
  toCustomerFormInput,
} from './customerForm.model';

export type CustomerFormControl = Control<CustomerFormInput, unknown, CustomerFormOutput>;

export function useCustomerForm(customer: Customer | undefined) {
  const navigation = useNavigation();
  const writeLocally = useLocalWrite();
  const confirmAction = useConfirmation();
  const showSnackbar = useSnackbar();
  // A sync can change the customer while the form is open; only her own edits are saved.
  const [initialCustomer] = useState(customer);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toCustomerFormInput(initialCustomer),
    resolver: zodResolver(customerFormSchema),
  });
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty);

  function closeForm(message: string): void {
    releaseDiscardGuard();
    navigation.goBack();
    showSnackbar(message);
  }

  const [saveCustomer, isSaving] = useExclusiveAction(
    handleSubmit(async (details) => {
      const { isSaved } = await writeLocally<unknown>((transaction) =>
        initialCustomer
          ? updateCustomer(transaction, {
              customerId: initialCustomer.id,
              changes: pickChangedValues(initialCustomer, details),
            })
          : createCustomer(transaction, details),
      );
      if (isSaved) closeForm(`${formatFullName(details)} saved`);
    }),
  );

  async function confirmDeletion(target: Customer): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${formatFullName(target)}?`,
      message:
        'Her contact details are erased on all your devices. Her tickets stay in your records.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { isSaved } = await writeLocally((transaction) => deleteCustomer(transaction, target.id));
    if (isSaved) closeForm(`${formatFullName(target)} deleted`);
  }

  return { control, saveCustomer, isSaving, confirmDeletion };
}
