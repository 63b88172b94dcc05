import { expect, test } from '@playwright/test';

import { buildSession, NOW_MS } from '../test/support/factories';
import { openApp } from './support/openApp';
import { getButton, pressStart } from './support/pageActions';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 375, height: 667 },
  { width: 320, height: 640 },
];
const SESSIONS = [buildSession({ start: '2027-01-09T21:15Z', end: '2027-01-10T01:20Z' })];

/** Returns the bounding boxes of Now's buttons, except Undo. */
function measureButtons(page) {
  return page
    .getByRole('button', { name: /^(?!Undo$)/ })
    .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().toJSON()));
}

for (const viewport of VIEWPORTS) {
  test.describe(`at ${viewport.width} × ${viewport.height}`, () => {
    test.use({ viewport });

    test.beforeEach(async ({ page }) => {
      await openApp(page, { now: NOW_MS, sessions: SESSIONS });
      await getButton(page, 'Settings').waitFor();
    });

    test('the notice moves no button', async ({ page }) => {
      const expectedBoxes = await measureButtons(page);

      await pressStart(page, 'Sam');

      await expect(getButton(page, 'Undo')).toBeVisible();
      expect(await measureButtons(page)).toEqual(expectedBoxes);
    });

    test('the notice covers no button', async ({ page }) => {
      await pressStart(page, 'Sam');

      const noticeBox = await page.getByRole('status').locator('..').boundingBox();
      const coveredBoxes = (await measureButtons(page)).filter(
        ({ top, bottom }) => top < noticeBox.y + noticeBox.height && bottom > noticeBox.y,
      );
      expect(coveredBoxes).toEqual([]);
    });
  });
}
