const appConfig = require('../app.config');

// Native builds come from the root project, so its plugins and asset paths are omitted here.
const { name, slug, scheme, version, platforms, userInterfaceStyle } = appConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: [...platforms, 'web'],
  web: { lang: 'en-NZ' },
};
