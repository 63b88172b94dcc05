import {
  buildSession,
  buildSettings,
  subtractHours,
  subtractMinutes,
} from '../../test/support/factories';
import { buildWidgetTimeline } from '../../test/widget/buildWidgetTimeline';
import { PALETTES } from '../ui/theme/palettes';
import { buildWidgetProps } from './buildWidgetProps';

function buildEntries(options) {
  return buildWidgetProps(buildWidgetTimeline(options)).entries;
}

test('an awake parent has no sleep key and no debtSuffix key', () => {
  expect(buildEntries()[0].parents[0]).toStrictEqual({
    name: 'Sam',
    color: PALETTES.warmDark.parents.A.accent,
    debt: '7:00',
    status: 'Awake',
    accessibilityLabel: 'Sam, awake, 7 hours debt',
  });
});

test("the sleep duration is the one at the entry's time", () => {
  const entries = buildEntries({ sessions: [buildSession({ start: subtractMinutes(102) })] });

  expect(entries[1].parents[0].sleep).toEqual({
    startMs: subtractMinutes(102),
    duration: '1h 57m',
  });
});

test('a negative debt is over target', () => {
  const entries = buildEntries({ sessions: [buildSession({ start: subtractMinutes(465) })] });

  expect(entries[0].parents[0]).toMatchObject({ debt: '+0:45', debtSuffix: 'over target' });
});

test('a debt of zero is not over target', () => {
  const [entry] = buildEntries({ sessions: [buildSession({ start: subtractHours(7) })] });

  expect(entry.parents[0].debt).toBe('0:00');
  expect(entry.parents[0]).not.toHaveProperty('debtSuffix');
});

test("longerBlock has the parent's name and colour", () => {
  const [entry] = buildEntries({ sessions: [buildSession({ start: subtractHours(1) })] });

  expect(entry.longerBlock).toEqual({ text: 'Alex', color: PALETTES.warmDark.parents.B.accent });
});

test('longerBlock reads Even for equal debts', () => {
  expect(buildEntries()[0].longerBlock.text).toBe('Even');
});

test('only the last entry has a weekday', () => {
  const labels = buildEntries().map((entry) => entry.asOf);

  expect(labels.slice(-2)).toEqual(['as of 02:57', 'as of Mon 03:12']);
});

test('asOf follows the 12-hour setting', () => {
  expect(buildEntries({ uses24HourClock: false })[0].asOf).toBe('as of 3:12 AM');
});

test('colours follow the theme', () => {
  const timeline = buildWidgetTimeline({ settings: buildSettings({ theme: 'warmLight' }) });

  const { appearance, entries } = buildWidgetProps(timeline);

  expect(appearance.colors.background).toBe(PALETTES.warmLight.background);
  expect(entries[0].parents[1].color).toBe(PALETTES.warmLight.parents.B.accent);
});
