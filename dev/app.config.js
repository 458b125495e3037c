const { expo } = require('../app.json');

const { name, slug, version, scheme, userInterfaceStyle } = expo;

module.exports = {
  expo: { name, slug, version, scheme, userInterfaceStyle, platforms: ['web'] },
};
