export * from './useAndroidBackButton';
export * from './useDateFormats';
export * from './usePlatform';
export * from './useRequiredContext';
