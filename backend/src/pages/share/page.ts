import { sanitizeLine } from '@platazo/contract';
import { html } from '../html';
import { APP_URL, type WebPage } from '../layout';
import type { PageLocale } from '../locale';
import { PREVIEW_HEIGHT, PREVIEW_WIDTH } from '../preview/card';
import type { SharePageBody } from './parts';

/** Adds the link preview tags and the button that opens `sharePath` in the app. */
export function buildSharePage(
  { title, description, content }: SharePageBody,
  { publicUrl, sharePath }: { publicUrl: string; sharePath: string },
  { language, text, linkQuery }: PageLocale,
): WebPage {
  const pageUrl = `${publicUrl}${sharePath}${linkQuery}`;
  const imageUrl = `${publicUrl}${sharePath}/preview.jpg?lang=${language}`;
  const summary = sanitizeLine(description);
  const head = html`<link rel="canonical" href="${pageUrl}" />
    <meta name="description" content="${summary}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="Platazo" />
    <meta property="og:locale" content="${text.openGraphLocale}" />
    <meta property="og:url" content="${pageUrl}" />
    <meta property="og:title" content="${title}" />
    <meta property="og:description" content="${summary}" />
    <meta property="og:image" content="${imageUrl}" />
    <meta property="og:image:type" content="image/jpeg" />
    <meta property="og:image:width" content="${PREVIEW_WIDTH}" />
    <meta property="og:image:height" content="${PREVIEW_HEIGHT}" />
    <meta property="og:image:alt" content="${title}" />
    <meta name="twitter:card" content="summary_large_image" />
    <meta name="twitter:title" content="${title}" />
    <meta name="twitter:description" content="${summary}" />
    <meta name="twitter:image" content="${imageUrl}" />`;
  const appLink = APP_URL + sharePath.slice(1);
  return {
    title,
    head,
    content: html`${content}
      <div class="app-link"><a class="button" href="${appLink}">${text.openInApp}</a></div>`,
  };
}
