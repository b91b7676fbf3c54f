import { LEGAL_DOCUMENT_NAMES } from '@platazo/contract';
import type { FastifyReply } from 'fastify';
import { MARK_URL, STYLESHEET_URL } from './assets';
import { html, type Html } from './html';
import { getPageLocale, type PageLocale } from './locale';
import { PAGE_TEXT } from './text';
import { COLORS } from './tokens';

export const APP_URL = 'platazo://';

export interface WebPage {
  title: string;
  head?: Html;
  content: Html;
}

function renderDocument({ title, head, content }: WebPage, { language, text, linkQuery }: PageLocale): Html {
  const otherLanguage = language === 'es' ? 'en' : 'es';
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="theme-color" content="${COLORS.glow}" />
        <title>${title} · Platazo</title>
        ${head}
        <link rel="icon" href="${MARK_URL}" />
        <link rel="stylesheet" href="${STYLESHEET_URL}" />
      </head>
      <body>
        <header>
          <span class="brand"><img src="${MARK_URL}" alt="" width="32" height="32" />Platazo</span>
          <a class="language-link" href="?lang=${otherLanguage}" lang="${otherLanguage}"
            >${PAGE_TEXT[otherLanguage].languageName}</a
          >
        </header>
        <main>${content}</main>
        <footer>
          <p>${text.tagline}</p>
          <nav>
            ${LEGAL_DOCUMENT_NAMES.map((name) => html`<a href="/${name}${linkQuery}">${text[name]}</a>`)}
            <a href="/delete-account${linkQuery}">${text.deleteAccount}</a>
          </nav>
        </footer>
      </body>
    </html>`;
}

/** Never cached, so that content disappears as soon as it is hidden, deleted or made private. */
export function sendPage(reply: FastifyReply, page: WebPage): FastifyReply {
  const { markup } = renderDocument(page, getPageLocale(reply.request));
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(markup);
}

export function buildNoticePage(title: string, message: string, action?: Html): WebPage {
  const content = html`<div class="notice">
    <img src="${MARK_URL}" alt="" width="112" height="112" />
    <h1>${title}</h1>
    <p>${message}</p>
    ${action}
  </div>`;
  return { title, content };
}

export function buildNotFoundPage({ text }: PageLocale): WebPage {
  const action = html`<a class="button secondary" href="${APP_URL}">${text.openApp}</a>`;
  return buildNoticePage(text.notFoundTitle, text.notFoundHint, action);
}
