const fs = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withDangerousMod,
  withGradleProperties,
  withPlugins,
} = require('expo/config-plugins');

// notifee registers its bundled Maven repository from its own Gradle project. Expo builds with
// `--configure-on-demand`, so the app resolves `app.notifee:core` before that project has run.
const withMavenRepository = (config) =>
  withGradleProperties(config, (gradleConfig) => {
    const packageDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'android.extraMavenRepos',
      JSON.stringify([{ url: path.join(packageDirectory, 'android/libs') }]),
    );
    return gradleConfig;
  });

const withSmallIcon = (config) =>
  withDangerousMod(config, [
    'android',
    async (androidConfig) => {
      const { projectRoot, platformProjectRoot } = androidConfig.modRequest;
      await fs.cp(
        path.join(projectRoot, 'assets/notification-icon.png'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi/ic_notification.png'),
      );
      return androidConfig;
    },
  ]);

module.exports = (config) => withPlugins(config, [withMavenRepository, withSmallIcon]);
