import { z } from 'zod/v3';

import { ApiError, NetworkError } from '../../api/errors';

export const SIGN_OUT_FAILURE_MESSAGE = 'Signing out did not finish. Please try again.';

export const signInSchema = z.object({
  companyAccountId: z.string().trim().min(1, 'Enter your account ID'),
  password: z.string().min(1, 'Enter your password'),
});

export function isCredentialsError(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 401 || error.status === 422);
}

export function describeSignInError(error: unknown, hasSignedInBefore: boolean): string {
  if (error instanceof NetworkError) {
    return hasSignedInBefore ? 'Connect to sign in again' : 'Connect to sign in the first time';
  }
  if (!(error instanceof ApiError)) return 'Your phone could not save the sign-in. Try again.';
  if (isCredentialsError(error)) return 'Check your ID and password';
  if (error.status === 429) return 'Too many tries. Wait 15 minutes, then try again.';
  return 'Sign-in is not available right now. Try again in a few minutes.';
}
