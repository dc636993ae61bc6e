import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

import { apiClient } from '@/lib/api/client';

import { getFakeServices } from './fake-services';

export type RecordedRequest = {
  /** The method and the path, such as `POST /actions/done`. */
  route: string;
  body: Record<string, unknown>;
  params: Record<string, unknown>;
  authorization: unknown;
};

/** Returns the response body, or throws a FakeHttpError. */
export type RouteHandler = (request: RecordedRequest) => unknown;

/** A null `status` is a lost connection. */
export class FakeHttpError extends Error {
  constructor(
    readonly status: number | null,
    readonly code = 'error',
  ) {
    super(code);
  }
}

export function failWith(status: number | null, code?: string): RouteHandler {
  return () => {
    throw new FakeHttpError(status, code);
  };
}

function buildResponse(config: InternalAxiosRequestConfig, status: number, data: unknown) {
  return { config, status, data, statusText: '', headers: {} } satisfies AxiosResponse;
}

/**
 * Answers `apiClient` requests from `routes`, which a test may change at any time. Any other route
 * answers 204. Requests fail, and are not recorded, while the fake network is offline.
 */
export function installFakeApi(routes: Record<string, RouteHandler> = {}) {
  const requests: RecordedRequest[] = [];

  apiClient.defaults.adapter = async (config) => {
    try {
      if (!getFakeServices().network.isOnline()) throw new FakeHttpError(null);
      const request = {
        route: `${config.method?.toUpperCase()} ${config.url}`,
        body: typeof config.data === 'string' ? JSON.parse(config.data) : {},
        params: config.params ?? {},
        authorization: config.headers.Authorization,
      };
      requests.push(request);
      const data = await routes[request.route]?.(request);
      return buildResponse(config, data === undefined ? 204 : 200, data);
    } catch (error) {
      if (!(error instanceof FakeHttpError)) throw error;
      const { status, code, message } = error;
      const response = status ? buildResponse(config, status, { code, message }) : undefined;
      throw new AxiosError(
        message,
        response ? 'ERR_BAD_RESPONSE' : 'ERR_NETWORK',
        config,
        null,
        response,
      );
    }
  };
  return { routes, requests };
}
