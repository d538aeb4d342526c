export { getBackoffMs } from './backoff';
export { Emitter } from './Emitter';
export { logError } from './logError';
export { RetryingTask } from './RetryingTask';
export { SerialQueue } from './SerialQueue';
export { Timer } from './Timer';
