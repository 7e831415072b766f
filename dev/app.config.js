const { expo } = require('../app.json');

const { name, slug, scheme, version, orientation, userInterfaceStyle } = expo;

// Native settings are absent, because the development client is built from the repository root.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: [...expo.platforms, 'web'],
  web: { output: 'single', favicon: require.resolve('../assets/splash-icon.png') },
};
