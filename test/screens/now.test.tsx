import { screen } from '@testing-library/react-native';

import {
  buildSession,
  buildSettings,
  HOUR_MS,
  MINUTE_MS,
  NOW_MS,
  subtractHours,
  subtractMinutes,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  getButton,
  getGroup,
  listAnnouncements,
  listScreenTitles,
  queryButton,
} from '../support/screenQueries';
import { navigateBack, pickTime, pressButton, pressStart, pressStop } from '../support/userActions';

const RUNNING_SESSION = buildSession({ start: '2027-01-10T01:30Z' });
const ENDED_SESSION = buildSession({ start: '2027-01-09T21:15Z', end: '2027-01-10T01:20Z' });
const STILL_ASLEEP_BANNER = 'Still asleep? Tap to fix';

describe('tiles', () => {
  test.each([
    {
      sessions: [RUNNING_SESSION],
      expectedText: 'Asleep · 1h 42m',
      expectedLabel: 'Sam, asleep 1 hour 42 minutes, stop',
    },
    {
      sessions: [ENDED_SESSION],
      expectedText: 'Awake · since 01:20',
      expectedLabel: 'Sam, awake since 01:20, start',
    },
    {
      sessions: [buildSession({ start: subtractHours(27), end: subtractHours(25) })],
      expectedText: 'Awake · since Sat 9 Jan, 02:12',
      expectedLabel: 'Sam, awake since Sat 9 Jan, 02:12, start',
    },
  ])(
    'a tile shows and speaks "$expectedText"',
    async ({ sessions, expectedText, expectedLabel }) => {
      await renderApp({ sessions });

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
      expect(getButton(expectedLabel)).toBeOnTheScreen();
    },
  );

  test('a tile speaks its 24 h debt and history', async () => {
    await renderApp({ sessions: [ENDED_SESSION] });

    expect(getGroup('Sam, 2 hours 55 minutes debt in the last 24 hours')).toHaveTextContent(
      /2:55 debt/,
    );
    expect(getGroup('Last 24 hours: 1 sleep, 4 hours 5 minutes in total')).toBeOnTheScreen();
  });

  test('a negative debt reads "+0:45 over target"', async () => {
    await renderApp({ sessions: [buildSession({ start: subtractMinutes(465), end: NOW_MS })] });

    expect(getGroup('Sam, 45 minutes over target in the last 24 hours')).toHaveTextContent(
      /\+0:45 over target/,
    );
  });

  test('the suggestion is spoken with both 48 h debts', async () => {
    await renderApp({ sessions: [ENDED_SESSION] });

    expect(getGroup(/^Longer block/)).toHaveAccessibleName(
      'Longer block tonight: Alex. Last 48 hours: Sam 9 hours 55 minutes debt, Alex 14 hours debt',
    );
  });
});

describe('time', () => {
  test('the duration updates at the 30 s tick', async () => {
    const app = await renderApp({ sessions: [buildSession({ start: NOW_MS - 40_000 })] });

    await app.advanceClock(29_999);
    expect(screen.getByText('Asleep · 0m')).toBeOnTheScreen();
    await app.advanceClock(1);
    expect(screen.getByText('Asleep · 1m')).toBeOnTheScreen();
  });

  test('a resume shows the current duration and date without a tick', async () => {
    const nowMs = Date.parse('2027-01-09T23:00Z');
    const app = await renderApp({ nowMs, sessions: [buildSession({ start: nowMs })] });
    await app.emitLifecycleEvent('background');
    app.clock.setNowMs(nowMs + 3 * HOUR_MS);

    await app.emitLifecycleEvent('foreground');

    expect(getButton('Sam, asleep 3 hours, stop')).toBeOnTheScreen();
    expect(screen.getByText('Sun 10 Jan')).toBeOnTheScreen();
  });

  test('a resume applies a change to the 12-hour clock', async () => {
    const app = await renderApp({ sessions: [ENDED_SESSION] });
    await app.emitLifecycleEvent('background');
    app.deviceLocale.getPreferences = () => ({ languageTag: 'en-US', uses24HourClock: false });

    await app.emitLifecycleEvent('foreground');

    expect(screen.getByText('Awake · since 1:20 AM')).toBeOnTheScreen();
    expect(screen.getByText('Sun, Jan 10')).toBeOnTheScreen();
  });
});

