const path = require('node:path');

const { getConfig } = require('expo/config');

module.exports = ({ projectRoot }) => {
  const rootConfig = getConfig(path.dirname(projectRoot), { skipPlugins: true }).exp;
  const { name, slug, scheme, version, userInterfaceStyle } = rootConfig;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    web: { favicon: '../assets/splash-icon.png' },
  };
};
