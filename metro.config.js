const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// NativeWind's default of 14 would make every rem-based class smaller than Tailwind's scale.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
