import { isAxiosError, isCancel } from 'axios';

import type { TransferResponse } from '@platform';

import type { ErrorBody, ErrorCode } from './types';

/** `refused` is a 4xx response. `unreachable` is a timeout, a DNS failure or a 5xx response. */
export type ApiErrorKind = 'refused' | 'unreachable' | 'offline' | 'cancelled';

interface ApiErrorDetails {
  status?: number;
  code?: ErrorCode;
  retryAfterSeconds?: number;
  attemptsRemaining?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: ErrorCode;
  readonly retryAfterSeconds?: number;
  readonly attemptsRemaining?: number;
  readonly cause?: unknown;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(`API request failed: kind=${kind} status=${details.status} code=${details.code}`);
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.retryAfterSeconds = details.retryAfterSeconds;
    this.attemptsRemaining = details.attemptsRemaining;
    this.cause = details.cause;
  }
}

/** `body` is the parsed response body, which a reverse proxy may have written. */
function createResponseError(status: number, body: unknown, retryAfterSeconds?: number): ApiError {
  const { code, attemptsRemaining } = (body ?? {}) as Partial<ErrorBody>;
  return new ApiError(status >= 500 ? 'unreachable' : 'refused', {
    status,
    code,
    attemptsRemaining,
    retryAfterSeconds,
  });
}

/** A reverse proxy's error page is not JSON. */
function parseErrorBody(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return null;
  }
}

export function createTransferError({
  status,
  body,
  retryAfterSeconds,
}: TransferResponse): ApiError {
  return createResponseError(status, parseErrorBody(body), retryAfterSeconds);
}

export function toApiError(error: unknown, isOnline = true): ApiError {
  if (error instanceof ApiError) return error;
  if (isAxiosError(error) && error.response) {
    const { status, data, headers } = error.response;
    return createResponseError(status, data, Number(headers['retry-after']) || undefined);
  }
  if (isCancel(error)) return new ApiError('cancelled');
  return new ApiError(isOnline ? 'unreachable' : 'offline', { cause: error });
}

/** Reports whether the same request may succeed later. */
export function isRetryable(error: ApiError): boolean {
  return error.kind === 'unreachable' || error.kind === 'offline' || error.status === 429;
}
