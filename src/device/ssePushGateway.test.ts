import type { OpenEventStream, PushEvent } from './pushGateway';
import { SsePushGateway } from './ssePushGateway';

interface Connection {
  signal: AbortSignal;
  sendText(text: string): Promise<void>;
  close(): void;
}

const FIRST_RETRY_MS = 2000;

let connections: Connection[];
let events: PushEvent[];
let unregister: () => void;

const openStream: OpenEventStream = async (signal) =>
  new ReadableStream({
    start(controller) {
      signal.addEventListener('abort', () => controller.error(new Error('Aborted')));
      connections.push({
        signal,
        close: () => controller.close(),
        sendText(text) {
          controller.enqueue(new TextEncoder().encode(text));
          return jest.advanceTimersByTimeAsync(0);
        },
      });
    },
  });

function getLastConnection(): Connection {
  const connection = connections.at(-1);
  if (!connection) throw new Error('No stream was opened');
  return connection;
}

function registerGateway(open = openStream): void {
  const gateway = new SsePushGateway();
  gateway.onReceive((event) => events.push(event));
  unregister = gateway.register(open);
}

beforeEach(() => {
  jest.useFakeTimers();
  connections = [];
  events = [];
});
afterEach(() => unregister());

it('emits an event that arrives in two chunks', async () => {
  registerGateway();
  await getLastConnection().sendText('event: sy');
  await getLastConnection().sendText('nc\r\ndata: {}\r\n\r\n');
  expect(events).toEqual([{ type: 'sync' }]);
});

it('ignores heartbeats and unknown events', async () => {
  registerGateway();
  await getLastConnection().sendText(': ping\n\nevent: unknown\ndata: {}\n\n');
  expect(events).toEqual([]);
});

it('reconnects after the server ends the stream', async () => {
  registerGateway();
  getLastConnection().close();
  await jest.advanceTimersByTimeAsync(FIRST_RETRY_MS);
  expect(connections).toHaveLength(2);
});

it('reconnects when the heartbeats stop', async () => {
  registerGateway();
  await jest.advanceTimersByTimeAsync(45_000 + FIRST_RETRY_MS);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('stays connected while heartbeats arrive', async () => {
  registerGateway();
  for (let index = 0; index < 10; index += 1) {
    await jest.advanceTimersByTimeAsync(15_000);
    await getLastConnection().sendText(': ping\n\n');
  }
  expect(connections).toHaveLength(1);
});

it('backs off while connections fail', async () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(1).mockReturnValueOnce(1).mockReturnValueOnce(1);
  const failToOpen = jest.fn(() => Promise.reject(new Error('Network request failed')));
  registerGateway(failToOpen);
  await jest.advanceTimersByTimeAsync(2000 + 4000 + 7999);
  expect(failToOpen).toHaveBeenCalledTimes(3);
});

it('closes the stream for good when unregistered', async () => {
  registerGateway();
  unregister();
  await jest.advanceTimersByTimeAsync(600_000);
  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
