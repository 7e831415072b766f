import { startTestServer } from '../../dev/testing/testServer';

export default async function startApi(): Promise<() => Promise<void>> {
  const server = await startTestServer('real');
  process.env.TEST_API_URL = server.apiUrl;
  process.env.TEST_DATABASE_URL = server.databaseUrl ?? '';
  return server.stop;
}
