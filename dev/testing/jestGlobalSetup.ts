import { startTestServer, type TestServer } from './testServer';

declare global {
  var testServers: TestServer[];
}

export default async function startApis(): Promise<void> {
  const [realServer, fakeServer] = await Promise.all([
    startTestServer('real'),
    startTestServer('fake'),
  ]);
  globalThis.testServers = [realServer, fakeServer];
  process.env.TEST_API_URL = realServer.apiUrl;
  process.env.TEST_FAKE_API_URL = fakeServer.apiUrl;
}
