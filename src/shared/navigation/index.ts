export type * from './routes';
export * from './useAppNavigation';
export * from './useCloseScreen';
