import { createTransport } from 'nodemailer';
import type { Mailer } from './types.js';

const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  // Nodemailer reads transport options from the URL's query string.
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);

  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
