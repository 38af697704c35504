import { createTransport } from 'nodemailer';

import { HttpError } from '../http/http-error';
import type { Mailer } from './mailer';

// Shorter than the app's request timeout, so that the app receives the 503.
const SMTP_TIMEOUT_MS = 7_000;

function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      try {
        // An address object is never parsed as an address list.
        await transport.sendMail({ ...message, from, to: { name: '', address: message.to } });
      } catch (cause) {
        if (isRecipientRejection(cause)) {
          throw new HttpError(400, 'email_rejected', 'The mail server rejected the address in email.');
        }
        throw new HttpError(503, 'mail_unavailable', 'The mail server is unavailable. Retry later.', {
          cause,
        });
      }
    },
  };
}
