import type { DeviceInformation } from '@platform';
import { type ApiClient, type Session, toApiError } from '@shared/api';

const RESEND_DELAY_SECONDS = 60;
const LOCK_SECONDS = 15 * 60;

export interface SignInIdentity {
  contact: string;
  invitationCode?: string;
}

/** Resolves to whether a Porchlight server answers at `serverUrl`. Rejects only while offline. */
export async function checkServer(api: ApiClient, serverUrl: string): Promise<boolean> {
  try {
    const { data } = await api.get<{ status?: unknown }>('/healthz', { baseURL: serverUrl });
    return typeof data.status === 'string';
  } catch (error) {
    if (toApiError(error).kind === 'offline') throw error;
    return false;
  }
}

export async function checkInvitation(
  api: ApiClient,
  code: string,
  contact: string,
): Promise<void> {
  await api.post('/invitations/check', { code, contact });
}

export interface CodeRequestResult {
  /** False when a code from the last minute is still the valid one. */
  isNewCode: boolean;
  resendAtMs: number;
}

export async function requestCode(
  api: ApiClient,
  identity: SignInIdentity,
): Promise<CodeRequestResult> {
  try {
    await api.post('/auth/code', identity);
    return { isNewCode: true, resendAtMs: Date.now() + RESEND_DELAY_SECONDS * 1000 };
  } catch (error) {
    const { code, retryAfterSeconds = RESEND_DELAY_SECONDS } = toApiError(error);
    if (code !== 'code_resend_too_soon') throw error;
    return { isNewCode: false, resendAtMs: Date.now() + retryAfterSeconds * 1000 };
  }
}

export async function verifyCode(
  api: ApiClient,
  identity: SignInIdentity,
  code: string,
  { operatingSystem, label }: DeviceInformation,
): Promise<Session> {
  const device = { platform: operatingSystem, label };
  return (await api.post<Session>('/auth/verify', { ...identity, code, device })).data;
}

/** Returns the remaining seconds when `error` reports a sign-in lock, or else null. */
export function getLockSeconds(error: unknown): number | null {
  const { code, retryAfterSeconds = LOCK_SECONDS } = toApiError(error);
  return code === 'sign_in_locked' ? retryAfterSeconds : null;
}
