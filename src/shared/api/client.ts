import axios, { type AxiosAdapter, type AxiosInstance, isAxiosError } from 'axios';

import { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** An axios instance that rejects with `ApiError`. */
export type ApiClient = AxiosInstance;

export interface Credentials {
  serverUrl: string;
  token: string | null;
}

interface ApiClientOptions {
  adapter?: AxiosAdapter;
  getCredentials: () => Credentials;
  isOnline: () => boolean;
  /** Called for a 401 response to a request that carried the current token. */
  onUnauthorized: () => void;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

/** A request that sets its own `baseURL` never receives the session token. */
export function createApiClient(options: ApiClientOptions): {
  api: ApiClient;
  cancelRequests: () => void;
} {
  const api = axios.create({ timeout: REQUEST_TIMEOUT_MS, adapter: options.adapter });
  const activeRequests = new Map<unknown, AbortController>();

  api.interceptors.request.use(
    request => {
      const { serverUrl, token } = options.getCredentials();
      if (request.baseURL === undefined) {
        request.baseURL = serverUrl;
        if (token) request.headers.Authorization = formatAuthorization(token);
      }
      const controller = new AbortController();
      if (request.signal?.aborted) controller.abort();
      request.signal?.addEventListener?.('abort', () => controller.abort());
      activeRequests.set(controller.signal, controller);
      request.signal = controller.signal;
      return request;
    },
    null,
    { synchronous: true },
  );

  api.interceptors.response.use(
    response => {
      activeRequests.delete(response.config.signal);
      return response;
    },
    (error: unknown) => {
      const request = isAxiosError(error) ? error.config : undefined;
      activeRequests.delete(request?.signal);
      const apiError = toApiError(error, options.isOnline());
      const { token } = options.getCredentials();
      const hasCurrentToken =
        token && request?.headers.Authorization === formatAuthorization(token);
      if (apiError.status === 401 && hasCurrentToken) options.onUnauthorized();
      throw apiError;
    },
  );

  function cancelRequests(): void {
    activeRequests.forEach(controller => controller.abort());
    activeRequests.clear();
  }

  return { api, cancelRequests };
}
