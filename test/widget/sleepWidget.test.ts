// One file, because every test needs the bundles that beforeAll builds.

import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import vm from 'node:vm';

import * as fc from 'fast-check';

import { createWidgetRenderer } from '../../dev/widgets/createWidgetRenderer';
import { WIDGET_VARIANTS } from '../../dev/widgets/widgetVariants';
import { createWidgetPublisher as createAndroidPublisher } from '../../src/adapters/createWidgetPublisher.android';
import { createWidgetPublisher as createIosPublisher } from '../../src/adapters/createWidgetPublisher.ios';
import { calculateFigures } from '../../src/domain/calculateFigures';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { startWidgetSync } from '../../src/state/startWidgetSync';
import { PALETTES } from '../../src/ui/theme/palettes';
import { androidWidget } from '../../src/widget/androidWidget';
import { iosWidget } from '../../src/widget/iosWidget';
import { createTestStore } from '../support/createTestStore';
import {
  buildSession,
  buildSettings,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  NOW_MS,
  subtractHours,
  subtractMinutes,
} from '../support/factories';
import { buildWidgetTimeline } from './buildWidgetTimeline';
import { sessionLogArbitrary } from './sessionLogArbitrary';
import {
  collectColors,
  collectModifiers,
  collectNodes,
  collectTexts,
  parseDebtMinutes,
} from './viewTree';

jest.mock('expo-widgets', () => jest.requireActual('./fakeExpoWidgets'));
// Babel serializes the layouts, so nothing calls these imports.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('@expo/ui/jetpack-compose', () => ({}));
jest.mock('@expo/ui/jetpack-compose/modifiers', () => ({}));

const BUILD_TIMEOUT_MS = 300_000;
const ANDROID_UPDATE_PERIOD_MS = 30 * MINUTE_MS;
const VARIANTS = Object.values(WIDGET_VARIANTS);
const { iosSmall, iosMedium, iosLockScreen, iosTinted } = WIDGET_VARIANTS;
const { androidSmall, androidMedium, androidSmallest, androidSmallestMedium } = WIDGET_VARIANTS;

const SETUP_PROMPT = ['Sleep debt · 24 h', 'Not set up yet', 'Tap to add your names'];

/** Sam has slept 5 h and is asleep since 01:30. Alex has slept 6 h 30 min. */
const ASLEEP_SESSIONS = [
  buildSession({ parent: 'A', start: subtractMinutes(600), end: subtractMinutes(402) }),
  buildSession({ parent: 'A', start: subtractMinutes(102) }),
  buildSession({ parent: 'B', start: subtractMinutes(600), end: subtractMinutes(210) }),
];
const OVER_TARGET_SESSIONS = [buildSession({ parent: 'A', start: subtractHours(16) })];

const widgetPublisher = {
  publish(timeline) {
    createIosPublisher().publish(timeline);
    createAndroidPublisher().publish(timeline);
  },
};

let bundles;
const renderers = {};

function readProjectFile(relativePath) {
  return readFileSync(path.resolve(relativePath), 'utf8');
}

function publishState(options) {
  widgetPublisher.publish(buildWidgetTimeline(options));
}

function launchApp(options) {
  const testStore = createTestStore({ ...options, widgetPublisher });
  startWidgetSync(testStore.store, testStore);
  return testStore;
}

/** Renders the published data as the system does at `nowMs`. */
function renderWidget({ platform, environment }, nowMs = NOW_MS) {
  if (platform === 'android') {
    return renderers.android(androidWidget.storedProps, { ...environment, timestamp: nowMs });
  }
  const timeline = iosWidget.storedTimeline;
  const entry = timeline.findLast(({ date }) => date.getTime() <= nowMs) ?? timeline[0];
  return renderers.ios(entry.props, { ...environment, timestamp: entry.date.getTime() });
}

function renderText(variant, nowMs) {
  return collectTexts(renderWidget(variant, nowMs)).join(' | ');
}

function overrideEnvironment(variant, overrides) {
  return { ...variant, environment: { ...variant.environment, ...overrides } };
}

function calculateDebtMinutes(sessions, nowMs) {
  const { parents } = calculateFigures(sessions, DEFAULT_SETTINGS.targetMinutes, nowMs);
  return [parents.A.debt24Min, parents.B.debt24Min];
}

