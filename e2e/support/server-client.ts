import type { APIRequestContext } from '@playwright/test';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls the server from the test, so it also works while the browser is offline. */
export class ServerClient {
  constructor(
    readonly url: string,
    readonly request: APIRequestContext,
    private readonly token?: string,
  ) {}

  withToken(token: string): ServerClient {
    return new ServerClient(this.url, this.request, token);
  }

  /** Resolves to the JSON response, and rejects on an error status. */
  async send<Result = void>(method: Method, path: string, data?: unknown): Promise<Result> {
    const response = await this.request.fetch(`${this.url}${path}`, {
      method,
      data,
      headers: this.token ? { Authorization: `Bearer ${this.token}` } : {},
      timeout: 60_000,
    });
    const text = await response.text();
    if (!response.ok()) throw new Error(`${method} ${path} returned ${response.status()}: ${text}`);
    return text ? JSON.parse(text) : (undefined as Result);
  }
}
