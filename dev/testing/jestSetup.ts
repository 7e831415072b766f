import { disposeTestDevices } from './openDevices';

let consoleSpies: jest.SpyInstance[];

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
});

afterEach(async () => {
  jest.useRealTimers();
  await disposeTestDevices();
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  // A test that expects a message checks it, then clears the spy.
  expect(messages).toEqual([]);
});
