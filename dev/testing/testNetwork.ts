import type { Network } from '../../src/device/network';
import { nodeFetch } from './testAccount';

export type Interceptor = (
  request: Request,
  forwardRequest: () => Promise<Response>,
) => Promise<Response>;

/** Real HTTP with a switchable connection and injectable faults. */
export class TestNetwork implements Network {
  readonly requestedPaths: string[] = [];
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();
  private readonly interceptors: { path: string; intercept: Interceptor }[] = [];
  private readonly pendingResponses = new Set<Promise<Response>>();

  fetch = async (request: Request): Promise<Response> => {
    if (!this.isConnected) throw new TypeError('Network request failed');
    const { pathname } = new URL(request.url);
    this.requestedPaths.push(pathname);
    const index = this.interceptors.findIndex(({ path }) => path === pathname);
    const [interceptor] = index >= 0 ? this.interceptors.splice(index, 1) : [];
    const forwardRequest = () => nodeFetch(request);
    const response = interceptor
      ? interceptor.intercept(request, forwardRequest)
      : forwardRequest();
    this.pendingResponses.add(response);
    return response.finally(() => this.pendingResponses.delete(response));
  };

  /** The app does not await every request, and a pending one keeps its timeout running. */
  async waitForPendingRequests(): Promise<void> {
    await Promise.allSettled(this.pendingResponses);
  }

  watchConnectivity(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach((listener) => listener(isConnected));
  }

  /** Handles the next request to `path` that no earlier interceptor takes. */
  interceptOnce(path: string, intercept: Interceptor): void {
    this.interceptors.push({ path, intercept });
  }

  clearInterceptors(): void {
    this.interceptors.length = 0;
  }

  /** The next request to `path` reaches the server, and its reply is lost. */
  dropNextReply(path: string): void {
    this.interceptOnce(path, async (_, forwardRequest) => {
      await (await forwardRequest()).text();
      throw new TypeError('Network request failed');
    });
  }

  failNextRequest(path: string, status: number, code: string): void {
    this.interceptOnce(path, async () =>
      Response.json({ code, message: code, field: null }, { status }),
    );
  }
}
