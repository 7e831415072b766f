import { z } from 'zod/v3';

import {
  addressField,
  createRequiredTextField,
  emailField,
  phoneField,
  toAddressInput,
} from '../../../domain/formFields';
import { MAX_NAME_LENGTH } from '../../../domain/limits.generated';
import type { Profile } from '../../../domain/records';

export const profileFormSchema = z.object({
  displayName: createRequiredTextField(2 * MAX_NAME_LENGTH, 'Enter your name'),
  email: emailField,
  phone: phoneField,
  address: addressField,
});

export function toProfileFormInput(profile: Profile): z.input<typeof profileFormSchema> {
  return {
    displayName: profile.displayName,
    email: profile.email ?? '',
    phone: profile.phone ?? '',
    address: toAddressInput(profile.address),
  };
}
