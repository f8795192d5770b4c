import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { expect, it, onTestFinished } from 'vitest';

import type { Config } from '../../config';
import { createSmtpMailer } from '../index';

/** Sends one email to a minimal local SMTP server, and returns the lines that the server received. */
async function sendTestEmail(config: Partial<Config>) {
  const lines: string[] = [];
  const smtpServer = createServer((socket) => {
    socket.write('220 ready\r\n');
    createInterface(socket).on('line', (line) => {
      const isMessageLine = lines.includes('DATA') && line !== '.';
      lines.push(line);
      if (!isMessageLine) socket.write(line === 'DATA' ? '354 continue\r\n' : '250 ok\r\n');
    });
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void smtpServer.close());

  const SMTP_URL = `smtp://127.0.0.1:${(smtpServer.address() as AddressInfo).port}`;
  const mailer = createSmtpMailer({ ...config, SMTP_URL } as Config)!;
  await mailer.sendEmail({ to: 'mina@example.com', subject: 'Reset', text: 'Code 12345678' });
  return lines;
}

it('delivers the recipient, subject and text', async () => {
  const lines = await sendTestEmail({});

  expect(lines).toEqual(
    expect.arrayContaining(['RCPT TO:<mina@example.com>', 'Subject: Reset', 'Code 12345678']),
  );
});

it.each([
  [{ SMTP_FROM: 'Club <club@example.com>' }, 'From: Club <club@example.com>'],
  [{ PUBLIC_URL: 'https://example.com' }, 'From: Nearpost <no-reply@example.com>'],
])('derives the sender from %j', async (config, expectedHeader) => {
  expect(await sendTestEmail(config)).toContain(expectedHeader);
});
