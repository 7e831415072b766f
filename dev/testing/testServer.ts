import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { PYTHON_ENVIRONMENT, PYTHON_PATH } from '../scripts/paths';

export type ApiKind = 'real' | 'fake';

export interface TestServer {
  apiUrl: string;
  /** Null for the fake API. */
  databaseUrl: string | null;
  stop(): Promise<void>;
}

/** Starts an API on a free port. The real one gets a temporary PostgreSQL database. */
export async function startTestServer(kind: ApiKind): Promise<TestServer> {
  const child = spawn(PYTHON_PATH, ['-m', 'dewbook_dev.test_server', kind], {
    env: PYTHON_ENVIRONMENT,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const firstLine = once(createInterface(child.stdout), 'line');
  const [output] = await Promise.race([firstLine, exit]);
  if (typeof output !== 'string')
    throw new Error(`The ${kind} test server exited with code ${output}`);
  return {
    ...JSON.parse(output),
    async stop() {
      child.stdin.end();
      await exit;
    },
  };
}
