const { expo } = require('../app.json');

/** The preview shares the app's identity. Native settings do not apply to Expo Go or a browser. */
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon: `../${expo.icon}`,
  platforms: [...expo.platforms, 'web'],
};
