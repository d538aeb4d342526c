export * from './useAndroidBackButton';
export * from './useDateFormats';
export * from './useHasLargeText';
export * from './useIsTallWindow';
export * from './useNow';
export * from './usePersonName';
export * from './usePlatform';
export * from './useRequiredContext';
