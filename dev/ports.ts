/** The dev API listens next to the bundler, so the app finds it from the address it loaded from. */
export function getApiPort(bundlerPort: number): number {
  return bundlerPort + 1;
}
