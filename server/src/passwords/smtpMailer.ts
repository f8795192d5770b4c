import { createTransport } from 'nodemailer';

import type { Config } from '../config';
import type { Mailer } from '../context';

/** Returns null without `SMTP_URL`. */
export function createSmtpMailer({ SMTP_URL, SMTP_FROM, PUBLIC_URL }: Config): Mailer | null {
  if (!SMTP_URL) return null;

  const from = SMTP_FROM ?? `Nearpost <no-reply@${new URL(PUBLIC_URL ?? SMTP_URL).hostname}>`;
  const transport = createTransport(SMTP_URL);
  return {
    async sendEmail({ to, subject, text }) {
      // The object form stops nodemailer from parsing `to` as a list or group of addresses.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
