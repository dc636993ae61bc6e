import { AxiosError, type AxiosAdapter } from 'axios';

export interface HttpResponse {
  status: number;
  body: string;
}

/** A response, or the axios code of a failure without one. */
export type Outcome = HttpResponse | 'ERR_NETWORK' | 'ECONNABORTED';

/** A request between the app and the server. It moves only when the test advances it. */
export interface Exchange {
  request: { method: string; url: string; headers: object; content?: string };
  /** The `id` of a queued action's request. */
  actionId: string | undefined;
  /** Set once the server has answered. */
  response?: HttpResponse;
  complete(outcome: Outcome): void;
}

export function createAdapter(onRequest: (exchange: Exchange) => void): AxiosAdapter {
  return (config) =>
    new Promise((resolve, reject) => {
      const { method = 'get', url = '', headers, data: content } = config;
      onRequest({
        request: { method: method.toUpperCase(), url, headers, content },
        actionId: url.startsWith('/actions/') ? JSON.parse(content).id : undefined,
        complete(outcome) {
          if (typeof outcome === 'string') return reject(new AxiosError(outcome, outcome, config));
          const { status, body: data } = outcome;
          const response = { config, status, data, statusText: '', headers: {} };
          if (status < 400) resolve(response);
          else reject(new AxiosError(`Status ${status}`, undefined, config, null, response));
        },
      });
    });
}
