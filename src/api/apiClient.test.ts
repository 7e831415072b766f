import { type ApiCall, ApiClient } from './apiClient';
import { NetworkError } from './errors';

const checkHealth: ApiCall<unknown> = (client, options) => client.GET('/health', options);

function createClient(fetch: (request: Request) => Promise<Response>) {
  return new ApiClient({
    apiUrl: 'https://api.example.com',
    network: { fetch, watchConnectivity: () => () => {} },
  });
}

it('aborts a request after 15 seconds', async () => {
  jest.useFakeTimers();
  const onError = jest.fn();
  const client = createClient(
    (request) => new Promise((_, reject) => request.signal.addEventListener('abort', reject)),
  );
  client.sendRequest(checkHealth).catch(onError);

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ isTimeout: true }));
});

it.each([200, 401])('treats an HTML page with status %d as a network error', async (status) => {
  const client = createClient(async () => new Response('<html>Hotel Wi-Fi</html>', { status }));
  await expect(client.sendRequest(checkHealth)).rejects.toBeInstanceOf(NetworkError);
});
