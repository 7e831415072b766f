import { Controller } from 'react-hook-form';

import { Card } from '../../../components/Card';
import { Chip, ChipGroup } from '../../../components/Chip';
import { AddressFields } from '../../../components/form/AddressFields';
import { Field } from '../../../components/form/Field';
import { FormTextField, INPUT_KINDS } from '../../../components/form/FormTextField';
import { QueryScreen } from '../../../components/QueryScreen';
import { SectionTitle } from '../../../components/SectionTitle';
import { ToggleSettingRow } from '../../../components/ToggleSettingRow';
import type { Customer } from '../../../domain/records';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import type { StackScreenProps } from '../../../navigation/routes';
import { getCustomer } from '../../../storage/customerRepository';
import { RecordFormScreen } from '../RecordFormScreen';
import { AnnualDateField } from './AnnualDateField';
import { SKIN_TYPES } from './customerForm.model';
import { DuplicateWarning } from './DuplicateWarning';
import { PhoneFields } from './PhoneFields';
import { useCustomerForm } from './useCustomerForm';

export function CustomerFormScreen({ route }: StackScreenProps<'CustomerForm'>) {
  const customerId = route.params?.customerId;
  return customerId ? <StoredCustomerForm customerId={customerId} /> : <CustomerForm />;
}

function StoredCustomerForm({ customerId }: { customerId: string }) {
  return (
    <QueryScreen title="Edit customer" query={useLocalQuery(getCustomer, customerId)}>
      {(customer) => <CustomerForm key={customer.id} customer={customer} />}
    </QueryScreen>
  );
}

function CustomerForm({ customer }: { customer?: Customer }) {
  const { control, saveCustomer, isSaving, confirmDeletion } = useCustomerForm(customer);
  // The company's tool can store a skin type that is not one of ours.
  const skinTypes = [
    ...new Set([...SKIN_TYPES, ...(customer?.skinType ? [customer.skinType] : [])]),
  ];
  return (
    <RecordFormScreen
      noun="customer"
      warning={<DuplicateWarning control={control} excludedId={customer?.id} />}
      isSaving={isSaving}
      onSave={saveCustomer}
      onDelete={customer && (() => confirmDeletion(customer))}
    >
      <FormTextField
        formControl={control}
        name="firstName"
        label="First name"
        autoFocus={!customer}
        {...INPUT_KINDS.name}
      />
      <FormTextField
        formControl={control}
        name="lastName"
        label="Last name"
        {...INPUT_KINDS.name}
      />
      <PhoneFields control={control} />
      <FormTextField formControl={control} name="email" label="Email" {...INPUT_KINDS.email} />

      <SectionTitle title="Address" />
      <AddressFields formControl={control} name="address" />

      <SectionTitle title="About her" />
      <AnnualDateField control={control} name="birthday" label="Birthday" />
      <AnnualDateField control={control} name="anniversary" label="Anniversary" />
      <Controller
        control={control}
        name="skinType"
        render={({ field: { value, onChange } }) => (
          <Field label="Skin type">
            <ChipGroup>
              {skinTypes.map((skinType) => (
                <Chip
                  key={skinType}
                  label={skinType}
                  isSelected={skinType === value}
                  onPress={() => onChange(skinType === value ? null : skinType)}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
      />
      <FormTextField
        formControl={control}
        name="note"
        label={customer ? 'Add a note' : 'Notes'}
        placeholder="Her likes, allergies or news"
        multiline
      />
      <Controller
        control={control}
        name="isSmsOptedOut"
        render={({ field: { value, onChange } }) => (
          <Card>
            <ToggleSettingRow
              title="Do not text"
              subtitle="Leaves her out of group texts"
              value={value}
              onChange={onChange}
            />
          </Card>
        )}
      />
    </RecordFormScreen>
  );
}
