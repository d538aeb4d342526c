export { useCurrentUser, useIsAdministrator, useSession } from './hooks';
export { SessionManager } from './SessionManager';
export type { SessionRuntime, SessionState, SessionStatus } from './SessionManager';
export { SignOutQueue } from './SignOutQueue';
