const config = require('../app.config');

// Native projects are generated from the root's configuration, so only the router's plugin applies.
module.exports = {
  name: config.name,
  slug: config.slug,
  scheme: config.scheme,
  orientation: config.orientation,
  userInterfaceStyle: config.userInterfaceStyle,
  platforms: [...config.platforms, 'web'],
  plugins: config.plugins.filter(([name]) => name === 'expo-router'),
};
