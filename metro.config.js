const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// @hookform/resolvers requires react-hook-form's CommonJS build while the app
// imports its ES build, which would put the library in the bundle twice.
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    moduleName === 'react-hook-form'
      ? { ...context, isESMImport: true }
      : context,
    moduleName,
    platform,
  );

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { resolveRequest },
});
