import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

test.use({ serverOptions: { hasIdentityProvider: true } });

/** Presses `appButtonName`, then `providerButtonName` on the provider's page that opens. */
async function answerProvider(page: Page, appButtonName: string, providerButtonName: string) {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: appButtonName }).click(),
  ]);
  await popup.getByRole('button', { name: providerButtonName }).click();
}

test('a player signs up with the provider, sets up a profile and deletes the account', async ({
  openApp,
  server,
}) => {
  const page = await openApp();

  await answerProvider(page, 'Continue with Demo ID', 'Continue');
  await page.getByLabel('Nickname').fill('Mina');
  await page.getByRole('button', { name: 'Home region' }).click();
  await page
    .getByRole('dialog')
    .getByPlaceholder(/search/i)
    .fill('London');
  await page
    .getByRole('button', { name: /London.*United Kingdom/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await answerProvider(page, 'Delete for good', 'Continue');

  await expect(page.getByRole('button', { name: 'Create an account' })).toBeVisible();
  expect((await server.pool.query('SELECT nickname FROM users')).rows).toEqual([
    { nickname: 'Deleted player' },
  ]);
});

test('cancellation at the provider returns to sign-in with a message', async ({ openApp }) => {
  const page = await openApp();

  await answerProvider(page, 'Continue with Demo ID', 'Cancel');

  await expect(page.getByText('Sign-in was cancelled')).toBeVisible();
});
