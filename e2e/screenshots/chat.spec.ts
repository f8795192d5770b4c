import { CHAT_ACCESS_WINDOW_MS } from '@nearpost/domain';

import { buildMessageBodies, createChatRoom, sendMessages } from '../../server/testing/factories/chat';
import { createPlayer } from '../../server/testing/factories/players';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { setOnline } from '../support/phone';

test('chat room and notifications with demo data', async ({ demo, openApp }) => {
  const page = await openApp({ player: 'Sam', path: '/notifications' });
  await expect(page.getByRole('button', { name: 'Mark all read' })).toBeEnabled();
  await captureScreen(page, 'notifications');

  await page.getByRole('button', { name: /^Unread, Freya/ }).click();
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeEditable();
  await captureScreen(page, 'chat');

  await page.getByLabel(/^Freya, /).click({ delay: 1000 });
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'chat-menu');
  await page.getByRole('button', { name: 'Close', exact: true }).click();

  await setOnline(page, false);
  await captureScreen(page, 'chat-offline');

  const applicantPage = await openApp({
    player: 'Alex',
    path: `/matches/${demo.matches.roversVersusDockside.id}/chat`,
  });
  await expect(applicantPage.getByText('Available after approval')).toBeVisible();
  await captureScreen(applicantPage, 'chat-locked');
});

test('chat room states', async ({ server, openApp }) => {
  const { host, player, match, path } = await createChatRoom(server);
  await host.api.patch('/users/me').send({ nickname: 'Maximiliana Wolfeschlegelstein' });
  const page = await openApp({ player, path });
  const input = page.getByRole('textbox', { name: 'Message' });
  await expect(input).toBeEditable();
  await captureScreen(page, 'chat-empty');

  await sendMessages(server, host, match.id, ['Ok', `https://example.com/${'directions'.repeat(8)}`]);
  server.context.logger.level = 'silent';
  await server.pool.query('ALTER TABLE chat_messages ADD CONSTRAINT failure CHECK (false) NOT VALID');
  await input.fill('I’m five minutes away');
  await page.getByRole('button', { name: 'Send' }).click();
  await page.getByRole('alert').click();
  await input.fill('A long story about last week. '.repeat(34));
  await captureScreen(page, 'chat-failed-and-too-long');

  await server.pool.query('ALTER TABLE chat_messages DROP CONSTRAINT failure');
  await input.clear();
  await sendMessages(server, host, match.id, buildMessageBodies(70));
  await page.reload();
  await page.getByText('Message 70').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Ok', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
  await captureScreen(page, 'chat-oldest-page');

  server.clock.setTime(Date.parse(match.endAt) + CHAT_ACCESS_WINDOW_MS);
  await page.reload();
  await expect(page.getByText('This chat has closed')).toBeVisible();
  await captureScreen(page, 'chat-closed');
});

test('empty notifications', async ({ server, openApp }) => {
  const page = await openApp({ player: await createPlayer(server), path: '/notifications' });
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});
