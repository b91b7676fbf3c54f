import { html } from '@platazo/backend/pages/html';
import { SAMPLE_LOGINS } from '../sample/logins';
import type { InboxMessage } from './inbox';

const REFRESH_SECONDS = 3;
const MAX_MESSAGE_COUNT = 10;

const STYLES = html`<style>
  body {
    margin: 0;
    min-height: 100vh;
    background: linear-gradient(#260b06, #070405 320px);
    color: #e5d9cc;
    font:
      16px/1.4 system-ui,
      sans-serif;
  }
  main {
    max-width: 520px;
    margin: auto;
    padding: 32px 14px;
  }
  h1 {
    margin: 0;
    color: #fff7e8;
  }
  h2 {
    margin: 32px 0 12px;
    color: #f6c76a;
    font-size: 13px;
    letter-spacing: 0.12em;
    text-transform: uppercase;
  }
  ul {
    display: grid;
    gap: 8px;
    margin: 0;
    padding: 0;
  }
  li {
    display: flex;
    flex-wrap: wrap;
    gap: 4px 16px;
    align-items: center;
    justify-content: space-between;
    padding: 14px 18px;
    border: 1px solid #5d3616;
    border-radius: 18px;
    background: #1b1312;
    overflow-wrap: anywhere;
  }
  li:first-child:has(code) {
    border-color: #e9a83f;
  }
  small {
    display: block;
    color: #a99482;
  }
  code {
    color: #ffd06a;
    font:
      700 30px ui-monospace,
      monospace;
    letter-spacing: 0.1em;
    user-select: all;
  }
</style>`;

function renderMessage({ to, code, receivedAt }: InboxMessage) {
  return html`<li>
    <span>${to}<small>${new Date(receivedAt).toLocaleTimeString('en-GB')}</small></span
    ><code>${code}</code>
  </li>`;
}

export function renderInboxPage(messages: InboxMessage[]): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="refresh" content="${REFRESH_SECONDS}" />
        <title>Platazo dev inbox</title>
        ${STYLES}
      </head>
      <body>
        <main>
          <h1>Platazo dev inbox</h1>
          <p>Sign in with any email address or phone number, and its code appears here.</p>
          <h2>Sign-in codes</h2>
          <ul>
            ${messages.length === 0 && html`<li>No codes yet. Ask for one in the app.</li>`}
            ${messages.slice(0, MAX_MESSAGE_COUNT).map(renderMessage)}
          </ul>
          <h2>Logins in the sample data</h2>
          <ul>
            ${SAMPLE_LOGINS.map(({ email, description }) => html`<li>${email}<small>${description}</small></li>`)}
          </ul>
        </main>
      </body>
    </html>`.markup;
}
