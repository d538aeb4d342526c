import { useEffect, useEffectEvent, useState } from 'react';

/** Returns the latest result of `readValue`, and keeps it while `readValue` fails. */
export function usePolledValue<Value>(
  readValue: () => Promise<Value>,
  intervalMs: number,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  const refreshValue = useEffectEvent(() => readValue().then(setValue, () => undefined));

  useEffect(() => {
    void refreshValue();
    const timer = setInterval(() => void refreshValue(), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return value;
}