beforeAll(() => {
  execFileSync(process.execPath, [path.resolve('dev/widgets/buildWidgetBundles.js')]);
  bundles = JSON.parse(readProjectFile('dev/widgets/dist/widgetBundles.json'));
  for (const [platform, bundle] of Object.entries(bundles)) {
    const context = vm.createContext();
    renderers[platform] = createWidgetRenderer(bundle, (source) =>
      vm.runInContext(source, context),
    );
  }
}, BUILD_TIMEOUT_MS);

test.each([
  [
    iosSmall.name,
    iosSmall,
    'Sleep debt · 24 h | Sam | [moon] | [since 2027-01-10T01:30:00.000Z] | 2:00 | Alex | Awake | 0:30 | as of 03:12',
  ],
  [
    iosMedium.name,
    iosMedium,
    'Sleep debt · 24 h | as of 03:12 | Sam | [moon] | 2:00 | Asleep · | [since 2027-01-10T01:30:00.000Z] | Alex | 0:30 | Awake | Longer block tonight: | Sam',
  ],
  [iosLockScreen.name, iosLockScreen, 'Sam | [moon] | 2:00 | Alex | 0:30 | debt as of 03:12'],
  [
    androidSmall.name,
    androidSmall,
    'Sleep debt · 24 h | Sam | [moon] | 1h 42m | 2:00 | Alex | Awake | 0:30 | as of 03:12',
  ],
  [
    androidSmallest.name,
    androidSmallest,
    'Sam | [moon] | 1h 42m | 2:00 | Alex | Awake | 0:30 | debt as of 03:12',
  ],
  [
    androidMedium.name,
    androidMedium,
    'Sleep debt · 24 h | as of 03:12 | Sam | [moon] | 2:00 | Asleep · 1h 42m | Alex | 0:30 | Awake | Longer block tonight: | Sam',
  ],
])('%s shows its content while one parent is asleep', (_, variant, expectedText) => {
  publishState({ sessions: ASLEEP_SESSIONS });

  expect(renderText(variant)).toBe(expectedText);
});

describe.each(VARIANTS)('$name', (variant) => {
  test('shows the setup prompt before the first launch', () => {
    const { initialProps } = bundles[variant.platform];

    const tree = renderers[variant.platform](initialProps, variant.environment);

    expect(collectTexts(tree)).toEqual(SETUP_PROMPT);
  });

  test('shows the setup prompt after erase', () => {
    const { store, lifecycle } = launchApp({ sessions: ASLEEP_SESSIONS });
    lifecycle.emit('background');

    store.actions.eraseData();
    lifecycle.emit('background');

    expect(collectTexts(renderWidget(variant))).toEqual(SETUP_PROMPT);
  });

  test('shows Alex asleep after a start, with the debts of Totals', () => {
    const sessions = [
      buildSession({ parent: 'A', start: subtractHours(8), end: subtractHours(3) }),
      buildSession({ parent: 'B', start: subtractHours(12), end: subtractHours(11) }),
    ];
    const { store, lifecycle } = launchApp({ sessions });

    store.actions.toggleSleep('B');
    lifecycle.emit('background');

    expect(renderText(variant)).toContain('Alex | [moon]');
    expect(parseDebtMinutes(renderWidget(variant))).toEqual(
      calculateDebtMinutes(store.getState().sessions, NOW_MS),
    );
  });

  test('shows no moon while both parents are awake', () => {
    publishState();

    expect(renderText(variant)).not.toContain('[moon]');
  });

  test('shows two moons while both parents are asleep', () => {
    publishState({ sessions: ['A', 'B'].map((parent) => buildSession({ parent, start: NOW_MS })) });

    expect(renderText(variant)).toMatch(/Sam \| \[moon\].*Alex \| \[moon\]/);
  });

  test('shows a negative debt as over target', () => {
    publishState({ sessions: OVER_TARGET_SESSIONS });

    expect(renderText(variant)).toContain('+9:00 | over target');
  });

  test('passes 20-character names unchanged', () => {
    const names = { parentAName: 'Maximiliana Wolfgang', parentBName: '**`${x}`** 👶 مريم \\n.' };
    publishState({ settings: buildSettings(names) });

    expect(collectTexts(renderWidget(variant))).toEqual(
      expect.arrayContaining(Object.values(names)),
    );
  });

  test('shows the last entry with its weekday after 24 h', () => {
    publishState();

    expect(renderText(variant, NOW_MS + 3 * DAY_MS)).toContain('as of Mon 03:12');
  });

  test('shows the first entry when the clock is before it', () => {
    publishState();

    expect(renderText(variant, subtractHours(5))).toContain('as of 03:12');
  });

  test('shows no live duration for a session that starts in the future', () => {
    publishState({ sessions: [buildSession({ start: NOW_MS + HOUR_MS })] });

    expect(renderText(variant)).not.toContain('[since');
  });

  test('the root opens a URL of the scheme in app.json', () => {
    const { scheme } = JSON.parse(readProjectFile('app.json')).expo;
    publishState();

    const $type = variant.platform === 'ios' ? 'widgetURL' : 'openURL';
    expect(renderWidget(variant).props.modifiers).toContainEqual({ $type, url: `${scheme}://now` });
  });
});

