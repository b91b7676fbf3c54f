import { foldText, LANGUAGES, type Language } from '@platazo/contract';
import { z } from 'zod';
import { createOptionalCell, listCell, readDataFile } from '../../services/language/data-files';
import { CONCEPTS } from '../../services/language/lexicon';
import { isPlural, pluralize } from './inflection';
import { isNoun, listForms, PROXY_WORDS, ROLES, type Substitution } from './proxies';

export interface GlossaryEntry extends Substitution {
  /** Of a food: the form that it takes in front of another English noun, as in "prawn croquettes". */
  modifier?: string;
}

/** A string is a source-language synonym that Apertium translates better. */
type Glossary = Map<string, GlossaryEntry | string>;

const glossaryRow = z.object({
  from: createOptionalCell(LANGUAGES),
  role: z.enum([...ROLES, 'synonym']),
  es: listCell,
  en: listCell,
});

interface Rule {
  role: z.infer<typeof glossaryRow>['role'];
  sourceTerms: string[];
  replacement: string;
  isFood?: boolean;
}

const GLOSSARY_ROWS = readDataFile('lexicon-glossary.tsv', glossaryRow);

/** Earlier rules win. */
function listRules(source: Language, target: Language): Rule[] {
  const glossaryRules = GLOSSARY_ROWS.filter(({ from }) => from !== target).map((row): Rule => ({
    role: row.role,
    sourceTerms: row[source],
    replacement: row[row.role === 'synonym' ? source : target][0] ?? '',
  }));
  const lexiconRules = CONCEPTS.map(({ gender, terms }): Rule => ({
    role: gender ?? 'state',
    sourceTerms: terms[source].filter((term) => !term.isSearchOnly).map((term) => term.text.toLowerCase()),
    replacement: terms[target][0]?.text ?? '',
    isFood: gender !== null,
  }));
  // An author's own "guitar", in either language, must not be taken for a proxy.
  const proxyRules = ROLES.flatMap((role) =>
    PROXY_WORDS[role].map((word): Rule => ({
      role,
      sourceTerms: [word.es, word.en],
      replacement: word[target],
    })),
  );
  return [...glossaryRules, ...lexiconRules, ...proxyRules];
}

function normalizeKey(phrase: string): string {
  return phrase.replace(/['’]/g, '').replace(/[ -]+/g, ' ');
}

function buildEntry({ role, replacement, isFood }: Rule, isInflected: boolean, target: Language) {
  if (role === 'synonym') return replacement;
  if (!isNoun(role)) return { role, text: replacement, isPlural: false };
  const text = isInflected ? pluralize(replacement, target) : replacement;
  return { role, text, isPlural: isPlural(text, target), modifier: isFood ? replacement : undefined };
}

function buildGlossary(source: Language, target: Language): Glossary {
  const glossary: Glossary = new Map();
  for (const rule of listRules(source, target)) {
    for (const term of rule.sourceTerms) {
      for (const form of rule.role === 'synonym' ? [term] : listForms(term, rule.role, source)) {
        // Authors leave out accents, but "te" is not "té", and a capitalized term is a proper name.
        const spellings = form.length > 2 && form === form.toLowerCase() ? [form, foldText(form)] : [form];
        const newKeys = spellings.map(normalizeKey).filter((key) => !glossary.has(key));
        newKeys.forEach((key) => glossary.set(key, buildEntry(rule, form !== term, target)));
      }
    }
  }
  return glossary;
}

const GLOSSARY_BY_SOURCE_LANGUAGE = { es: buildGlossary('es', 'en'), en: buildGlossary('en', 'es') };

export function findGlossaryEntry(phrase: string, sourceLanguage: Language) {
  const glossary = GLOSSARY_BY_SOURCE_LANGUAGE[sourceLanguage];
  const key = normalizeKey(phrase);
  return glossary.get(key) ?? glossary.get(key.toLowerCase());
}
