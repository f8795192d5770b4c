import { expect, type Locator, type Page } from '@playwright/test';

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true }).click();
}

export function pressTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Ignores the screens that the navigator keeps mounted behind the current one. */
export function waitForText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

/** Starts on the sign-in screen. */
export async function signUp(page: Page, nickname: string) {
  await pressButton(page, 'Create an account');
  await page.getByLabel('Email').fill(`${nickname}@example.com`);
  await page.getByLabel('Password', { exact: true }).fill('correct horse battery');
  await pressButton(page, 'Create account');

  await page.getByLabel('Nickname').fill(nickname);
  await pressButton(page, /^Home region/);
  await pressButton(page, /London.*United Kingdom/);
  await pressButton(page, 'Continue');
}

/** Starts on the "Where & when" step of Create Match. */
export async function selectNewStadium(page: Page, stadiumName: string) {
  await pressButton(page, /^Stadium:/);
  await pressButton(page, 'Pick or add on the map');
  await pressButton(page, 'Add a stadium here');
  await page.getByLabel('Stadium name').fill(stadiumName);
  await page.getByLabel('Address').fill('7 Curtain Yard, Shoreditch');
  await pressButton(page, 'Add stadium');
  await expect(page.getByRole('button', { name: `Stadium: ${stadiumName}` })).toBeVisible();
}
