const pollIntervalMs = 25;
const timeoutMs = 60_000;

/** Polls `readValue` until it returns a truthy value. `subject` names it in the timeout error. */
export async function waitUntil<Value>(
  readValue: () => Promise<Value | false | undefined>,
  subject: string,
): Promise<Value> {
  const deadlineMs = Date.now() + timeoutMs;
  while (Date.now() < deadlineMs) {
    const value = await readValue();
    if (value) return value;
    await new Promise(resolve => setTimeout(resolve, pollIntervalMs));
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${subject}`);
}
