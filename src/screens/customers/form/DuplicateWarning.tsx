import { StackActions, useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useFormState, useWatch } from 'react-hook-form';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { isValidEmail } from '../../../domain/formFields';
import { formatFullName } from '../../../domain/personName';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { findDuplicateCustomer } from '../../../storage/customerRepository';
import type { CustomerFormControl } from './useCustomerForm';

interface DuplicateWarningProps {
  control: CustomerFormControl;
  /** The customer whom the form edits. */
  excludedId?: string;
}

/**
 * Relatives can share a phone or an email address, so the warning does not prevent saving and
 * appears only after one of those fields is edited.
 */
export function DuplicateWarning({ control, excludedId }: DuplicateWarningProps) {
  const navigation = useNavigation();
  const [phones, emailText] = useWatch({ control, name: ['phones', 'email'] });
  const { dirtyFields } = useFormState({ control, name: ['phones', 'email'] });
  const isEdited = dirtyFields.email || dirtyFields.phones?.some((phone) => phone?.number);
  const email = emailText.trim();
  const { data: duplicate } = useLocalQuery(findDuplicateCustomer, {
    phones: phones.map(({ number }) => number),
    email: isValidEmail(email) ? email : null,
    excludedId,
  });
  if (!duplicate || !isEdited) return null;

  const name = formatFullName(duplicate);
  const fieldName = duplicate.email?.toLowerCase() === email.toLowerCase() ? 'email' : 'phone';
  return (
    <Banner icon={UsersRound} tone="warning" message={`${name} already has this ${fieldName}.`}>
      <Button
        label="Open"
        accessibilityLabel={`Open ${name}`}
        variant="text"
        isCompact
        onPress={() =>
          navigation.dispatch(StackActions.push('CustomerDetail', { customerId: duplicate.id }))
        }
      />
    </Banner>
  );
}