describe('start and stop', () => {
  test('a double tap on Start leaves the parent asleep, with one haptic', async () => {
    const app = await renderApp();

    await pressStart('Sam');
    await app.advanceClock(300);
    await pressStop('Sam');

    expect(getButton('Sam, asleep 0 minutes, stop')).toBeOnTheScreen();
    expect(app.haptics.playTap).toHaveBeenCalledTimes(1);
  });

  test('a stop plays one haptic', async () => {
    const app = await renderApp({ sessions: [RUNNING_SESSION] });

    await pressStop('Sam');

    expect(app.haptics.playTap).toHaveBeenCalledTimes(1);
  });

  test('a failed stop plays no haptic', async () => {
    const app = await renderApp({ sessions: [RUNNING_SESSION] });
    app.storage.main.failsWrites = true;

    await pressStop('Sam');

    expect(app.haptics.playTap).not.toHaveBeenCalled();
  });

  test('the notice isolates a right-to-left name from the time', async () => {
    await renderApp({ settings: buildSettings({ parentAName: 'ليلى' }) });

    await pressStart('\u200E\u2068ليلى\u2069');

    expect(screen.getByText('\u200E\u2068ليلى\u2069 fell asleep at 03:12')).toBeOnTheScreen();
  });

  test('a right-to-left name of 8 characters has the size of a short name', async () => {
    await renderApp({ settings: buildSettings({ parentAName: 'عبدالملك' }) });

    expect(screen.getByText('Alex')).toHaveStyle({ fontSize: 24 });
  });

  test('a failed start shows the message and leaves the parent awake', async () => {
    const app = await renderApp();
    app.storage.main.failsWrites = true;

    await pressStart('Sam');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    expect(listAnnouncements()).toEqual(["Couldn't save — try again"]);
    expect(getButton('Sam, awake, start')).toBeOnTheScreen();
  });

  test('a stop can be repeated after a failed write', async () => {
    const app = await renderApp({ sessions: [RUNNING_SESSION] });
    app.storage.main.failsWrites = true;
    await pressStop('Sam');
    app.storage.main.failsWrites = false;

    await pressStop('Sam');

    expect(getButton('Sam, awake since 03:12, start')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('notice and Undo', () => {
  describe.each([
    {
      action: 'start',
      sessions: [ENDED_SESSION],
      pressToggle: pressStart,
      expectedNotice: 'Sam fell asleep at 03:12',
    },
    {
      action: 'stop',
      sessions: [RUNNING_SESSION],
      pressToggle: pressStop,
      expectedNotice: 'Sam woke up at 03:12',
    },
    {
      action: 'reopen',
      sessions: [buildSession({ start: '2027-01-10T01:30Z', end: NOW_MS - 20_000 })],
      pressToggle: pressStart,
      expectedNotice: 'Sam is still asleep, since 01:30',
    },
  ])('$action', ({ sessions, pressToggle, expectedNotice }) => {
    test(`shows and announces "${expectedNotice}"`, async () => {
      await renderApp({ sessions });

      await pressToggle('Sam');

      expect(screen.getByRole('status')).toHaveTextContent(expectedNotice);
      expect(listAnnouncements()).toEqual([expectedNotice]);
    });

    test('Undo restores the stored sessions and removes the notice', async () => {
      const app = await renderApp({ sessions });
      await pressToggle('Sam');

      await pressButton('Undo');

      expect(app.readSessions()).toEqual(sessions);
      expect(screen.queryByRole('status')).not.toBeOnTheScreen();
    });
  });

  test('Undo is offered for 10 s', async () => {
    const app = await renderApp();
    await pressStart('Sam');

    await app.advanceClock(9_999);
    expect(getButton('Undo')).toBeOnTheScreen();
    await app.advanceClock(1);
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('a write on another screen cancels Undo', async () => {
    await renderApp();
    await pressStart('Sam');

    await pressButton('Settings');
    await pressButton('Increase target');
    await navigateBack();

    expect(listScreenTitles()).toEqual(['Now']);
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });

  test('a failed Undo shows the message and can be repeated', async () => {
    const app = await renderApp();
    await pressStart('Sam');
    app.storage.main.failsWrites = true;

    await pressButton('Undo');
    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't save — try again");
    app.storage.main.failsWrites = false;
    await pressButton('Undo');

    expect(getButton('Sam, awake, start')).toBeOnTheScreen();
  });
});

describe('a session running over 16 h', () => {
  const sessions = [buildSession({ start: subtractHours(17) })];

  test('the banner appears at the first tick after 16 h', async () => {
    const app = await renderApp({ sessions: [buildSession({ start: subtractHours(16) })] });
    expect(queryButton(STILL_ASLEEP_BANNER)).not.toBeOnTheScreen();

    await app.advanceClock(30_000);

    expect(getButton(STILL_ASLEEP_BANNER)).toBeOnTheScreen();
  });

  test('Stop opens Session edit with the reason and stores nothing', async () => {
    const app = await renderApp({ sessions });

    await pressStop('Sam');

    expect(listScreenTitles()).toEqual(['Now', 'Edit sleep']);
    expect(screen.getByText("A sleep can't be longer than 16 hours")).toBeOnTheScreen();
    expect(screen.getByText('Set the time this sleep ended.')).toBeOnTheScreen();
    expect(app.readSessions()).toEqual(sessions);
  });

  test('the banner opens Session edit, where a wake time ends the session', async () => {
    await renderApp({ sessions });

    await pressButton(STILL_ASLEEP_BANNER);
    await pickTime('Woke up', '13:00');
    await pressButton('Save');
    await navigateBack();

    expect(getButton('Sam, awake since 13:00, start')).toBeOnTheScreen();
    expect(queryButton(STILL_ASLEEP_BANNER)).not.toBeOnTheScreen();
  });
});

describe('the clock was set back', () => {
  test('a running session that starts in the future shows 0m', async () => {
    await renderApp({ sessions: [RUNNING_SESSION], nowMs: subtractHours(2) });

    expect(screen.getByText('Asleep · 0m')).toBeOnTheScreen();
  });

  test('Stop before the start opens Session edit with the reason', async () => {
    const app = await renderApp({ sessions: [RUNNING_SESSION] });
    app.clock.setNowMs(subtractHours(2));

    await pressStop('Sam');

    expect(listScreenTitles()).toEqual(['Now', 'Edit sleep']);
    expect(screen.getByText("The start can't be in the future")).toBeOnTheScreen();
    expect(app.readSessions()).toEqual([RUNNING_SESSION]);
  });

  test('Start before the latest end names the cause and stores nothing', async () => {
    const app = await renderApp({ sessions: [ENDED_SESSION] });
    app.clock.setNowMs(Date.parse(ENDED_SESSION.endAt) - MINUTE_MS);

    await pressStart('Sam');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The clock was set back. The last sleep ends in the future.',
    );
    expect(app.readSessions()).toEqual([ENDED_SESSION]);
  });

  test('Fix opens the session that ends in the future', async () => {
    await renderApp({ sessions: [ENDED_SESSION], nowMs: subtractHours(2) });
    await pressStart('Sam');

    await pressButton('Fix');

    expect(getButton('Woke up time, 01:20')).toBeOnTheScreen();
    expect(screen.getByText("The wake time can't be in the future")).toBeOnTheScreen();
  });
});

describe('widget link', () => {
  test.each([
    { buttons: [] },
    { buttons: ['Totals'] },
    { buttons: ["Adjust Sam's sleep"] },
    { buttons: ['Timeline', 'Add a sleep'] },
    { buttons: ['Settings', 'Erase all data'] },
  ])('opens Now and changes no session, after pressing $buttons', async ({ buttons }) => {
    const app = await renderApp({ sessions: [RUNNING_SESSION] });
    for (const button of buttons) await pressButton(button);

    await app.emitLifecycleEvent('background');
    await app.emitLifecycleEvent('foreground');
    await app.emitLifecycleEvent('linkOpened');

    expect(listScreenTitles()).toEqual(['Now']);
    expect(app.readSessions()).toEqual([RUNNING_SESSION]);
  });

  test('stays on Setup before setup is done', async () => {
    const app = await renderApp({ settings: null });

    await app.emitLifecycleEvent('linkOpened');

    expect(listScreenTitles()).toEqual(['Setup']);
  });
});
