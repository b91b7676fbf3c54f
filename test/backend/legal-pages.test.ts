import { html } from '@platazo/backend/pages/html';
import { LANGUAGES, LEGAL_DOCUMENT_NAMES, type LegalDocument } from '@platazo/contract';
import { describe, expect, test } from 'vitest';
import { useTestServer } from '../support/server';

const CONTACT_EMAIL = 'ayuda@example.test';

const server = useTestServer({ publicSettings: { contactEmail: CONTACT_EMAIL } });

async function getInLanguage(path: string, language: string) {
  return (await server.guest.send('GET', path, undefined, { 'accept-language': language })).body;
}

const listParagraphs = (document: LegalDocument) =>
  document.sections.flatMap((section) => section.paragraphs);
const countParagraphs = (document: LegalDocument) =>
  document.sections.map((section) => section.paragraphs.length);

describe.each(LEGAL_DOCUMENT_NAMES)('the %s document', (name) => {
  test('is translated paragraph for paragraph', async () => {
    const english = await getInLanguage(`/legal/${name}`, 'en');
    const spanish = await getInLanguage(`/legal/${name}`, 'es');

    expect(spanish.title).not.toBe(english.title);
    expect(countParagraphs(spanish)).toEqual(countParagraphs(english));
  });

  test.each(LANGUAGES)('has the same text in the app and on the web in %s', async (language) => {
    const document = await getInLanguage(`/legal/${name}`, language);

    const page = await getInLanguage(`/${name}`, language);

    for (const text of [document.title, ...listParagraphs(document)])
      expect(page).toContain(html`${text}`.markup);
  });

  test.each(LANGUAGES)('has its placeholders filled from the settings in %s', async (language) => {
    const text = listParagraphs(await getInLanguage(`/legal/${name}`, language)).join(' ');

    expect(text).toContain(CONTACT_EMAIL);
    expect(text).toContain(`${server.url}/delete-account`);
    expect(text).not.toMatch(/[{}#]/);
  });
});
