import fs from 'node:fs';
import path from 'node:path';

import {
  COMMAND_TIMEOUT_MS,
  createTemporaryDirectory,
  deleteDirectory,
  PROJECT_ROOT,
  runCommand,
} from './project';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

let outputDirectory;

function getBundlePath(platform) {
  const metadata = JSON.parse(fs.readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

/** Returns the bundled modules' paths, such as "/src/App.tsx". */
function listModulePaths(platform) {
  return JSON.parse(fs.readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

beforeAll(() => {
  outputDirectory = createTemporaryDirectory();
  const args = [
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ];
  runCommand('expo', ['export', ...args], PROJECT_ROOT);
}, COMMAND_TIMEOUT_MS);

afterAll(() => deleteDirectory(outputDirectory));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('is Hermes bytecode', () => {
    const bundle = fs.readFileSync(getBundlePath(platform));
    expect(bundle.toString('hex', 0, HERMES_MAGIC_HEX.length / 2)).toBe(HERMES_MAGIC_HEX);
  });

  test("contains the app and the platform's adapters", () => {
    expect(listModulePaths(platform)).toEqual(
      expect.arrayContaining([
        '/index.tsx',
        '/src/App.tsx',
        `/src/adapters/DateTimePicker.${platform}.tsx`,
        `/src/adapters/createWidgetPublisher.${platform}.ts`,
      ]),
    );
  });

  test.each(['/dev/', '/test/', '/node_modules/react-native-web/'])(
    'contains nothing from %s',
    (prefix) => {
      expect(
        listModulePaths(platform).filter((modulePath) => modulePath.startsWith(prefix)),
      ).toEqual([]);
    },
  );
});
