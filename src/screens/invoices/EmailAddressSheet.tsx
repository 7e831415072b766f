import * as z from 'zod/mini';

import { INPUT_KINDS } from '../../components/form/FormTextField';
import { ValueSheet } from '../../components/form/ValueSheet';
import { Text } from '../../components/Text';
import { isValidEmail } from '../../domain/formFields';

const requiredEmailField = z
  .string()
  .check(z.trim(), z.refine(isValidEmail, 'Enter an email like name@example.com'));

export interface EmailAddressSheetProps {
  firstName: string;
  onSave(email: string): Promise<boolean>;
  onClose(): void;
}

export function EmailAddressSheet({ firstName, onSave, onClose }: EmailAddressSheetProps) {
  return (
    <ValueSheet
      title="Email invoice"
      initialText=""
      schema={requiredEmailField}
      field={{ label: 'Email address', ...INPUT_KINDS.email }}
      saveLabel="Save and send"
      onSave={onSave}
      onClose={onClose}
    >
      <Text color="textMuted">{`${firstName} has no email address yet. It will be saved with her details.`}</Text>
    </ValueSheet>
  );
}
