import { buildSettings } from '../../test/support/factories';
import {
  DEFAULT_SETTINGS,
  mergeValidNames,
  settingsSchema,
  toNameFields,
  validateNames,
} from './settings';

test('the defaults are a 7 h target and the warm dark theme, before setup', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    targetMinutes: 420,
    theme: 'warmDark',
    setupDone: false,
  });
});

describe('validateNames', () => {
  test.each([
    ['1 character', 'S', null],
    ['20 characters', 'x'.repeat(20), null],
    ['20 characters between spaces', `  ${'x'.repeat(20)}  `, null],
    ['20 emoji of two UTF-16 units each', '😴'.repeat(20), null],
    ['Japanese script', 'さくら', null],
    ['Arabic script', 'ليلى', null],
    ['no character', '', 'empty'],
    ['whitespace only', ' \t\u00a0', 'empty'],
    ['a zero-width space only', '\u200b', 'empty'],
    ['21 characters', 'x'.repeat(21), 'tooLong'],
    ['21 emoji', '😴'.repeat(21), 'tooLong'],
  ])('for a name of %s', (_, name, expectedError) => {
    expect(validateNames({ A: name, B: 'Alex' })).toEqual({ A: expectedError, B: null });
  });

  test.each([
    ['nothing', 'Sam', 'Sam'],
    ['case', 'sam', 'Sam'],
    ['surrounding spaces', 'Sam', ' Sam '],
    ['Unicode normalization', 'Zo\u00eb', 'Zoe\u0308'],
  ])('rejects names that differ in %s', (_, nameOfA, nameOfB) => {
    expect(validateNames({ A: nameOfA, B: nameOfB })).toEqual({ A: null, B: 'duplicate' });
  });

  test('reports equal names on editedParent', () => {
    expect(validateNames({ A: 'Sam', B: 'Sam' }, 'A')).toEqual({ A: 'duplicate', B: null });
  });

  test('reports two empty names as empty', () => {
    expect(validateNames({ A: '', B: '' })).toEqual({ A: 'empty', B: 'empty' });
  });
});

test.each([
  ['both valid names', { A: 'Kim', B: 'Lee' }, { A: 'Kim', B: 'Lee' }],
  ['swapped names', { A: 'Alex', B: 'Sam' }, { A: 'Alex', B: 'Sam' }],
  ['only A when B is invalid', { A: 'Kim', B: '' }, { A: 'Kim', B: 'Alex' }],
  ['only B when A is invalid', { A: '', B: 'Lee' }, { A: 'Sam', B: 'Lee' }],
  ['no name that equals the other', { A: 'alex', B: 'Alex' }, { A: 'Sam', B: 'Alex' }],
  ['no name when both are invalid', { A: '', B: '' }, { A: 'Sam', B: 'Alex' }],
])('mergeValidNames takes %s', (_, typedNames, expectedNames) => {
  expect(mergeValidNames({ A: 'Sam', B: 'Alex' }, typedNames)).toEqual(expectedNames);
});

test('toNameFields trims both names', () => {
  expect(toNameFields({ A: ' Sam ', B: 'Alex\n' })).toEqual({
    parentAName: 'Sam',
    parentBName: 'Alex',
  });
});

describe('settingsSchema', () => {
  test.each([{ targetMinutes: 240 }, { targetMinutes: 600 }, { theme: 'warmLight' }])(
    'accepts %j',
    (overrides) => {
      expect(settingsSchema.safeParse(buildSettings(overrides)).success).toBe(true);
    },
  );

  test('accepts empty names before setup', () => {
    expect(settingsSchema.safeParse(DEFAULT_SETTINGS).success).toBe(true);
  });

  test.each([
    { targetMinutes: 239 },
    { targetMinutes: 601 },
    { targetMinutes: 420.5 },
    { targetMinutes: '420' },
    { theme: 'blue' },
    { parentAName: '' },
    { parentAName: null },
    { parentAName: 'alex' },
    { schemaVersion: 0 },
  ])('rejects %j', (overrides) => {
    expect(settingsSchema.safeParse(buildSettings(overrides)).success).toBe(false);
  });
});
