const { version } = require('./package.json');

module.exports = {
  name: 'Fantail',
  slug: 'fantail',
  scheme: 'fantail',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
};
