const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // The address is inlined into cached transforms. Without it in the cache key, a release would
  // keep the address of the previous build.
  cacheVersion: `api-url:${process.env.EXPO_PUBLIC_API_URL}`,
};
