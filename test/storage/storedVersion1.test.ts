import { readFileSync } from 'node:fs';
import path from 'node:path';

import { loadAppData } from '../../src/storage/loadAppData';
import { createRawStorage, dumpStorage } from '../support/fakes';

// Installed apps hold data in this format. A new format gets a new fixture; this one never changes.
function readFixture(key) {
  return readFileSync(path.join(__dirname, '../fixtures/stored-v1', `${key}.json`), 'utf8');
}

const STORED_VALUES = { settings: readFixture('settings'), sessions: readFixture('sessions') };
const LAUNCH_MS = Date.parse('2027-01-10T03:12:00Z');

test('version 1 data loads whole', () => {
  expect(loadAppData(createRawStorage({ main: STORED_VALUES }), LAUNCH_MS)).toEqual({
    loadStatus: 'loaded',
    settings: JSON.parse(STORED_VALUES.settings),
    sessions: JSON.parse(STORED_VALUES.sessions),
    recovery: null,
  });
});

test('loading version 1 data leaves the main instance unchanged', () => {
  const storage = createRawStorage({ main: STORED_VALUES });
  loadAppData(storage, LAUNCH_MS);
  expect(dumpStorage(storage).main).toEqual(STORED_VALUES);
});
