const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The API's address is compiled in, so code that was cached with another must not be reused.
  cacheVersion: process.env.HIMMA_API_URL ?? '',
});
