import type { Page } from '@playwright/test';

/** Opens the dev menu's watch page, and returns the round face. */
export async function openWatchSimulator(page: Page) {
  await page.getByRole('button', { name: 'Dev menu' }).click();
  await page.getByRole('tab', { name: 'Watch' }).click();
  return page.getByRole('group', { name: 'Watch face' });
}

export function closeWatchSimulator(page: Page) {
  return page.getByRole('button', { name: 'Close dev menu' }).click();
}
