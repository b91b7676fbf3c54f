import type { LegalDocument } from '@platazo/contract';
import { html } from './html';
import type { WebPage } from './layout';
import type { PageLocale } from './locale';

export function buildLegalPage(
  { title, sections, contactEmail }: LegalDocument,
  { text }: PageLocale,
): WebPage {
  const renderedSections = sections.map(
    ({ heading, paragraphs }) =>
      html`<section class="prose">
        <h2>${heading}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`,
  );
  const content = html`<h1>${title}</h1>
    ${renderedSections}
    <a class="button secondary" href="mailto:${contactEmail}">${text.writeToUs}</a>`;
  return { title, content };
}
