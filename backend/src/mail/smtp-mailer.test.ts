import { type MailCatcher, startMailCatcher } from '@keyloom/dev-server/mail/mail-catcher';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { getSignInCode, requestCode, submitSupportRequest, verifyCode } from '../test-support/requests';
import { startTcpProxy, type TcpProxy } from '../test-support/tcp-proxy';
import { createTestBackend, MODERATOR_EMAIL, type TestBackend } from '../test-support/test-backend';
import { createSmtpMailer } from './smtp-mailer';

const EMAIL = 'writer@example.com';

let mailCatcher: MailCatcher;
let proxy: TcpProxy;
let backend: TestBackend;

beforeEach(async () => {
  mailCatcher = await startMailCatcher();
  proxy = await startTcpProxy(mailCatcher.smtpUrl);
  backend = createTestBackend({ mailer: createSmtpMailer(proxy.url, 'Keyloom <no-reply@example.com>') });
});

afterEach(async () => {
  proxy.close();
  await mailCatcher.close();
});

async function replyToNewRequest(message: string) {
  const writer = await backend.signIn(EMAIL);
  const { headers } = await backend.signIn(MODERATOR_EMAIL);
  const { id } = (await submitSupportRequest(backend.app, { headers: writer.headers })).json();
  return backend.app.inject({
    method: 'POST',
    url: `/moderation/support/${id}/replies`,
    headers,
    payload: { message },
  });
}

test('a code delivered over SMTP signs the user in', async () => {
  await requestCode(backend.app, EMAIL);

  const response = await verifyCode(backend.app, EMAIL, getSignInCode(mailCatcher.messages[0]));

  expect(response.statusCode).toBe(200);
});

test.each(["o'neil+keys@example.com", 'ana@münchen.example', 'анна@почта.example'])(
  'address %s is one unchanged recipient',
  async (email) => {
    await requestCode(backend.app, email);

    expect(mailCatcher.messages[0].to).toEqual([email]);
  },
);

test('an SMTP outage gives a 503', async () => {
  proxy.interrupt();

  const response = await requestCode(backend.app, EMAIL);

  expect([response.statusCode, response.json().code]).toEqual([503, 'mail_unavailable']);
});

test('mail is sent again after an SMTP outage, without a restart', async () => {
  proxy.interrupt();
  await requestCode(backend.app, EMAIL);
  proxy.restore();

  await requestCode(backend.app, EMAIL);

  expect(mailCatcher.messages).toHaveLength(1);
});

test('a support reply is stored during an SMTP outage', async () => {
  proxy.interrupt();

  expect((await replyToNewRequest('Answer')).json().replies).toMatchObject([{ message: 'Answer' }]);
});

test('header syntax in a reply stays body text', async () => {
  await replyToNewRequest('Answer\r\nBcc: reader@example.com\r\n.\r\nSubject: Other');

  expect(mailCatcher.messages).toMatchObject([
    {
      to: [EMAIL],
      subject: 'Keyloom support replied to you',
      text: expect.stringContaining('Subject: Other'),
    },
  ]);
});

test('markup in a reply is escaped in the HTML part and on the inbox page', async () => {
  await replyToNewRequest('<img src=x>');

  const inboxPage = await (await fetch(mailCatcher.inboxUrl)).text();

  expect(mailCatcher.messages[0].html).toContain('&#60;img src=x&#62;');
  expect(inboxPage).toContain('&#60;img src=x&#62;');
});
