import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText, isRetryable, toApiError } from '@shared/api';
import { showSuccessToast } from '@shared/components';
import { useServices } from '@shared/services';

import {
  getLockSeconds,
  requestCode,
  type SignInIdentity,
  verifyCode,
} from '../services/authService';
import { CODE_LENGTH, extractCodeDigits } from '../services/signInCode';
import { useCountdown } from './useCountdown';

interface CodeEntry {
  code: string;
  /** Submits the code as soon as it is complete. */
  changeCode: (text: string) => void;
  isVerifying: boolean;
  /** Present when the entered code did not reach the server. */
  retryVerification: (() => void) | null;
  wrongCodeCount: number;
  errorMessage: string | null;
  lockSeconds: number;
  resendSeconds: number;
  resendCode: () => void;
  isResending: boolean;
}

export function useCodeEntry(identity: SignInIdentity, firstResendAtMs: number): CodeEntry {
  const { t } = useTranslation('auth');
  const { api, platform, session } = useServices();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [wrongCodeCount, setWrongCodeCount] = useState(0);
  const [resendAtMs, setResendAtMs] = useState(firstResendAtMs);
  const [unlockAtMs, setUnlockAtMs] = useState(0);
  // Autofill can deliver one code twice before the next render.
  const isVerifyingRef = useRef(false);

  function reportError(error: unknown): void {
    const lockSeconds = getLockSeconds(error);
    const { attemptsRemaining } = toApiError(error);
    if (lockSeconds !== null) {
      setUnlockAtMs(Date.now() + lockSeconds * 1000);
    } else if (attemptsRemaining !== undefined) {
      platform.haptics.triggerFeedback('error');
      setWrongCodeCount(count => count + 1);
      setErrorMessage(t('code.wrong', { count: attemptsRemaining }));
    } else {
      setErrorMessage(getErrorText(error));
    }
  }

  const verification = useMutation({
    mutationFn: async (digits: string) =>
      session.startSession(await verifyCode(api, identity, digits, platform.device)),
    onError: error => {
      isVerifyingRef.current = false;
      if (getLockSeconds(error) !== null || !isRetryable(toApiError(error))) setCode('');
      reportError(error);
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode(api, identity),
    onMutate: () => setErrorMessage(null),
    onSuccess: result => {
      setResendAtMs(result.resendAtMs);
      if (!result.isNewCode) return;
      setCode('');
      showSuccessToast(t('code.resent'));
    },
    onError: reportError,
  });

  function changeCode(text: string): void {
    if (isVerifyingRef.current) return;
    const digits = extractCodeDigits(text);
    setCode(digits);
    if (digits.length < CODE_LENGTH) return;
    isVerifyingRef.current = true;
    setErrorMessage(null);
    verification.mutate(digits);
  }

  const canRetry = verification.isError && code.length === CODE_LENGTH;
  return {
    code,
    changeCode,
    isVerifying: verification.isPending,
    retryVerification: canRetry ? () => changeCode(code) : null,
    wrongCodeCount,
    errorMessage,
    lockSeconds: useCountdown(unlockAtMs),
    resendSeconds: useCountdown(resendAtMs),
    resendCode: () => resend.mutate(),
    isResending: resend.isPending,
  };
}