describe.each([iosSmall, iosMedium, androidSmall, androidMedium])('$name', (variant) => {
  test.each(['warmDark', 'warmLight'])('uses the colours of %s', (theme) => {
    const { background, text, textMuted, parents } = PALETTES[theme];
    publishState({ sessions: ASLEEP_SESSIONS, settings: buildSettings({ theme }) });

    expect(collectColors(renderWidget(variant))).toEqual(
      new Set([background, text, textMuted, parents.A.accent, parents.B.accent]),
    );
  });
});

test.each([iosMedium, androidMedium, androidSmallestMedium])(
  '$name shows Even for equal debts',
  (variant) => {
    publishState();

    expect(renderText(variant)).toContain('Longer block tonight: | Even');
  },
);

test('erase leaves no name in the storage of either platform', () => {
  const { store, clock } = launchApp({ sessions: ASLEEP_SESSIONS });
  const serializeStorage = () =>
    JSON.stringify([iosWidget.storedTimeline, androidWidget.storedProps]);
  clock.advanceBy(MINUTE_MS);
  expect(serializeStorage()).toMatch(/Sam|Alex/);

  store.actions.eraseData();
  clock.advanceBy(MINUTE_MS);

  expect(serializeStorage()).not.toMatch(/Sam|Alex/);
});

describe('iOS', () => {
  const iosStandBy = {
    ...overrideEnvironment(iosSmall, { showsContainerBackground: false }),
    name: 'iOS StandBy',
  };

  test.each([iosTinted, iosLockScreen, iosStandBy])('$name uses system text colours', (variant) => {
    publishState({ sessions: ASLEEP_SESSIONS, settings: buildSettings({ theme: 'warmLight' }) });

    const styleTypes = collectModifiers(renderWidget(variant))
      .filter(({ $type }) => $type === 'foregroundStyle')
      .map(({ style }) => style.type);
    expect(new Set(styleTypes)).toEqual(new Set(['hierarchical']));
  });

  test.each([iosSmall, iosMedium, iosLockScreen])('$name has a container background', (variant) => {
    publishState();

    expect(renderWidget(variant).props.modifiers).toContainEqual(
      expect.objectContaining({ $type: 'containerBackground', container: 'widget' }),
    );
  });

  test('draws its own margins and background on iOS 16', () => {
    publishState();

    const tree = renderWidget(overrideEnvironment(iosSmall, { widgetContentMargins: undefined }));

    const modifierTypes = tree.props.modifiers.map(({ $type }) => $type);
    expect(modifierTypes).toEqual(expect.arrayContaining(['padding', 'background']));
  });

  test.each([iosSmall, iosMedium, iosLockScreen])(
    '$name labels each parent for VoiceOver',
    (variant) => {
      publishState({ sessions: ASLEEP_SESSIONS });

      const labels = collectModifiers(renderWidget(variant)).flatMap(({ label }) => label ?? []);
      expect(labels).toEqual(['Sam, asleep, 2 hours debt', 'Alex, awake, 30 minutes debt']);
    },
  );
});

