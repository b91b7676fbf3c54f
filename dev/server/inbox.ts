import type { AddressInfo } from 'node:net';
import type { MessageSender, OutgoingMessage } from '@platazo/backend/context';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage extends OutgoingMessage {
  code: string;
  receivedAt: string;
}

/** Receives sign-in codes: mail through a real SMTP server on loopback, and SMS through a stand-in sender. */
export async function startInbox(onMessage?: (message: InboxMessage) => void) {
  const messages: InboxMessage[] = [];

  function receiveMessage(message: OutgoingMessage): void {
    const code = /\d{6}/.exec(message.text)?.[0] ?? '';
    const inboxMessage = { ...message, code, receivedAt: new Date().toISOString() };
    messages.unshift(inboxMessage);
    onMessage?.(inboxMessage);
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) receiveMessage({ to: address, subject, text });
        callback();
      }, callback);
    },
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  const smsSender: MessageSender = {
    async send(message) {
      receiveMessage(message);
      return 'sent';
    },
  };

  return {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    smsSender,
    /** Newest first. */
    listMessages: (to?: string) =>
      messages.filter((message) => !to || message.to === to.trim().toLowerCase()),
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;
