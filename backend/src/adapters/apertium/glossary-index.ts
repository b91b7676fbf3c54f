import { foldText, type Language } from '@platazo/contract';
import { GLOSSARY_ROWS, isNoun, listForms, ROLES, type Role } from '../../services/language/glossary';
import { isPlural, pluralize } from '../../services/language/inflection';
import { CONCEPTS } from '../../services/language/lexicon';
import { PROXY_WORDS, type Substitution } from './proxies';

export interface GlossaryEntry extends Substitution {
  /** Of a food: the form that it takes in front of another English noun, as in "prawn croquettes". */
  modifier?: string;
}

/** A string is a source-language synonym that Apertium translates better. */
type Glossary = Map<string, GlossaryEntry | string>;

interface Rule {
  role: Role | 'synonym';
  sourceTerms: string[];
  replacement: string;
  isFood?: boolean;
}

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
  // "Sesame-free" must never read as "free sesame".
  const exclusionRules = lexiconRules
    .filter(({ isFood }) => isFood && source === 'en')
    .map(({ sourceTerms, replacement }): Rule => ({
      role: 'quality',
      sourceTerms: sourceTerms.map((term) => `${term} free`),
      replacement: `sin ${replacement}`,
    }));
  // An author's own "guitar", in either language, must not be taken for a proxy.
  const proxyRules = ROLES.flatMap((role) =>
    PROXY_WORDS[role].map((word): Rule => ({
      role,
      sourceTerms: [word.es, word.en],
      replacement: word[target],
    })),
  );
  return [...glossaryRules, ...lexiconRules, ...exclusionRules, ...proxyRules];
}

function normalizeKey(phrase: string): string {
  return phrase.replace(/\b['’]\b/g, '').replace(/[ -]+/g, ' ');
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
      for (const form of listForms(term, rule.role, source)) {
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
