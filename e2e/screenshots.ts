import { test } from '@playwright/test';

import { listVariants, openScenario } from './support/openScenario';

// Not a check: the test runner is used for its server and its parallel browsers.
for (const variant of listVariants()) {
  const { device, theme, scenario } = variant;
  test(`capture ${device}-${theme}/${scenario}`, async ({ page }) => {
    await openScenario(page, variant);
    await page.screenshot({ path: `dist/screenshots/${device}-${theme}/${scenario}.png` });
  });
}
