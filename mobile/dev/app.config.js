// This project only serves JavaScript. The native binary is built from the parent directory.
const { name, slug, scheme, version, userInterfaceStyle } = require('../app.json').expo;

module.exports = {
  name,
  slug,
  scheme,
  version,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
};
