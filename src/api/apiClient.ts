import createClient, { type Client } from 'openapi-fetch';

import type { CoreServices } from '../device/deviceServices';
import { ApiError, NetworkError } from './errors';
import type { components, paths } from './schema.generated';

export const REQUEST_TIMEOUT_MS = 15_000;

export type RequestOptions = { signal: AbortSignal; headers: Record<string, string> };

/** Makes one typed call, such as `(client, options) => client.GET('/health', options)`. */
export type ApiCall<Data> = (
  client: Client<paths>,
  options: RequestOptions,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export class ApiClient {
  private readonly client: Client<paths>;

  constructor({ apiUrl, network }: Pick<CoreServices, 'apiUrl' | 'network'>) {
    this.client = createClient<paths>({ baseUrl: apiUrl, fetch: network.fetch });
  }

  /** Returns the response body, or throws `ApiError` or `NetworkError`. */
  async sendRequest<Data>(
    call: ApiCall<Data>,
    accessToken?: string,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<Data> {
    const { data, error, response } = await this.callWithTimeout(call, accessToken, timeoutMs);
    if (isErrorResponse(error)) throw new ApiError(response.status, error.code, error.field);
    if (response.status >= 500) throw new ApiError(response.status, 'server_error');
    // A captive portal or a proxy can answer with any status, but not with the API's body.
    if (!response.ok || (data === undefined && response.status !== 204)) {
      throw new NetworkError(`Received status ${response.status} without an API response body`);
    }
    return data as Data;
  }

  /** The timeout also covers reading the body. */
  private async callWithTimeout<Data>(
    call: ApiCall<Data>,
    accessToken: string | undefined,
    timeoutMs: number,
  ): ReturnType<ApiCall<Data>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const headers: RequestOptions['headers'] = accessToken
      ? { Authorization: `Bearer ${accessToken}` }
      : {};
    try {
      return await call(this.client, { signal: controller.signal, headers });
    } catch (cause) {
      throw new NetworkError(`The request failed: ${String(cause)}`, controller.signal.aborted);
    } finally {
      clearTimeout(timer);
    }
  }
}

function isErrorResponse(body: unknown): body is components['schemas']['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'field' in body;
}
