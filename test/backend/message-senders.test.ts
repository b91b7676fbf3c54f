import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo, Server } from 'node:net';
import { json } from 'node:stream/consumers';
import { createSmsGatewaySender } from '@platazo/backend/adapters/sms-gateway-sender';
import { createSmtpSender } from '@platazo/backend/adapters/smtp-sender';
import { SMTPServer } from 'smtp-server';
import { describe, expect, onTestFinished, test } from 'vitest';

async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

describe('SMTP', () => {
  const MAIL = { to: 'cook@example.test', subject: 'Code', text: '123456' };

  async function sendToRefusingServer(responseCode: number, responseText: string, urlQuery = '') {
    const { server } = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onRcptTo: (_address, _session, callback) =>
        callback(Object.assign(new Error(responseText), { responseCode })),
    });
    const url = `smtp://${await listenOnLoopback(server)}${urlQuery}`;
    return createSmtpSender({ url, from: 'hola@platazo.test' }).send(MAIL);
  }

  test('an unknown mailbox is a rejected recipient', async () => {
    expect(await sendToRefusingServer(550, '5.1.1 No such user')).toBe('recipient_rejected');
  });

  test.each([
    [450, '4.2.0 cook@example.test is greylisted'],
    [530, 'Authentication required'],
    [554, '5.7.1 cook@example.test: Relay access denied'],
  ])('%i %s is a failure that omits the recipient', async (responseCode, responseText) => {
    await expect(sendToRefusingServer(responseCode, responseText)).rejects.toEqual(
      new Error(`SMTP delivery failed: code=EENVELOPE command=RCPT TO responseCode=${responseCode}`),
    );
  });

  test('requireTLS stops before the recipient is sent in clear', async () => {
    await expect(sendToRefusingServer(550, 'Not reached', '?requireTLS=true')).rejects.toThrow('code=ETLS');
  });
});

describe('SMS gateway', () => {
  const SMS = { to: '+34600123456', subject: 'Code', text: 'Tu código es 123456' };

  async function startGateway(status: number) {
    const requests: object[] = [];
    const server = createServer(async (request, response) => {
      requests.push({
        method: request.method,
        authorization: request.headers.authorization,
        body: await json(request),
      });
      response.writeHead(status, { location: '/login' }).end(SMS.to);
    });
    const url = `http://${await listenOnLoopback(server)}/send`;
    return { requests, sender: createSmsGatewaySender({ url, token: 'gateway-token' }) };
  }

  test('posts the number and the text with the token', async () => {
    const { sender, requests } = await startGateway(202);
    expect(await sender.send(SMS)).toBe('sent');
    expect(requests).toEqual([
      { method: 'POST', authorization: 'Bearer gateway-token', body: { to: SMS.to, text: SMS.text } },
    ]);
  });

  test('422 is a rejected recipient', async () => {
    const { sender } = await startGateway(422);
    expect(await sender.send(SMS)).toBe('recipient_rejected');
  });

  test.each([302, 401, 500])('%i is a failure that omits the recipient', async (status) => {
    const { sender } = await startGateway(status);
    await expect(sender.send(SMS)).rejects.toEqual(new Error(`SMS delivery failed: status=${status}`));
  });
});
