import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function dragButton(page: Page, sourceName: string, targetName: string) {
  await getButton(page, sourceName).hover();
  const target = await getButton(page, targetName).boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

test('a leader drags players into a formation that a member then sees', async ({ demo, openApp }) => {
  const path = `/matches/${demo.matches.roversVersusDockside.id}/formation`;
  const leaderPage = await openApp({ player: 'Sam', path });

  await test.step('drag from the bench', async () => {
    await dragButton(leaderPage, 'Place Kofi', 'Forward 2: empty');
    await expect(getButton(leaderPage, 'Forward 2: Kofi')).toBeVisible();
  });

  await test.step('swap two players', async () => {
    await dragButton(leaderPage, 'Forward 1: Jonas', 'Goalkeeper: Mina');
    await expect(getButton(leaderPage, 'Forward 1: Mina')).toBeVisible();
  });

  await test.step('drag off the pitch', async () => {
    await dragButton(leaderPage, 'Defender 2: Idris', 'Place Elena');
    await expect(getButton(leaderPage, 'Place Idris')).toBeVisible();
  });

  await test.step('tap to place', async () => {
    await getButton(leaderPage, 'Place Elena').click();
    await expect(getButton(leaderPage, 'Midfielder 4: Elena')).toBeVisible();
  });

  await getButton(leaderPage, 'Save and share').click();
  await expect(getButton(leaderPage, 'Shared with team')).toBeVisible();

  const memberPage = await openApp({ player: 'Amara', path });
  await expect(memberPage.getByLabel('Goalkeeper: Jonas')).toBeVisible();
});
