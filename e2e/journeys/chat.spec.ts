import type { Page } from '@playwright/test';

import { applyToMatch } from '../../server/testing/factories/applications';
import { createMatch } from '../../server/testing/factories/matches';
import { createPlayer } from '../../server/testing/factories/players';
import { expect, test } from '../support/fixtures';

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('a pending applicant is approved, and then chats with the host', async ({ server, openApp }) => {
  const host = await createPlayer(server, { nickname: 'Priya' });
  const applicant = await createPlayer(server, { nickname: 'Callum' });
  const match = await createMatch(server, host);
  await applyToMatch(applicant, match);
  const applicantPage = await openApp({ player: applicant, path: `/matches/${match.id}` });
  const hostPage = await openApp({ player: host, path: '/activity' });

  await applicantPage.getByRole('button', { name: /^Chat/ }).click();
  await expect(applicantPage.getByRole('heading', { name: 'Available after approval' })).toBeVisible();

  await hostPage.getByRole('button', { name: 'Approve Callum' }).click();
  await sendText(applicantPage, 'Thanks! Where do we meet?');

  await hostPage.getByRole('alert').getByText('Thanks! Where do we meet?').click();
  await expect(hostPage.getByLabel(/^Callum, .*Where do we meet\?$/)).toBeVisible();

  await sendText(hostPage, 'By the pavilion');
  await expect(applicantPage.getByLabel(/^Priya, .*By the pavilion$/)).toBeVisible();
});
