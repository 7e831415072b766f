/** The API did not answer: no connection, a timeout, or a reply from something else. */
export class NetworkError extends Error {
  override name = 'NetworkError';

  constructor(
    message: string,
    readonly isTimeout = false,
  ) {
    super(message);
  }
}

/** The API answered with an error status and one of its stable codes. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    readonly field: string | null = null,
  ) {
    super(`The API answered ${status} with code "${code}"`);
  }
}

/** The refresh token was refused, so a new sign-in is required. */
export class SessionExpiredError extends Error {
  override name = 'SessionExpiredError';
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
