const { expo } = require('../app.json');

// Native settings are left out: a development build is compiled from the root project.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { favicon: require.resolve('../assets/icon.png') },
};
