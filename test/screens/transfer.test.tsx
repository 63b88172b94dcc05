import { screen } from '@testing-library/react-native';

import { buildSession } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getButton,
  getGroup,
  getHeading,
  listAnnouncements,
  listScreenTitles,
  queryButton,
} from '../support/screenQueries';
import { navigateBack, pressButton } from '../support/userActions';

const SESSIONS = [buildSession({ start: '2027-01-09T13:00Z', end: '2027-01-09T14:30Z' })];
const HEADER = 'parent,name,start,end';
const PRESENT_ROW = 'A,Sam,2027-01-09 13:00,2027-01-09 14:30';
const NEW_ROW = 'B,Alex,2027-01-09 20:00,2027-01-09 23:00';
const EXPIRED_ROW = 'B,Alex,2026-10-01 20:00,2026-10-01 23:00';
const INVALID_ROW = 'A,Sam,last night,2027-01-09 06:00';

function buildCsv(rows) {
  return [HEADER, ...rows].join('\n');
}

async function openSettings() {
  const app = await renderApp({ sessions: SESSIONS });
  await pressButton('Settings');
  return app;
}

/** A `pickedText` of null cancels the file picker. */
async function openImport(pickedText) {
  const app = await openSettings();
  app.fileTransfer.pickedText = pickedText;
  await pressButton('Import sleep log');
  return app;
}

describe('export', () => {
  test('shares a dated CSV file of the sessions', async () => {
    const app = await openSettings();

    await pressButton('Export sleep log');

    expect(app.fileTransfer.temporaryFiles).toEqual([
      {
        fileName: 'sleep-log-2027-01-10.csv',
        text: expect.stringContaining('A,Sam,2027-01-09T13:00:00.000'),
      },
    ]);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('is disabled while the share sheet is open', async () => {
    const app = await openSettings();
    jest.spyOn(app.fileTransfer, 'shareCsvFile').mockReturnValue(new Promise(() => {}));

    await pressButton('Export sleep log');

    expect(getButton('Export sleep log')).toBeDisabled();
  });

  test('a failure shows a message until the next attempt succeeds', async () => {
    const app = await openSettings();
    jest
      .spyOn(app.fileTransfer, 'shareCsvFile')
      .mockRejectedValueOnce(new Error('Simulated share failure'));

    await pressButton('Export sleep log');
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't export — try again");
    await pressButton('Export sleep log');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('import summary', () => {
  test('counts the new, present, expired and rejected rows', async () => {
    await openImport(buildCsv([PRESENT_ROW, NEW_ROW, EXPIRED_ROW, INVALID_ROW]));

    expect(getGroup('1 new sleep')).toBeOnTheScreen();
    expect(getGroup('Already on this phone: 1')).toBeOnTheScreen();
    expect(getGroup('Older than 60 days: 1')).toBeOnTheScreen();
    expect(getGroup("Can't be imported: 1")).toBeOnTheScreen();
  });

  test('shows whose rows go to whom', async () => {
    await openImport(buildCsv(['B,Robin,2027-01-09 20:00,2027-01-09 23:00']));

    expect(screen.getByText('1 row for "Robin" goes to Alex')).toBeOnTheScreen();
  });

  test('gives the row and the reason of a rejected row', async () => {
    await openImport(buildCsv([NEW_ROW, INVALID_ROW]));

    expect(
      screen.getByText(/^Row 3: Couldn't read "last night" as a date and time/),
    ).toBeOnTheScreen();
  });

  test('lists 20 rejected rows, and the next ones after "Show more"', async () => {
    await openImport(buildCsv(Array(21).fill(INVALID_ROW)));
    expect(screen.getAllByText(/^Row \d+:/)).toHaveLength(20);

    await pressButton('Show more');

    expect(screen.getAllByText(/^Row \d+:/)).toHaveLength(21);
  });

  test('offers only Done when no row is new', async () => {
    await openImport(buildCsv([PRESENT_ROW]));

    expect(getButton('Done')).toBeOnTheScreen();
    expect(queryButton(/^Add /)).not.toBeOnTheScreen();
  });

  test('Cancel returns to Settings and stores nothing', async () => {
    const app = await openImport(buildCsv([NEW_ROW]));

    await pressButton('Cancel');

    expect(listScreenTitles()).toEqual(['Now', 'Settings']);
    expect(app.readSessions()).toEqual(SESSIONS);
  });

  test('Add shows and announces the number of added sessions', async () => {
    await openImport(buildCsv([PRESENT_ROW, NEW_ROW]));

    await pressButton('Add 1 sleep');

    expect(getHeading('1 sleep added')).toBeOnTheScreen();
    expect(listAnnouncements()).toContain('1 sleep added');
  });

  test('Now shows the imported session', async () => {
    await openImport(buildCsv([NEW_ROW]));

    await pressButton('Add 1 sleep');
    await pressButton('Done');
    await navigateBack();

    expect(getButton('Alex, awake since 23:00, start')).toBeOnTheScreen();
  });

  test('a failed write shows the message and keeps the summary', async () => {
    const app = await openImport(buildCsv([NEW_ROW]));
    app.storage.main.failsWrites = true;

    await pressButton('Add 1 sleep');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    expect(getButton('Add 1 sleep')).toBeOnTheScreen();
  });
});

describe('import errors', () => {
  test('cancelling the file picker stays on Settings without an error', async () => {
    await openImport(null);

    expect(listScreenTitles()).toEqual(['Now', 'Settings']);
    expect(getButton('Import sleep log')).toBeEnabled();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each([
    { file: 'an empty file', text: '', expectedCause: /^This file is empty/ },
    {
      file: "another app's CSV",
      text: 'Type,Amount\nBottle,90',
      expectedCause: /^This doesn't look like a log/,
    },
    {
      file: 'a binary file',
      text: 'PK\u0003\u0004\u0000\u0000',
      expectedCause: /^This isn't a plain CSV file/,
    },
    { file: 'a 6 MB file', text: 'x'.repeat(6_000_000), expectedCause: /^This file is over 5 MB/ },
  ])('$file is refused with its cause', async ({ text, expectedCause }) => {
    const app = await openImport(text);

    expect(getHeading('Nothing was imported')).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(app.readSessions()).toEqual(SESSIONS);
  });

  test('"Choose another file" replaces the error with the summary', async () => {
    const app = await openImport('');
    app.fileTransfer.pickedText = buildCsv([NEW_ROW]);

    await pressButton('Choose another file');

    expect(getGroup('1 new sleep')).toBeOnTheScreen();
  });

  test('the error of a second file is announced', async () => {
    const app = await openImport('');
    app.fileTransfer.pickedText = 'Type,Amount\nBottle,90';

    await pressButton('Choose another file');

    expect(listAnnouncements().at(-1)).toEqual(
      expect.stringContaining("This doesn't look like a log"),
    );
  });
});
