import type { MessageSender } from '../context';

const REQUEST_TIMEOUT_MS = 10_000;
const RECIPIENT_REJECTED_STATUS = 422;

/** Posts `{to, text}` to the operator's own HTTP gateway. */
export function createSmsGatewaySender({ url, token }: { url: string; token?: string }): MessageSender {
  return {
    async send({ to, text }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
        body: JSON.stringify({ to, text }),
        // A followed redirect can turn the POST into a GET, whose 200 would count as a delivery.
        redirect: 'manual',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      // The body is dropped because it can quote the recipient.
      await response.body?.cancel();
      if (response.status === RECIPIENT_REJECTED_STATUS) return 'recipient_rejected';
      if (!response.ok) throw new Error(`SMS delivery failed: status=${response.status}`);
      return 'sent';
    },
  };
}
