import { pressButton } from '../support/actions';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('Create Match', async ({ demo: _demo, openApp }) => {
  const page = await openApp({ player: 'Sam' });
  await pressButton(page, 'Create a match');
  await page.getByRole('radio', { name: 'Team match' }).click();
  await pressButton(page, /^Invite an opponent/);
  await pressButton(page, /Dockside/);
  await captureScreen(page, 'create-match-type');

  await pressButton(page, 'Continue');
  await page.getByLabel(/^Step 2 of/).waitFor();
  await pressButton(page, 'Continue');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'create-match-error');

  await pressButton(page, /^Stadium:/);
  await page.getByRole('dialog').getByText('Foundry Courts').waitFor();
  await captureScreen(page, 'stadium-search');

  await pressButton(page, 'Pick or add on the map');
  await page.getByRole('button', { name: 'Canal Side Arena', exact: true }).waitFor();
  await captureScreen(page, 'stadium-map');

  await pressButton(page, 'Add a stadium here');
  await page.getByLabel('Stadium name').fill('Rooftop Five');
  await pressButton(page, 'Add stadium');
  await captureScreen(page, 'stadium-add');

  await page.getByLabel('Address').fill('7 Curtain Yard, Shoreditch');
  await pressButton(page, 'Add stadium');
  await pressButton(page, /^Date:/);
  await captureScreen(page, 'create-match-date');

  await pressButton(page, 'Done');
  await page.getByRole('alert').waitFor({ state: 'detached' });
  await captureScreen(page, 'create-match-venue');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Increase home Goalkeeper');
  await page.getByLabel('Fee (optional)').fill('£6 each');
  await captureScreen(page, 'create-match-players');

  await pressButton(page, 'Continue');
  await captureScreen(page, 'create-match-review');

  await pressButton(page, 'Close and keep the draft');
  await pressButton(page, 'Create a match');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'create-match-discard');

  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Post match');
  await page.getByRole('button', { name: 'Manage match' }).waitFor();
  await captureScreen(page, 'create-match-posted');
});

test('Edit Match', async ({ demo, openApp }) => {
  const page = await openApp({ player: 'Priya', path: `/matches/${demo.matches.withApplicants.id}` });
  await pressButton(page, /^Manage/);
  await pressButton(page, /^Edit/);
  await page.getByRole('button', { name: 'Save changes' }).waitFor();
  await captureScreen(page, 'edit-match', { height: 1400 });
});