describe('Android', () => {
  test("shows the duration at the entry's time", () => {
    publishState({ sessions: ASLEEP_SESSIONS });

    expect(renderText(androidMedium, NOW_MS + 40 * MINUTE_MS)).toMatch(/as of 03:42.*2h 12m/);
  });

  test.each([{ width: 259, height: 200 }, { width: 554, height: 117 }, undefined])(
    'shows the small content for widgetSize=%j',
    (widgetSize) => {
      publishState();

      const text = renderText(overrideEnvironment(androidMedium, { widgetSize }));

      expect(text).toContain('Sam | Awake | 7:00');
      expect(text).not.toContain('Longer block');
    },
  );

  test.each([150.5, 301.7])('passes integer dimensions for a width of %d dp', (width) => {
    publishState({ sessions: OVER_TARGET_SESSIONS });

    const tree = renderWidget(
      overrideEnvironment(androidMedium, { widgetSize: { width, height: 183.3 } }),
    );

    const dimensions = collectModifiers(tree).flatMap(Object.values).filter(Number.isFinite);
    expect(dimensions).toEqual(dimensions.map(Math.floor));
  });
});

// Native code skips an unknown view or modifier without an error.
describe.each(VARIANTS)('native support: $name', (variant) => {
  const NATIVE_SOURCE_PATHS = {
    ios: [
      'expo-widgets/ios/Widgets/ViewRenderer.swift',
      'expo-widgets/ios/Widgets/WidgetModifiers.swift',
      '@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
    ],
    android: ['expo-widgets/android/src/main/java/expo/modules/widgets/ExpoWidgetEmittableTree.kt'],
  };

  test('the native renderer handles every view type and modifier', () => {
    const nativeSource = NATIVE_SOURCE_PATHS[variant.platform]
      .map((sourcePath) => readProjectFile(`node_modules/${sourcePath}`))
      .join('\n');
    publishState({ sessions: OVER_TARGET_SESSIONS });

    const tree = renderWidget(variant);

    const names = [
      ...collectNodes(tree).map(({ type }) => type),
      ...collectModifiers(tree).map(({ $type }) => $type),
    ];
    expect(names.filter((name) => !nativeSource.includes(`"${name}"`))).toEqual([]);
  });
});

describe('with the app closed for up to 24 h', () => {
  /** Returns the larger of the two parents' differences between `tree` and Totals at `nowMs`. */
  function calculateErrorMinutes(tree, sessions, nowMs) {
    const [shownA, shownB] = parseDebtMinutes(tree);
    const [expectedA, expectedB] = calculateDebtMinutes(sessions, nowMs);
    return Math.max(Math.abs(shownA - expectedA), Math.abs(shownB - expectedB));
  }

  /** Samples the last millisecond of every 15-minute step, where an entry is oldest. */
  function expectErrorBound(variant, maxRenderAgeMs, boundMinutes) {
    const property = fc.property(sessionLogArbitrary, (sessions) => {
      publishState({ sessions });
      for (let nowMs = NOW_MS + DAY_MS - 1; nowMs > NOW_MS; nowMs -= 15 * MINUTE_MS) {
        const tree = renderWidget(variant, Math.max(NOW_MS, nowMs - maxRenderAgeMs));
        expect(calculateErrorMinutes(tree, sessions, nowMs)).toBeLessThanOrEqual(boundMinutes);
      }
    });
    fc.assert(property, { seed: 1, numRuns: 25 });
  }

  test('the debt on iOS is within 15 minutes of Totals', () => {
    expectErrorBound(iosSmall, 0, 15);
  });

  test('the debt on Android is within 45 minutes of Totals', () => {
    expectErrorBound(androidSmall, ANDROID_UPDATE_PERIOD_MS, 45);
  });

  test.each([iosSmall, androidSmall])(
    '$name stops counting a running session at 16 h',
    (variant) => {
      publishState({ sessions: [buildSession({ start: subtractHours(14) })] });

      const debtsMinutes = [1, 2, 6].map(
        (hourCount) => parseDebtMinutes(renderWidget(variant, NOW_MS + hourCount * HOUR_MS))[0],
      );
      expect(debtsMinutes).toEqual([-480, -540, -540]);
    },
  );
});
