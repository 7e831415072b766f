import { execFileSync, type SpawnOptions, spawnSync } from 'node:child_process';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PYTHON_ENVIRONMENT, PYTHON_PATH, SERVER_DIRECTORY } from '../scripts/paths';
import { findFreePort, ServerProcess, startApiProcess, waitUntil } from './processes';

// PostgreSQL refuses to run as root.
const POSTGRES_USER: SpawnOptions =
  process.getuid?.() === 0 ? { uid: 65534, gid: 65534, cwd: '/' } : {};

function getPostgresProgram(name: string): string {
  return path.join(execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim(), name);
}

/** Starts PostgreSQL, Redis and the API for one test file, which may then stop or kill them. */
export async function startPrivateStack() {
  const directory = mkdtempSync(path.join(tmpdir(), 'dewbook-stack-'));
  chmodSync(directory, 0o777);
  const dataDirectory = path.join(directory, 'postgres');
  execFileSync(
    getPostgresProgram('initdb'),
    [
      '--no-sync',
      '--auth=trust',
      '--username=dewbook',
      '--encoding=UTF8',
      '--locale=C',
      dataDirectory,
    ],
    POSTGRES_USER,
  );

  const postgresPort = await findFreePort();
  const redisPort = await findFreePort(postgresPort);
  const databaseUrl = `postgresql://dewbook@127.0.0.1:${postgresPort}/postgres`;
  const postgres = new ServerProcess(
    postgresPort,
    [
      getPostgresProgram('postgres'),
      '-D',
      dataDirectory,
      '-p',
      `${postgresPort}`,
      '-h',
      '127.0.0.1',
      '-k',
      directory,
    ],
    POSTGRES_USER,
  );
  const redis = new ServerProcess(redisPort, [
    'redis-server',
    '--bind',
    '127.0.0.1',
    '--port',
    `${redisPort}`,
    '--dir',
    directory,
  ]);
  const environment = {
    DATABASE_URL: databaseUrl,
    REDIS_URL: `redis://127.0.0.1:${redisPort}`,
    JWT_SECRET: 'a-secret-for-the-operator-commands-of-tests',
  };

  async function startServices(): Promise<void> {
    await Promise.all([postgres.start(), redis.start()]);
    await waitUntil(
      'PostgreSQL',
      () => spawnSync(getPostgresProgram('pg_isready'), ['-d', databaseUrl]).status === 0,
    );
  }

  function runPythonModule(...args: string[]): void {
    execFileSync(PYTHON_PATH, ['-m', ...args], {
      cwd: SERVER_DIRECTORY,
      env: { ...PYTHON_ENVIRONMENT, ...environment },
    });
  }

  await startServices();
  runPythonModule('alembic', 'upgrade', 'head');
  const api = await startApiProcess({
    factory: 'dewbook_dev.bench_app:create_bench_app',
    environment,
  });

  return {
    api,
    postgres,
    redis,
    apiUrl: `http://127.0.0.1:${api.port}`,
    runPythonModule,
    /** The command line of a PostgreSQL client program, such as `psql`, for this database. */
    getClientCommand: (name: string, ...args: string[]): [string, string[]] => [
      getPostgresProgram(name),
      [`--dbname=${databaseUrl}`, ...args],
    ],
    /** Starts whatever is stopped. */
    async startAll(): Promise<void> {
      await startServices();
      await api.start();
    },
    async dispose(): Promise<void> {
      await Promise.all([api.stop(), redis.stop(), postgres.stop('SIGINT')]);
      rmSync(directory, { recursive: true });
    },
  };
}

export type PrivateStack = Awaited<ReturnType<typeof startPrivateStack>>;
