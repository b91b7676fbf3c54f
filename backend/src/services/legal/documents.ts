import { readFile } from 'node:fs/promises';
import type { Language, LegalDocument, LegalDocumentName } from '@platazo/contract';
import type { PublicSettings } from '../../context';
import { resolveBackendPath } from '../../paths';

/** Reads a Markdown file of backend/data/legal, which may use only `#`, `##` and plain paragraphs. */
export async function loadLegalDocument(
  { contactEmail, publicUrl }: PublicSettings,
  name: LegalDocumentName,
  language: Language,
): Promise<LegalDocument> {
  const source = await readFile(resolveBackendPath('data', 'legal', `${name}.${language}.md`), 'utf8');
  const [titleLine = '', ...sectionTexts] = source
    .replaceAll('{contactEmail}', contactEmail)
    .replaceAll('{deletionUrl}', `${publicUrl}/delete-account`)
    .split(/^## /m);
  const sections = sectionTexts.map((sectionText) => {
    const [heading = '', ...paragraphs] = sectionText.trim().split(/(?:\r?\n){2,}/);
    return { heading, paragraphs };
  });
  return { title: titleLine.replace('# ', '').trim(), sections, contactEmail };
}
