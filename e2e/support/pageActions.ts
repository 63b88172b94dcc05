export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Returns the element that a screen reader speaks as `name`. */
export function getGroup(page, name) {
  return page.getByRole('group', { name, exact: true });
}

export function pressButton(page, name) {
  return getButton(page, name).click();
}

export function pressStart(page, parentName) {
  return pressButton(page, new RegExp(`^${parentName}, awake.*, start$`));
}

export function pressStop(page, parentName) {
  return pressButton(page, new RegExp(`^${parentName}, asleep .*, stop$`));
}

export function navigateBack(page) {
  return page.getByLabel(/back$/).filter({ visible: true }).click();
}

/** `field` is "Fell asleep" or "Woke up". */
export async function pickTime(page, field, time) {
  await pressButton(page, new RegExp(`^${field} time, `));
  await page.getByLabel('Time', { exact: true }).fill(time);
  await pressButton(page, 'Done');
}

export async function completeSetup(page) {
  await page.getByRole('textbox', { name: 'Parent A' }).fill('Sam');
  await page.getByRole('textbox', { name: 'Parent B' }).fill('Alex');
  await pressButton(page, 'Start');
}
