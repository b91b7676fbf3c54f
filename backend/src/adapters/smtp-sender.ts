import { createTransport } from 'nodemailer';
import type { MessageSender } from '../context';

// Nodemailer's defaults are minutes long, and the app times out after 15 seconds.
const STEP_TIMEOUT_MS = 4000;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
  response?: string;
}

/** Status 530 and enhanced status 5.7.x mean that this server may not relay, which the user cannot fix. */
function isRecipientRejected({ command, responseCode = 0, response = '' }: SmtpError): boolean {
  return command === 'RCPT TO' && responseCode >= 500 && !/^(530|\d{3}[ -]5\.7\.)/.test(response);
}

export function createSmtpSender({ url, from }: { url: string; from: string }): MessageSender {
  const transportUrl = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout', 'dnsTimeout']) {
    transportUrl.searchParams.set(option, String(STEP_TIMEOUT_MS));
  }
  const transport = createTransport(transportUrl.href);
  return {
    async send(message) {
      try {
        await transport.sendMail({ from, ...message });
        return 'sent';
      } catch (error) {
        if (isRecipientRejected(error as SmtpError)) return 'recipient_rejected';
        const { code, command, responseCode } = error as SmtpError;
        // The original error is dropped because its message can quote the recipient.
        throw new Error(`SMTP delivery failed: code=${code} command=${command} responseCode=${responseCode}`);
      }
    },
  };
}
