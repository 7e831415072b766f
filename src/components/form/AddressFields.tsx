import type { FieldPath, FieldValues } from 'react-hook-form';

import type { AddressInput } from '../../domain/formFields';
import { Stack } from '../Stack';
import { type FormFieldBinding, FormTextField, INPUT_KINDS } from './FormTextField';

/** `name` refers to an `addressField` of the form's schema. */
export function AddressFields<Values extends FieldValues>({
  formControl,
  name,
}: FormFieldBinding<Values>) {
  const bindPart = (part: keyof AddressInput) => ({
    formControl,
    name: `${name}.${part}` as FieldPath<Values>,
  });
  return (
    <>
      <FormTextField {...bindPart('street')} label="Street" {...INPUT_KINDS.name} />
      <FormTextField {...bindPart('city')} label="City" {...INPUT_KINDS.name} />
      <Stack direction="row">
        <FormTextField
          {...bindPart('region')}
          label="State"
          flex={1}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          {...bindPart('postalCode')}
          label="ZIP code"
          flex={1}
          keyboardType="numbers-and-punctuation"
          autoCapitalize="characters"
        />
      </Stack>
    </>
  );
}
