export * from './getAvatarHue';
export * from './ThemeScope';
export * from './tokens';
