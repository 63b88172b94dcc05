import { buildSession, NOW_MS, subtractHours } from '../../test/support/factories';
import { buildWidgetTimeline } from '../../test/widget/buildWidgetTimeline';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { androidWidget } from '../widget/androidWidget';
import { iosWidget } from '../widget/iosWidget';
import { createWidgetPublisher as createAndroidPublisher } from './createWidgetPublisher.android';
import { createWidgetPublisher as createIosPublisher } from './createWidgetPublisher.ios';

jest.mock('expo-widgets', () => jest.requireActual('../../test/widget/fakeExpoWidgets'));
// Babel serializes the layouts, so nothing calls these imports.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('@expo/ui/jetpack-compose', () => ({}));
jest.mock('@expo/ui/jetpack-compose/modifiers', () => ({}));

function collectLeafValues(value) {
  if (value === null || typeof value !== 'object') return [value];
  return Object.values(value).flatMap(collectLeafValues);
}

test('iOS stores one timeline entry for each snapshot, dated at its time', () => {
  const timeline = buildWidgetTimeline();

  createIosPublisher().publish(timeline);

  expect(iosWidget.storedTimeline.map(({ date }) => date.toISOString())).toEqual(
    timeline.snapshots.map(({ generatedAt }) => generatedAt),
  );
});

test('the props of an iOS timeline entry hold only that entry', () => {
  createIosPublisher().publish(buildWidgetTimeline());

  expect(iosWidget.storedTimeline[0].props.entries).toMatchObject([{ timeMs: NOW_MS }]);
});

test('iOS stores one timeline entry before setup', () => {
  createIosPublisher().publish(buildWidgetTimeline({ settings: DEFAULT_SETTINGS }));

  expect(iosWidget.storedTimeline).toMatchObject([{ props: { entries: [] } }]);
});

test('Android stores every entry in one props value', () => {
  createAndroidPublisher().publish(buildWidgetTimeline());

  expect(androidWidget.storedProps.entries).toHaveLength(97);
});

describe.each([
  {
    platform: 'iOS',
    createPublisher: createIosPublisher,
    widget: iosWidget,
    method: 'updateTimeline',
  },
  {
    platform: 'Android',
    createPublisher: createAndroidPublisher,
    widget: androidWidget,
    method: 'updateSnapshot',
  },
])('$platform', ({ createPublisher, widget, method }) => {
  afterEach(() => jest.restoreAllMocks());

  test.each([
    { state: 'before setup', options: { settings: DEFAULT_SETTINGS } },
    { state: 'both awake', options: {} },
    {
      state: 'asleep and over target',
      options: { sessions: [buildSession({ start: subtractHours(9) })] },
    },
  ])('props hold no null or undefined: $state', ({ options }) => {
    createPublisher().publish(buildWidgetTimeline(options));

    const values = collectLeafValues(widget.storedTimeline);
    expect(values).not.toContain(undefined);
    expect(values).not.toContain(null);
  });

  test('publish throws the error of the library', () => {
    jest.spyOn(widget, method).mockImplementation(() => {
      throw new Error('Simulated native failure');
    });

    expect(() => createPublisher().publish(buildWidgetTimeline())).toThrow('native failure');
  });
});
