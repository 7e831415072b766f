import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process.env`, and only the real one affects `Date`. */
const nodeProcess: NodeJS.Process = runInThisContext('process');

export function setTimeZone(timeZone: string): void {
  nodeProcess.env.TZ = timeZone;
}

/** Runs each test of the enclosing block in `timeZone`, and restores the original one. */
export function runTestsInTimeZone(timeZone: string): void {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeEach(() => setTimeZone(timeZone));
  afterEach(() => setTimeZone(originalTimeZone));
}
