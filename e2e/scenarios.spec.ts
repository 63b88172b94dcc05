import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { SCENARIOS } from '../dev/scenarios/scenarios';
import {
  findOverflowingTexts,
  findShortControls,
  findSplitFigures,
  findTruncatedFigures,
  findWhiteElements,
  measureScrollDistance,
} from './support/auditLayout';
import { listVariants, openScenario } from './support/openScenario';

// A native screen has no page landmarks or heading levels. The 4.5:1 contrast rule stays on.
const WEB_PAGE_RULES = ['landmark-one-main', 'region', 'page-has-heading-one'];

function collectConsoleErrors(page) {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  return errors;
}

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).disableRules(WEB_PAGE_RULES).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const variant of listVariants()) {
  const { scenario, theme, device } = variant;

  test(`${scenario} has no display fault (${device}, ${theme})`, async ({ page }) => {
    const consoleErrors = collectConsoleErrors(page);
    await openScenario(page, variant);

    expect.soft(await page.evaluate(findShortControls)).toEqual([]);
    expect.soft(await page.evaluate(findOverflowingTexts)).toEqual([]);
    expect.soft(await page.evaluate(findTruncatedFigures)).toEqual([]);
    expect.soft(await page.evaluate(findSplitFigures)).toEqual([]);
    if (theme === 'dark') expect.soft(await page.evaluate(findWhiteElements)).toEqual([]);
    if (device === 'regular') expect.soft(await findAxeViolations(page)).toEqual([]);
    expect(consoleErrors).toEqual(
      SCENARIOS[scenario].failure === 'render'
        ? [expect.stringContaining('Simulated render error')]
        : [],
    );
  });
}

test('a validation error scrolls into view on a narrow screen', async ({ page }) => {
  await openScenario(page, { scenario: 'edit-overlap', device: 'narrow' });
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 0.99 });
});

test('the focused field stays in view when the keyboard shortens the screen', async ({ page }) => {
  await openScenario(page, { scenario: 'setup-empty', device: 'short' });
  await page.getByLabel('Parent B').focus();
  await page.setViewportSize({ width: 375, height: 330 });
  await expect(page.getByLabel('Parent B')).toBeInViewport({ ratio: 0.99 });
});

const NOW_SCENARIOS = Object.keys(SCENARIOS).filter(
  (scenario) => scenario.startsWith('now-') && scenario !== 'now-long-names',
);

for (const scenario of NOW_SCENARIOS) {
  test(`${scenario} fits 375 × 667 without scrolling`, async ({ page }) => {
    await openScenario(page, { scenario, device: 'short' });
    expect(await page.evaluate(measureScrollDistance)).toBe(0);
  });
}
