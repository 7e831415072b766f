/** An action that a business rule refuses. `message` is shown to the user. */
export class RuleError extends Error {
  override name = 'RuleError';
}
