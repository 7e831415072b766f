import { startTestServer } from '../../dev/testing/testServer';

/** Returns a time zone in which it is between 12:00 and 13:00 now. `Etc/GMT+5` is UTC-5. */
function getNoonTimeZone(): string {
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

export default async function startApi(): Promise<() => Promise<void>> {
  // The API, the workers and Chromium inherit it, so the local date cannot change during a run.
  process.env.TZ = getNoonTimeZone();
  const server = await startTestServer('real');
  process.env.TEST_API_URL = server.apiUrl;
  process.env.TEST_DATABASE_URL = server.databaseUrl ?? '';
  return server.stop;
}
