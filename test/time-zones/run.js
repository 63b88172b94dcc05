// Starts one Jest process for each zone in the file names <topic>.<Area__City>.test.ts, because
// assigning process.env.TZ inside a test has no effect. Arguments are passed on to Jest.
const { spawnSync } = require('node:child_process');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const FILE_NAME_PATTERN = /^[^.]+\.([^.]+)\.test\.ts$/;

/** Throws for a name without a known zone: Node would run that file in UTC without an error. */
function parseTimeZone(fileName) {
  const encodedZone = FILE_NAME_PATTERN.exec(fileName)?.[1];
  if (!encodedZone) throw new Error(`Expected <topic>.<zone>.test.ts, got fileName=${fileName}`);
  const timeZone = encodedZone.replaceAll('__', '/');
  // The constructor throws a RangeError for an unknown timeZone.
  new Intl.DateTimeFormat('en', { timeZone });
  return timeZone;
}

function runJest(timeZone, fileNames) {
  const testPaths = fileNames.map((fileName) => path.join(__dirname, fileName));
  const jestArguments = ['--runInBand', ...process.argv.slice(2), '--runTestsByPath', ...testPaths];
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('jest/bin/jest'), ...jestArguments],
    {
      cwd: path.join(__dirname, '../..'),
      env: { ...process.env, TEST_TIME_ZONE: timeZone },
      stdio: 'inherit',
    },
  );
  return status === 0;
}

const testFileNames = readdirSync(__dirname).filter((fileName) => fileName.endsWith('.test.ts'));
const failedZones = [];
for (const [timeZone, fileNames] of Map.groupBy(testFileNames, parseTimeZone)) {
  console.log(`TEST_TIME_ZONE=${timeZone}`);
  if (!runJest(timeZone, fileNames)) failedZones.push(timeZone);
}
if (failedZones.length > 0) {
  console.error(`Tests failed in zones: ${failedZones.join(', ')}`);
  process.exitCode = 1;
}
