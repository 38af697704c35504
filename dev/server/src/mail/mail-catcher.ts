import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Server as TcpServer } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { type CaughtMail, renderInboxPage } from './inbox-page';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface MailCatcher {
  smtpUrl: string;
  /** Serves the inbox page at `/`, and JSON at `/messages?to=<email>`. */
  inboxUrl: string;
  /** Newest first. */
  messages: CaughtMail[];
  close(): Promise<void>;
}

function createSmtpServer(messages: CaughtMail[]): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then((mail) => {
        messages.unshift({
          to: session.envelope.rcptTo.map((recipient) => recipient.address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
}

function createInboxServer(messages: CaughtMail[]): Server {
  return createServer((request, response) => {
    const url = new URL(request.url ?? '/', `http://${LOOPBACK_ADDRESS}`);
    const recipient = url.searchParams.get('to')?.toLowerCase();
    const selectedMessages = messages.filter((mail) => !recipient || mail.to.includes(recipient));
    if (url.pathname === '/messages') {
      response.setHeader('content-type', 'application/json').end(JSON.stringify(selectedMessages));
    } else {
      response.setHeader('content-type', 'text/html').end(renderInboxPage(selectedMessages));
    }
  });
}

async function listenOnLoopback(server: TcpServer, port: number): Promise<string> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return `${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}

/** Starts an SMTP server that keeps mail in memory and delivers none. Port 0 selects a free port. */
export async function startMailCatcher({ smtpPort = 0, inboxPort = 0 } = {}): Promise<MailCatcher> {
  const messages: CaughtMail[] = [];
  const smtpServer = createSmtpServer(messages);
  const inboxServer = createInboxServer(messages);
  smtpServer.on('error', (error) => console.error(`Mail catcher: ${error.message}`));

  return {
    smtpUrl: `smtp://${await listenOnLoopback(smtpServer.server, smtpPort)}`,
    inboxUrl: `http://${await listenOnLoopback(inboxServer, inboxPort)}`,
    messages,
    async close() {
      inboxServer.close().closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}
