import type { Page } from 'playwright-core';
import { picture } from '../../apps/server/test/support/pictures';

/** An input of the console. */
export const field = (page: Page, name: string) => page.getByLabel(name, { exact: true }).and(page.locator('input'));

export async function choose(page: Page, name: string, typed: string) {
  await field(page, name).fill(typed);
  await page.getByRole('option', { name: typed }).click();
}

export const follow = (page: Page, name: string | RegExp) => page.getByRole('link', { name }).first().click();

/** Fills a photo field of the app from the gallery. */
export async function addPicture(page: Page, name: string) {
  const group = page.getByRole('group', { name });
  const chooser = page.waitForEvent('filechooser');
  await group.getByRole('button', { name: /Gallery/ }).click();
  await (await chooser).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await picture().jpeg().toBuffer() });
  await group.getByRole('button', { name: /Remove photo/ }).waitFor();
}
