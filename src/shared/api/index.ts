export { ApiError, createTransferError, isRetryable, toApiError } from './ApiError';
export type { ApiErrorKind } from './ApiError';
export { createApiClient, formatAuthorization } from './client';
export type { ApiClient, Credentials } from './client';
export { getErrorText } from './getErrorText';
export type * from './types';
