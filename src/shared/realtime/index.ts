export { ConnectionStatus } from './ConnectionStatus';
export type { ConnectionProblem } from './ConnectionStatus';
export { useConnectionProblem, useTypists } from './hooks';
export { RealtimeClient } from './RealtimeClient';
export type { FrameOfType, Socket } from './RealtimeClient';
export { TypingTracker } from './TypingTracker';
