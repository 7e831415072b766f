/** `npm run dev`: prepares the dev database, then runs the API, the worker and Expo. */
import concurrently from 'concurrently';
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import { getApiPort } from '../ports';
import { PYTHON_ENVIRONMENT, PYTHON_PATH } from './paths';

const bundlerPort = Number(process.env.DEV_PORT ?? 8081);
const apiPort = getApiPort(bundlerPort);

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function checkPrerequisites(): Promise<void> {
  if (Number.parseInt(process.versions.node, 10) < 24) {
    exitWithMessage(`Node 24 or later is required; this is ${process.version}.`);
  }
  if (!existsSync(PYTHON_PATH) || spawnSync(PYTHON_PATH, ['-c', 'import fastapi']).status !== 0) {
    exitWithMessage(
      "The server's packages are missing. Run: (cd server && uv venv --allow-existing && uv pip sync requirements-dev.lock)",
    );
  }
  for (const port of [bundlerPort, apiPort]) {
    if (!(await isPortFree(port))) exitWithMessage(`Port ${port} is in use. Set DEV_PORT.`);
  }
}

async function main(): Promise<void> {
  await checkPrerequisites();
  const preparation = spawnSync(PYTHON_PATH, ['-m', 'dewbook_dev.prepare'], {
    env: PYTHON_ENVIRONMENT,
    stdio: 'inherit',
  });
  if (preparation.status !== 0) process.exit(1);
  console.log(`App preview: http://localhost:${bundlerPort}`);
  console.log(`Company tool: http://localhost:${apiPort}/tool/`);

  const python = 'server/.venv/bin/python';
  const { result } = concurrently(
    [
      {
        name: 'api',
        // Listens on every interface, so that a phone on the same network can connect.
        command: `${python} -m uvicorn --factory dewbook_dev.api:create_dev_app --host 0.0.0.0 --port ${apiPort} --reload --reload-dir server/dewbook --log-level warning --timeout-graceful-shutdown 1`,
        env: PYTHON_ENVIRONMENT,
      },
      { name: 'worker', command: `${python} -m dewbook_dev.worker`, env: PYTHON_ENVIRONMENT },
      // `raw` gives Expo the terminal, which it needs for its QR code and keyboard shortcuts.
      // Without `--dev-client` the code opens Expo Go, which lacks the app's native modules.
      { name: 'app', command: `expo start dev --dev-client --port ${bundlerPort}`, raw: true },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  await result.catch(() => process.exit(1));
}

void main();
