import plist from '@expo/plist';
import { IOSConfig, XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';

import { COMMAND_TIMEOUT_MS, createProjectCopy, deleteDirectory, runCommand } from './project';

const APP_ID = 'app.sleepshifts.tracker';
const APP_GROUP = 'group.app.sleepshifts.tracker';
const DARK_BACKGROUND = '#16100C';
const ANDROID_MAIN = 'android/app/src/main';
const IOS_TARGETS = ['SleepShifts', 'ExpoWidgetsTarget'];
const FONT_FILES = ['Figtree_500Medium.ttf', 'Figtree_600SemiBold.ttf', 'Figtree_700Bold.ttf'];

// Before adding a name, check that the package sends no updates, analytics or crash reports.
const REVIEWED_NATIVE_PACKAGES = [
  '@expo/dom-webview',
  '@expo/log-box',
  '@expo/ui',
  'backup-exclusion',
  'expo',
  'expo-asset',
  'expo-constants',
  'expo-crypto',
  'expo-dev-client',
  'expo-dev-launcher',
  'expo-dev-menu',
  'expo-dev-menu-interface',
  'expo-file-system',
  'expo-font',
  'expo-haptics',
  'expo-json-utils',
  'expo-keep-awake',
  'expo-localization',
  'expo-manifests',
  'expo-modules-core',
  'expo-modules-jsi',
  'expo-navigation-bar',
  'expo-sharing',
  'expo-splash-screen',
  'expo-status-bar',
  'expo-system-ui',
  // Protocol declarations for expo-dev-launcher; it contains no update client.
  'expo-updates-interface',
  'expo-widgets',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];

let projectDirectory;

function resolvePath(relativePath) {
  return path.join(projectDirectory, relativePath);
}

function readText(relativePath) {
  return fs.readFileSync(resolvePath(relativePath), 'utf8');
}

function readXml(relativePath) {
  return XML.parseXMLAsync(readText(relativePath));
}

function readPlist(relativePath) {
  return plist.parse(readText(relativePath));
}

function runAutolinking(command, platform) {
  const args = [command, '--platform', platform, '--json'];
  return JSON.parse(runCommand('expo-modules-autolinking', args, projectDirectory));
}

function listLinkedPackages(platform) {
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = runAutolinking('react-native-config', platform);
  return [...modules.map(({ packageName }) => packageName), ...Object.keys(dependencies)];
}

beforeAll(() => {
  projectDirectory = createProjectCopy([
    'app.json',
    'package.json',
    'assets',
    'modules',
    'plugins',
    'src',
  ]);
  runCommand('expo', ['prebuild', '--no-install'], projectDirectory);
}, COMMAND_TIMEOUT_MS);

afterAll(() => deleteDirectory(projectDirectory));

test.each(['ios', 'android'])('%s links only reviewed native packages', (platform) => {
  expect(REVIEWED_NATIVE_PACKAGES).toEqual(expect.arrayContaining(listLinkedPackages(platform)));
});

describe('Android', () => {
  async function readApplication() {
    const { manifest } = await readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
    return manifest.application[0];
  }

  /** Applies the manifest merger's rule: `tools:node="remove"` wins over a request. */
  async function listMergedPermissions(buildType) {
    const libraryManifests = ['react-native', ...listLinkedPackages('android')].flatMap((name) =>
      fs.globSync(
        `node_modules/${name}/{android,ReactAndroid}/src/{main,${buildType}}/AndroidManifest.xml`,
        { cwd: projectDirectory },
      ),
    );
    const manifestPaths = [
      ...libraryManifests,
      `${ANDROID_MAIN}/AndroidManifest.xml`,
      `android/app/src/${buildType}/AndroidManifest.xml`,
    ];
    const documents = await Promise.all(manifestPaths.map(readXml));
    const elements = documents.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
    const removedNames = elements
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']);
    return elements
      .map(({ $ }) => $['android:name'])
      .filter((name) => !removedNames.includes(name));
  }

  test('the application ID is set', () => {
    expect(readText('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
  });

  test('the release build keeps no permission of the app or of an npm package', async () => {
    expect(await listMergedPermissions('release')).toEqual([]);
  });

  test('the debug build keeps INTERNET to reach Metro', async () => {
    expect(await listMergedPermissions('debug')).toContain('android.permission.INTERNET');
  });

  test('the application disables backup and declares extraction rules', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes the MMKV files and the widget data',
    async (section) => {
      const rules = await readXml(`${ANDROID_MAIN}/res/xml/data_extraction_rules.xml`);
      expect(rules['data-extraction-rules'][section][0].exclude).toEqual(
        expect.arrayContaining([
          { $: { domain: 'file', path: '.' } },
          { $: { domain: 'sharedpref', path: '.' } },
        ]),
      );
    },
  );

  test('the activity is portrait', async () => {
    const { activity } = await readApplication();
    expect(activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test('the activity handles the sleepshifts scheme', async () => {
    const { activity } = await readApplication();
    const dataElements = activity[0]['intent-filter'].flatMap(({ data }) => data ?? []);
    expect(dataElements).toContainEqual({ $: { 'android:scheme': 'sleepshifts' } });
  });

  test('the widget provider is the only receiver', async () => {
    const { receiver } = await readApplication();
    expect(receiver.map(({ $ }) => $['android:name'])).toEqual(['.SleepWidgetProvider']);
  });

  test('the widget is resizable and updates every 30 minutes', async () => {
    const info = await readXml(`${ANDROID_MAIN}/res/xml/sleep_widget_info.xml`);
    expect(info['appwidget-provider'].$).toMatchObject({
      'android:resizeMode': 'horizontal|vertical',
      'android:updatePeriodMillis': '1800000',
    });
  });

  test('the Figtree family has weights 500, 600 and 700', async () => {
    const family = await readXml(`${ANDROID_MAIN}/res/font/xml_figtree.xml`);
    const weights = family['font-family'].font.map(({ $ }) => $['app:fontWeight']);
    expect(weights).toEqual(['500', '600', '700']);
  });

  test('the Figtree family is registered with React Native', () => {
    const source = readText(`${ANDROID_MAIN}/java/app/sleepshifts/tracker/MainApplication.kt`);
    expect(source).toContain('addCustomFont(this, "Figtree", R.font.xml_figtree)');
  });

  test('the launcher icon is adaptive and has a monochrome layer', async () => {
    const icon = await readXml(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);
    expect(Object.keys(icon['adaptive-icon'])).toEqual(
      expect.arrayContaining(['background', 'foreground', 'monochrome']),
    );
  });

  test.each(['splashscreen_background', 'activityBackground'])('%s is dark', async (name) => {
    const { resources } = await readXml(`${ANDROID_MAIN}/res/values/colors.xml`);
    expect(resources.color).toContainEqual({ $: { name }, _: DARK_BACKGROUND });
  });

  test.each(['android:windowLightStatusBar', 'android:windowLightNavigationBar'])(
    '%s is false at launch',
    async (name) => {
      const { resources } = await readXml(`${ANDROID_MAIN}/res/values/styles.xml`);
      const appTheme = resources.style.find(({ $ }) => $.name === 'AppTheme');
      expect(appTheme.item).toContainEqual({ $: { name }, _: 'false' });
    },
  );
});

describe('iOS', () => {
  function readInfoPlist() {
    return readPlist('ios/SleepShifts/Info.plist');
  }

  function readXcodeProject() {
    return IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  }

  function listResourceNames(targetName) {
    const project = readXcodeProject();
    const [, target] = IOSConfig.Target.findNativeTargetByName(project, targetName);
    const phase = target.buildPhases.find(({ comment }) => comment === 'Resources');
    const { files } = project.hash.project.objects.PBXResourcesBuildPhase[phase.value];
    return files.map(({ comment }) => comment.replace(' in Resources', ''));
  }

  test.each([
    ['SleepShifts', APP_ID],
    ['ExpoWidgetsTarget', `${APP_ID}.widget`],
  ])('%s has the bundle identifier %s', (targetName, expectedIdentifier) => {
    const identifier = IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(projectDirectory, {
      targetName,
    });
    expect(identifier).toBe(expectedIdentifier);
  });

  test.each(IOS_TARGETS)('the app group is the only entitlement of %s', (targetName) => {
    expect(readPlist(`ios/${targetName}/${targetName}.entitlements`)).toEqual({
      'com.apple.security.application-groups': [APP_GROUP],
    });
  });

  test('dependencies are installed with CocoaPods, which MMKV requires', () => {
    expect(fs.existsSync(resolvePath('ios/Podfile'))).toBe(true);
  });

  test("the only permission prompt is the development launcher's", () => {
    const promptKeys = Object.keys(readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );
    expect(promptKeys).toEqual(['NSLocalNetworkUsageDescription']);
  });

  test("a build phase removes the development launcher's prompt from release builds", () => {
    const [, target] = IOSConfig.Target.findNativeTargetByName(readXcodeProject(), 'SleepShifts');
    expect(target.buildPhases.map(({ comment }) => comment)).toContain(
      '[Expo Dev Launcher] Strip Local Network Keys for Release',
    );
  });

  test.each([
    'NSSupportsLiveActivities',
    'UIBackgroundModes',
    // These two expose Documents, which holds the MMKV files.
    'UIFileSharingEnabled',
    'LSSupportsOpeningDocumentsInPlace',
    // This one moves the MMKV directory without a migration.
    'AppGroupIdentifier',
  ])('Info.plist has no %s', (key) => {
    expect(readInfoPlist()).not.toHaveProperty(key);
  });

  test('the app handles the sleepshifts scheme', () => {
    const schemes = readInfoPlist().CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes);
    expect(schemes).toContain('sleepshifts');
  });

  test('the app is portrait', () => {
    expect(readInfoPlist().UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });

  test('the app launches in the dark style', () => {
    expect(readInfoPlist()).toMatchObject({
      UIUserInterfaceStyle: 'Dark',
      UIStatusBarStyle: 'UIStatusBarStyleLightContent',
    });
  });

  test('the splash screen is dark', () => {
    const { colors } = JSON.parse(
      readText('ios/SleepShifts/Images.xcassets/SplashScreenBackground.colorset/Contents.json'),
    );
    const { red, green, blue } = colors[0].color.components;
    const channels = [red, green, blue].map((component) => Math.round(component * 255));
    expect(`#${Buffer.from(channels).toString('hex').toUpperCase()}`).toBe(DARK_BACKGROUND);
  });

  test('the privacy manifest declares no tracking and no collected data', () => {
    expect(readPlist('ios/SleepShifts/PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test("the privacy manifest gives the reason for the app group's UserDefaults", () => {
    expect(
      readPlist('ios/SleepShifts/PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes,
    ).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['1C8F.1']),
    });
  });

  test.each(IOS_TARGETS)('%s bundles the privacy manifest', (targetName) => {
    expect(listResourceNames(targetName)).toContain('PrivacyInfo.xcprivacy');
  });

  test('the fonts are bundled and registered', () => {
    expect(listResourceNames('SleepShifts')).toEqual(expect.arrayContaining(FONT_FILES));
    expect(readInfoPlist().UIAppFonts).toEqual(FONT_FILES);
  });

  test('the icon has no alpha channel, which the App Store rejects', () => {
    const colorTypeOffset = 25;
    const rgbColorType = 2;
    const png = fs.readFileSync(
      resolvePath('ios/SleepShifts/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
    );
    expect(png[colorTypeOffset]).toBe(rgbColorType);
  });

  test('the widget supports the small, medium and lock-screen families', () => {
    expect(readText('ios/ExpoWidgetsTarget/SleepWidget.swift')).toContain(
      '[.systemSmall, .systemMedium, .accessoryRectangular]',
    );
  });

  test('the backup exclusion is linked into release builds', () => {
    expect(runAutolinking('resolve', 'apple').modules).toContainEqual(
      expect.objectContaining({
        packageName: 'backup-exclusion',
        appDelegateSubscribers: ['BackupExclusion::BackupExclusionAppDelegateSubscriber'],
        debugOnly: false,
      }),
    );
  });

  test('Info.plist has the app group key that the backup exclusion reads', () => {
    expect(readInfoPlist().ExpoWidgetsAppGroupIdentifier).toBe(APP_GROUP);
  });
});
