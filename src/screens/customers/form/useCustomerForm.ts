import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useState } from 'react';
import { type Control, useForm } from 'react-hook-form';

import { useConfirmation } from '../../../components/ConfirmationProvider';
import { pickChangedValues } from '../../../domain/changedValues';
import { formatFullName } from '../../../domain/personName';
import type { Customer } from '../../../domain/records';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import type { StackRoutes } from '../../../navigation/routes';
import {
  createCustomer,
  deleteCustomer,
  updateCustomer,
} from '../../../storage/customerRepository';
import type { Transaction } from '../../../storage/database';
import { createNotes } from '../../../storage/noteRepository';
import {
  type CustomerFormInput,
  type CustomerFormOutput,
  customerFormSchema,
  toCustomerFormInput,
} from './customerForm.model';

export type CustomerFormControl = Control<CustomerFormInput, unknown, CustomerFormOutput>;

export function useCustomerForm(customer: Customer | undefined) {
  const navigation = useNavigation<NativeStackNavigationProp<StackRoutes>>();
  const confirmAction = useConfirmation();
  // A sync can change the customer while the form is open; only her own edits are saved.
  const [initialCustomer] = useState(customer);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: toCustomerFormInput(initialCustomer),
    resolver: zodResolver(customerFormSchema),
  });
  const submitForm = useFormSubmission(formState.isDirty);

  async function writeValues(
    transaction: Transaction,
    { note, ...details }: CustomerFormOutput,
  ): Promise<void> {
    const customerId = initialCustomer?.id ?? (await createCustomer(transaction, details));
    if (initialCustomer) {
      const changes = pickChangedValues(initialCustomer, details);
      await updateCustomer(transaction, { customerId, changes });
    }
    if (note) await createNotes(transaction, [{ customerId, body: note }]);
  }

  const [saveCustomer, isSaving] = useExclusiveAction(
    handleSubmit((values) =>
      submitForm({
        operation: (transaction) => writeValues(transaction, values),
        message: `${formatFullName(values)} saved`,
      }),
    ),
  );

  async function confirmDeletion(target: Customer): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${formatFullName(target)}?`,
      message:
        'Her contact details, tags, notes and reminders are erased on all your devices. Her tickets and payments stay in your records.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'CustomerDetail';
    await submitForm({
      operation: (transaction) => deleteCustomer(transaction, target.id),
      message: `${formatFullName(target)} deleted`,
      closedScreenCount: isAboveDetail ? 2 : 1,
    });
  }

  return { control, saveCustomer, isSaving, confirmDeletion };
}
