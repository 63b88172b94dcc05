const fs = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod, withInfoPlist, withPlugins, XML } = require('expo/config-plugins');

// The shortest period that Android accepts.
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const SLEEP_WIDGET = {
  // Must equal the name that the layouts pass to createWidget.
  name: 'SleepWidget',
  displayName: 'Sleep debt',
  description: "Each parent's sleep debt for the last 24 hours, and who is asleep.",
  ios: {
    supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryRectangular'],
    initialLayout: './src/widget/iosWidget.tsx',
  },
  android: {
    minWidth: 130,
    minHeight: 110,
    targetCellWidth: 4,
    targetCellHeight: 2,
    resizeMode: 'both',
    initialLayout: './src/widget/androidWidget.tsx',
  },
};

const ANDROID_RESOURCE_FILES = {
  'drawable/sleep_widget_moon.xml': `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="24" android:viewportHeight="24">
  <path android:fillColor="#FF000000" android:pathData="M11,1 A11,11 0 1 0 23,13 A8.6,8.6 0 0 1 11,1 Z" />
</vector>
`,
  // The layout refers to the drawable by name, which the resource shrinker cannot trace.
  'raw/sleep_widget_keep.xml': `<resources xmlns:tools="http://schemas.android.com/tools"
  tools:keep="@drawable/sleep_widget_moon" />
`,
};

/** expo-widgets declares Live Activities unconditionally; the app has none. */
function withoutLiveActivities(config) {
  return withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });
}

/** expo-widgets generates updatePeriodMillis="0", which disables periodic updates. */
async function setUpdatePeriod(resourceDirectory) {
  const infoPath = path.join(resourceDirectory, 'xml/sleep_widget_info.xml');
  const xml = await XML.readXMLAsync({ path: infoPath });
  xml['appwidget-provider'].$['android:updatePeriodMillis'] = String(ANDROID_UPDATE_PERIOD_MS);
  await XML.writeXMLAsync({ path: infoPath, xml });
}

async function writeResourceFiles(resourceDirectory) {
  for (const [relativePath, contents] of Object.entries(ANDROID_RESOURCE_FILES)) {
    const filePath = path.join(resourceDirectory, relativePath);
    await fs.mkdir(path.dirname(filePath), { recursive: true });
    await fs.writeFile(filePath, contents);
  }
}

function withAndroidResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      await setUpdatePeriod(resourceDirectory);
      await writeResourceFiles(resourceDirectory);
      return modConfig;
    },
  ]);
}

/** Adds the iOS widget extension and the Android widget provider. */
function withSleepWidget(config) {
  const { bundleIdentifier } = config.ios;
  const options = {
    bundleIdentifier: `${bundleIdentifier}.widget`,
    groupIdentifier: `group.${bundleIdentifier}`,
    enableAndroid: true,
    enablePushNotifications: false,
    widgets: [SLEEP_WIDGET],
  };
  // Mods run in reverse order of registration, so the first two edit the output of expo-widgets.
  return withPlugins(config, [
    withoutLiveActivities,
    withAndroidResources,
    ['expo-widgets', options],
  ]);
}

module.exports = withSleepWidget;
module.exports.SLEEP_WIDGET = SLEEP_WIDGET;
