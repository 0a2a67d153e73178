// Bundles the production entry. The dev entry has its own configuration in dev/.
const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be an https:// URL, received ${JSON.stringify(apiUrl)}. ` +
      'For development, run "npm run dev".'
  );
}

const config = getDefaultConfig(__dirname);
// The address is inlined into the bundle, so a cache from another address must not be reused.
config.cacheVersion = apiUrl;

module.exports = config;
