import { create, isAxiosError } from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * The only error that a request through `apiClient` rejects with. `code` is the server's error
 * code, or one of these when `status` is null: `network`, `timeout`, `cancelled`.
 */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | null;

  constructor(code: string, status: number | null, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
  }

  /** Whether the same request may succeed later without any change. */
  get isTransient(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

export interface ApiSession {
  token: string;
  /** Called when the server rejects `token`. */
  onRejected: () => void;
}

export const apiClient = create({ timeout: REQUEST_TIMEOUT_MS });

let session: ApiSession | null = null;

export function setApiSession(nextSession: ApiSession | null): void {
  session = nextSession;
}

function getAuthorizationHeader(): string | undefined {
  return session ? `Bearer ${session.token}` : undefined;
}

function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<{ code?: string; message?: string } | undefined>(error)) return error;
  if (error.response) {
    const { data, status } = error.response;
    return new ApiError(data?.code ?? 'http_error', status, data?.message ?? error.message);
  }
  if (error.code === 'ERR_CANCELED') return new ApiError('cancelled', null, error.message);
  const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
  return new ApiError(isTimeout ? 'timeout' : 'network', null, error.message);
}

apiClient.interceptors.request.use((config) => {
  if (session) config.headers.Authorization = getAuthorizationHeader();
  return config;
});

apiClient.interceptors.response.use(
  (response) => {
    // A late response must not refill the stores that sign-out has just cleared.
    if (response.config.headers.Authorization !== getAuthorizationHeader()) {
      throw new ApiError('cancelled', null, 'The session changed during the request.');
    }
    return response;
  },
  (error: unknown) => {
    const isSessionRejected =
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === getAuthorizationHeader();
    if (isSessionRejected) session?.onRejected();
    throw convertToApiError(error);
  },
);

/** For `.catch()` on a request that a later trigger repeats: rethrows anything but an ApiError. */
export function ignoreApiError(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}
