import { describeRecovery } from './describeRecovery';

function buildReport(overrides) {
  return {
    validSessionCount: 0,
    invalidSessionCount: 0,
    wasBackupUsed: false,
    wereSettingsReset: false,
    ...overrides,
  };
}

test.each([
  [{ validSessionCount: 40, invalidSessionCount: 2 }, "Some saved sleep couldn't be read"],
  [{ invalidSessionCount: 2 }, "Your saved sleep couldn't be read"],
  [{ invalidSessionCount: null, wereSettingsReset: true }, "Your saved sleep couldn't be read"],
  [{ wereSettingsReset: true }, "Your settings couldn't be read"],
  [{ wasBackupUsed: true }, 'Your data was restored'],
])('the title for %j is "%s"', (overrides, expectedTitle) => {
  expect(describeRecovery(buildReport(overrides)).title).toBe(expectedTitle);
});

test.each([
  [40, 2, "40 sleeps are fine. 2 were set aside and aren't counted in your totals."],
  [1, 1, "1 sleep is fine. 1 was set aside and isn't counted in your totals."],
  [0, 3, "3 sleeps were set aside and aren't counted in your totals."],
  [0, null, 'The damaged log was set aside, so your totals may be missing sleep.'],
  [
    2,
    null,
    '2 sleeps are fine. The damaged log was set aside, so your totals may be missing sleep.',
  ],
])(
  'validSessionCount=%s, invalidSessionCount=%s reads "%s"',
  (validSessionCount, invalidSessionCount, expectedParagraph) => {
    const { paragraphs } = describeRecovery(
      buildReport({ validSessionCount, invalidSessionCount }),
    );

    expect(paragraphs).toEqual([expectedParagraph]);
  },
);

test('a used backup and reset settings each add a paragraph', () => {
  const { paragraphs } = describeRecovery(
    buildReport({ wasBackupUsed: true, wereSettingsReset: true }),
  );

  expect(paragraphs).toEqual([
    'The backup on this phone was used. Check your latest sleep.',
    "You'll enter your names and sleep target again.",
  ]);
});
