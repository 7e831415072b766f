import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { PYTHON_ENVIRONMENT, PYTHON_PATH } from '../scripts/paths';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** The port stays unbound, so pass an earlier result as `excludedPort` until its server starts. */
export async function findFreePort(excludedPort?: number): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port === excludedPort ? findFreePort(excludedPort) : port;
}

/** Polls `getValue`, and returns its first truthy result. */
export async function waitUntil<Value>(
  description: string,
  getValue: () => Promise<Value | undefined> | Value | undefined,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() <= deadline) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}

function isListening(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, '127.0.0.1');
    socket
      .once('error', () => resolve(false))
      .once('connect', () => socket.end(() => resolve(true)));
  });
}

/** A server on a loopback port that a test can stop and start again. */
export class ServerProcess {
  private child: ChildProcess | null = null;

  constructor(
    readonly port: number,
    private readonly command: [executable: string, ...args: string[]],
    private readonly options: SpawnOptions = {},
  ) {}

  async start(): Promise<void> {
    if (this.child) return;
    const [executable, ...args] = this.command;
    this.child = spawn(executable, args, { stdio: 'ignore', ...this.options });
    await once(this.child, 'spawn');
    await waitUntil(`${executable} on port ${this.port}`, () => isListening(this.port));
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const { child } = this;
    this.child = null;
    if (child?.kill(signal)) await once(child, 'exit');
  }
}

interface ApiProcessOptions {
  /** A function that returns the ASGI application, as `module:name`. */
  factory: string;
  environment: Record<string, string>;
  workerCount?: number;
}

export async function startApiProcess({
  factory,
  environment,
  workerCount = 1,
}: ApiProcessOptions): Promise<ServerProcess> {
  const port = await findFreePort();
  const api = new ServerProcess(
    port,
    [
      PYTHON_PATH,
      '-m',
      'uvicorn',
      '--factory',
      factory,
      `--port=${port}`,
      `--workers=${workerCount}`,
      '--no-access-log',
      '--timeout-keep-alive=75',
      '--timeout-graceful-shutdown=1',
    ],
    { env: { ...PYTHON_ENVIRONMENT, ...environment } },
  );
  await api.start();
  return api;
}
