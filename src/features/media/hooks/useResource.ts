import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@shared/services';

export interface Resource<Value> {
  value?: Value;
  error?: unknown;
  retry: () => void;
}

/**
 * Loads one value per `key`, or none while `key` is null, and retries a failure on reconnect.
 * Unlike a query, it keeps nothing: the signal aborts when `key` changes or the caller unmounts,
 * also after a success, so that `load` can release what it created.
 */
export function useResource<Value>(
  key: string | null,
  load: (signal: AbortSignal) => Promise<Value>,
): Resource<Value> {
  const { realtime } = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{ attemptKey: string; value?: Value; error?: unknown }>();
  const attemptKey = key === null ? null : `${key} ${attemptCount}`;
  const loadValue = useEffectEvent(load);

  useEffect(() => {
    if (attemptKey === null) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    loadValue(signal).then(
      value => signal.aborted || setResult({ attemptKey, value }),
      (error: unknown) => signal.aborted || setResult({ attemptKey, error }),
    );
    return () => controller.abort();
  }, [attemptKey]);

  const { value, error } = result?.attemptKey === attemptKey ? result : ({} as Resource<Value>);
  const hasFailed = error !== undefined;
  useEffect(() => {
    if (!hasFailed) return undefined;
    return realtime.subscribe('session.ready', () => setAttemptCount(count => count + 1));
  }, [hasFailed, realtime]);

  return { value, error, retry: () => setAttemptCount(count => count + 1) };
}
