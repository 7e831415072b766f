import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useFieldArray } from 'react-hook-form';

import { FormTextField, INPUT_KINDS } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { MAX_PHONE_COUNT } from '../../../domain/limits.generated';
import type { CustomerFormControl } from './useCustomerForm';

export function PhoneFields({ control }: { control: CustomerFormControl }) {
  const { fields, append, remove } = useFieldArray({ control, name: 'phones' });
  return fields.map((field, index) => (
    <FormTextField
      key={field.id}
      formControl={control}
      name={`phones.${index}.number`}
      label={index === 0 ? 'Phone' : `Phone ${index + 1}`}
      {...INPUT_KINDS.phone}
      control={
        index === 0 ? (
          <IconButton
            icon={Plus}
            label="Add another phone"
            variant="plain"
            isDisabled={fields.length >= MAX_PHONE_COUNT}
            onPress={() => append({ number: '' })}
          />
        ) : (
          <IconButton
            icon={X}
            label={`Remove phone ${index + 1}`}
            variant="plain"
            onPress={() => remove(index)}
          />
        )
      }
    />
  ));
}
