import type { Language, LocalizedText } from '@platazo/contract';
import type { TranslationRequest } from '../../context';
import { isAdjective, listForms, ROLES, type Role } from '../../services/language/glossary';
import { pluralize } from '../../services/language/inflection';
import { PLACEHOLDER_PREFIX } from '../../services/language/protected-text';

/** Text that we translate ourselves. */
export interface Substitution {
  role: Role;
  /** In the target language. An adjective is masculine singular. */
  text: string;
  isPlural: boolean;
}

function parseWordPairs(pairs: string): LocalizedText[] {
  return pairs.split(' ').map((pair) => {
    const [es = '', en = es] = pair.split('/');
    return { es, en };
  });
}

/**
 * A proxy is a word with exactly one translation that stands for a substitution, so that Apertium orders and
 * inflects the words around it. Neighbours get different proxies, because Apertium may swap them.
 */
export const PROXY_WORDS: Record<Role, LocalizedText[]> = {
  m: parseWordPairs(
    'telescopio/telescope microscopio/microscope helicóptero/helicopter diccionario/dictionary',
  ),
  f: parseWordPairs('galaxia/galaxy molécula/molecule turbina/turbine guitarra/guitar'),
  state: parseWordPairs('volcánico/volcanic atómico/atomic magnético/magnetic'),
  quality: parseWordPairs('sísmico/seismic cósmico/cosmic geométrico/geometrical'),
  phrase: [...'abcd'].map((letter) => ({ es: PLACEHOLDER_PREFIX + letter, en: PLACEHOLDER_PREFIX + letter })),
};

/** Returns a regular expression source that matches every form of the proxies of `roles`. */
export function buildProxyPattern(roles: readonly Role[], language: Language): string {
  const forms = roles.flatMap((role) =>
    PROXY_WORDS[role].flatMap((word) => listForms(word[language], role, language)),
  );
  return `(?<![a-z])(?:${forms.join('|')})(?![a-z])`;
}

/** Joins `pieces` into source text. `restoreProxies` swaps the proxies of its translated sentences for their text. */
export function insertProxies(
  pieces: (string | Substitution)[],
  { sourceLanguage, targetLanguage }: TranslationRequest,
) {
  const pending: (Substitution & { proxyForms: string[] })[] = [];

  function assignProxy(substitution: Substitution): string {
    const { role, isPlural } = substitution;
    const words = PROXY_WORDS[role];
    const word = words[pending.filter((other) => other.role === role).length % words.length] as LocalizedText;
    pending.push({ ...substitution, proxyForms: listForms(word[targetLanguage], role, targetLanguage) });
    return isPlural ? pluralize(word[sourceLanguage], sourceLanguage) : word[sourceLanguage];
  }

  function resolveProxy(proxy: string): string {
    const substitution = pending.find(({ proxyForms }) => proxyForms.includes(proxy.toLowerCase()));
    if (!substitution) return proxy;
    pending.splice(pending.indexOf(substitution), 1);
    const { role, text, proxyForms } = substitution;
    if (!isAdjective(role)) return text;
    return listForms(text, role, targetLanguage)[proxyForms.indexOf(proxy.toLowerCase())] ?? text;
  }

  function restoreProxies(sentences: string[]): string[] {
    const proxyPattern = new RegExp(buildProxyPattern(ROLES, targetLanguage), 'gi');
    const restoredSentences = sentences.map((sentence) => sentence.replace(proxyPattern, resolveProxy));
    // A lost word could be an allergen, so no translation is better than an incomplete one.
    if (pending.length > 0) throw new Error(`apertium dropped ${pending.length} proxy words`);
    return restoredSentences;
  }

  const text = pieces.map((piece) => (typeof piece === 'string' ? piece : assignProxy(piece))).join('');
  return { text, restoreProxies };
}
