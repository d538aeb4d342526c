module.exports = {
  // nativewind/babel also registers the worklets plugin.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  plugins: [
    // zod uses `export * as`, which React Native's preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module-resolver',
      {
        alias: {
          '@config': './src/config',
          '@core': './src/core',
          '@dev': './dev',
          '@features': './src/features',
          '@platform': './src/platform',
          '@shared': './src/shared',
          '@test-utils': './src/test-utils',
        },
      },
    ],
  ],
};
