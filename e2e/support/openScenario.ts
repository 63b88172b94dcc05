import { SCENARIOS } from '../../dev/scenarios/scenarios';

const WIDGET_PAGE_HEIGHT = 1300;
const THEMES = ['dark', 'light'];

const DEVICES = {
  regular: { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  short: { width: 375, height: 667, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  narrow: { width: 320, height: 640, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  'medium-text': { width: 360, height: 780, insets: { top: 32, bottom: 24 }, fontScale: 1.2 },
  'large-text': { width: 390, height: 844, insets: { top: 47, bottom: 34 }, fontScale: 2 },
};

/** Every scenario in both themes on the regular device, and in the dark theme on the others. */
export function listVariants() {
  return Object.keys(SCENARIOS).flatMap((scenario) => [
    ...THEMES.map((theme) => ({ scenario, theme, device: 'regular' })),
    ...['short', 'narrow', 'medium-text', 'large-text']
      .filter(() => !SCENARIOS[scenario].showsWidgets)
      .map((device) => ({ scenario, theme: 'dark', device })),
  ]);
}

export async function openScenario(page, { scenario, theme = 'dark', device = 'regular' }) {
  const { width, height, insets, fontScale } = DEVICES[device];
  const { showsWidgets } = SCENARIOS[scenario];
  await page.setViewportSize({ width, height: showsWidgets ? WIDGET_PAGE_HEIGHT : height });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.goto(`/?scenario=${scenario}&theme=${theme}&fontScale=${fontScale}`);
  await page.locator('body[data-ready]').waitFor();
  if (showsWidgets) await page.getByText('Android').first().waitFor();
}
