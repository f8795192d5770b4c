import type { Page } from '@playwright/test';

import { pressButton, selectNewStadium, signUp } from '../support/actions';
import { expect, test } from '../support/fixtures';

function selectTomorrow(page: Page) {
  return page.getByRole('radiogroup', { name: 'Match date' }).getByRole('radio').nth(1).click();
}

async function postMatchAtNewStadium(page: Page, stadiumName: string) {
  await pressButton(page, 'Create a match');
  await pressButton(page, 'Continue');

  await selectNewStadium(page, stadiumName);
  await pressButton(page, 'Continue');

  await page.getByLabel('Fee (optional)').fill('£6 each');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Post match');
  await expect(page.getByRole('button', { name: 'Manage match' })).toBeVisible();
}

test('a new player applies to the match of a new host, is approved and sees it in My Activity', async ({
  openApp,
}) => {
  const host = await openApp();
  await signUp(host, 'Priya');
  await selectTomorrow(host);
  await postMatchAtNewStadium(host, 'Rooftop Five');

  const player = await openApp();
  await signUp(player, 'Alex');
  await selectTomorrow(player);
  await pressButton(player, /^Rooftop Five/);
  await pressButton(player, 'Apply to play');
  await expect(player.getByText('Pending · Any position')).toBeVisible();
  await pressButton(player, 'Back');
  await player.getByRole('tab', { name: 'My Activity' }).click();
  await expect(player.getByRole('button', { name: /^Rooftop Five.*Pending$/ })).toBeVisible();

  await pressButton(host, 'Back');
  await host.getByRole('tab', { name: 'My Activity' }).click();
  await pressButton(host, 'Approve Alex');

  await expect(player.getByRole('button', { name: /^Rooftop Five.*Approved$/ })).toBeVisible();
});
