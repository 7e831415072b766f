export default async function stopApis(): Promise<void> {
  await Promise.all(globalThis.testServers.map((server) => server.stop()));
}
