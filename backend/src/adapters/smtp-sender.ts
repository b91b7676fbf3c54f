import { createTransport } from 'nodemailer';
import type { MessageSender } from '../context';

// Nodemailer's defaults are minutes long, and the app gives up after 15 seconds.
const STEP_TIMEOUT_MS = 4000;

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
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
        const { code, command, responseCode = 0 } = error as SmtpError;
        if (command === 'RCPT TO' && responseCode >= 500) return 'recipient_rejected';
        // The original error is dropped because its message can quote the recipient.
        throw new Error(`SMTP delivery failed: code=${code} command=${command} responseCode=${responseCode}`);
      }
    },
  };
}
