export type * from './routes';
export * from './useAppNavigation';
