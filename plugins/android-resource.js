const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Copies `fileName` from this directory to `res/<resourceType>/` of the Android project. */
function withAndroidResource(config, resourceType, fileName) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/res', resourceType);
      await fs.mkdir(outputDirectory, { recursive: true });
      await fs.copyFile(require.resolve(`./${fileName}`), path.join(outputDirectory, fileName));
      return modConfig;
    },
  ]);
}

module.exports = { withAndroidResource };
