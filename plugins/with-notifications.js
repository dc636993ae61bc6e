/** The Android project changes that notifee needs. It ships no config plugin of its own. */
const { AndroidConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const { withAndroidResource } = require('./android-resource');

const SERVICE_NAME = 'app.notifee.core.ForegroundService';
const SERVICE_PURPOSE =
  'Keeps a connection to the mail server open so that login codes and important email are shown at once. The app uses no push service.';

/** Android 15 stops a `dataSync` service after six hours, so the type is `specialUse`. */
function withForegroundService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const service = {
      $: {
        'android:name': SERVICE_NAME,
        'android:exported': 'false',
        'android:foregroundServiceType': 'specialUse',
        'tools:replace': 'android:foregroundServiceType',
      },
      property: [
        {
          $: {
            'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
            'android:value': SERVICE_PURPOSE,
          },
        },
      ],
    };
    const otherServices = (application.service ?? []).filter(
      ({ $ }) => $['android:name'] !== SERVICE_NAME,
    );
    application.service = [...otherServices, service];
    return manifestConfig;
  });
}

function withPermissions(config) {
  return AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
  ]);
}

/** The status bar draws only an icon's outline, so the launcher icon would be a blank square. */
function withStatusBarIcon(config) {
  return withAndroidResource(config, 'drawable', 'ic_notification.xml');
}

module.exports = (config) =>
  withPlugins(config, [withForegroundService, withPermissions, withStatusBarIcon]);
