import { z } from 'zod/v3';

import { INPUT_KINDS } from '../../components/form/FormTextField';
import { ValueSheet } from '../../components/form/ValueSheet';
import { Text } from '../../components/Text';
import { isValidEmail } from '../../domain/formFields';

const requiredEmailField = z
  .string()
  .trim()
  .refine(isValidEmail, 'Enter an email like name@example.com');

export interface EmailAddressSheetProps {
  firstName: string;
  /** The address to which the last email failed, or null when she has none. */
  failedEmail: string | null;
  onSave(email: string): Promise<boolean>;
  onClose(): void;
}

export function EmailAddressSheet({
  firstName,
  failedEmail,
  onSave,
  onClose,
}: EmailAddressSheetProps) {
  return (
    <ValueSheet
      title="Email invoice"
      initialText={failedEmail ?? ''}
      schema={requiredEmailField}
      field={{ label: 'Email address', ...INPUT_KINDS.email }}
      saveLabel="Save and send"
      onSave={onSave}
      onClose={onClose}
    >
      <Text color="textMuted">
        {failedEmail
          ? `The last email to ${firstName} may not have gone through. Correct her address, or send it again as it is.`
          : `${firstName} has no email address yet. It will be saved with her details.`}
      </Text>
    </ValueSheet>
  );
}
