// Runs the two scripts that a native build of expo-widgets runs, for both platforms, and writes
// their output to dist/widgetBundles.json. The widget preview and the widget tests read that file.

const { execFile } = require('node:child_process');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const { promisify } = require('node:util');

const { SLEEP_WIDGET } = require('../../plugins/withSleepWidget');

const PROJECT_ROOT = path.join(__dirname, '../..');
const OUTPUT_PATH = path.join(__dirname, 'dist/widgetBundles.json');

async function runLibraryScript(scriptName, scriptArguments) {
  const scriptPath = require.resolve(`expo-widgets/scripts/${scriptName}`);
  await promisify(execFile)(process.execPath, [scriptPath, PROJECT_ROOT, ...scriptArguments], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

async function buildRuntime(platform, temporaryDirectory) {
  const runtimePath = path.join(temporaryDirectory, `${platform}-runtime.js`);
  await runLibraryScript('build-bundle.mjs', [platform, runtimePath]);
  return fs.readFile(runtimePath, 'utf8');
}

/** Returns the serialized `layout` and the `initialProps`. */
async function buildRegistryEntry(platform, temporaryDirectory) {
  const configPath = path.join(temporaryDirectory, `${platform}-config.json`);
  const registryPath = path.join(temporaryDirectory, `${platform}-registry.json`);
  const widget = { name: SLEEP_WIDGET.name, initialLayout: SLEEP_WIDGET[platform].initialLayout };
  await fs.writeFile(configPath, JSON.stringify({ widgets: [widget] }));
  await runLibraryScript('build-layout-registry.mjs', [platform, registryPath, configPath]);
  return JSON.parse(await fs.readFile(registryPath, 'utf8')).widgets[widget.name];
}

async function buildPlatformBundle(platform, temporaryDirectory) {
  const [runtime, registryEntry] = await Promise.all([
    buildRuntime(platform, temporaryDirectory),
    buildRegistryEntry(platform, temporaryDirectory),
  ]);
  return { runtime, ...registryEntry };
}

async function buildWidgetBundles() {
  const temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'widget-bundles-'));
  try {
    // In sequence, because build-layout-registry.mjs uses one intermediate file for both platforms.
    const ios = await buildPlatformBundle('ios', temporaryDirectory);
    const android = await buildPlatformBundle('android', temporaryDirectory);
    await fs.mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
    await fs.writeFile(OUTPUT_PATH, JSON.stringify({ ios, android }));
  } finally {
    await fs.rm(temporaryDirectory, { recursive: true });
  }
}

buildWidgetBundles();
