import type { Page } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('Create Match', async ({ demo: _demo, openApp }) => {
  const page = await openApp({ player: 'Sam' });
  await clickButton(page, 'Create a match');
  await page.getByRole('radio', { name: 'Team match' }).click();
  await clickButton(page, /^Invite an opponent/);
  await clickButton(page, /Dockside/);
  await captureScreen(page, 'create-match-type');

  await clickButton(page, 'Continue');
  await page.getByLabel(/^Step 2 of/).waitFor();
  await clickButton(page, 'Continue');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'create-match-error');

  await clickButton(page, /^Stadium:/);
  await page.getByRole('dialog').getByText('Foundry Courts').waitFor();
  await captureScreen(page, 'stadium-search');

  await clickButton(page, 'Pick or add on the map');
  await page.getByRole('button', { name: 'Canal Side Arena', exact: true }).waitFor();
  await captureScreen(page, 'stadium-map');

  await clickButton(page, 'Add a stadium here');
  await page.getByLabel('Stadium name').fill('Rooftop Five');
  await clickButton(page, 'Add stadium');
  await captureScreen(page, 'stadium-add');

  await page.getByLabel('Address').fill('7 Curtain Yard, Shoreditch');
  await clickButton(page, 'Add stadium');
  await clickButton(page, /^Date:/);
  await captureScreen(page, 'create-match-date');

  await clickButton(page, 'Done');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await captureScreen(page, 'create-match-venue');

  await clickButton(page, 'Continue');
  await clickButton(page, 'Increase home Goalkeeper');
  await page.getByLabel('Fee (optional)').fill('£6 each');
  await captureScreen(page, 'create-match-players');

  await clickButton(page, 'Continue');
  await captureScreen(page, 'create-match-review');

  await clickButton(page, 'Close and keep the draft');
  await clickButton(page, 'Create a match');
  await clickButton(page, 'Discard');
  await captureScreen(page, 'create-match-discard');

  await clickButton(page, 'Keep editing');
  await clickButton(page, 'Post match');
  await page.getByRole('button', { name: 'Manage match' }).waitFor();
  await captureScreen(page, 'create-match-posted');
});

test('Edit Match', async ({ demo, openApp }) => {
  const page = await openApp({ player: 'Priya', path: `/matches/${demo.matches.withApplicants.id}` });
  await clickButton(page, /^Manage/);
  await clickButton(page, /^Edit/);
  await page.getByRole('button', { name: 'Save changes' }).waitFor();
  await captureScreen(page, 'edit-match', { height: 1400 });
});
