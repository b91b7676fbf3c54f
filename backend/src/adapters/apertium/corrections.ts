import type { Language } from '@platazo/contract';
import { buildProxyPattern } from './proxies';

type Correction = [pattern: string, replacement: string | ((match: string, ...groups: string[]) => string)];

const ES_NOUN = buildProxyPattern(['m', 'f'], 'es');
const ES_STATE = buildProxyPattern(['state'], 'es');
const ES_ADJECTIVE = buildProxyPattern(['state', 'quality'], 'es');
const ES_ADVERBS =
  '(?:(?:algo|bastante|bien|demasiado|más|muy|nada|no|siempre|tan|también|un poco|\\S+mente) )*';
const EN_NOUN = buildProxyPattern(['m', 'f'], 'en');
const EN_ADJECTIVE = buildProxyPattern(['state', 'quality'], 'en');

const ESTAR_BY_SER = { es: 'está', son: 'están', 'era|fue': 'estaba', 'eran|fueron': 'estaban' };

/** Rewrites of source text that Apertium would misread. Proxies are in place. */
const SOURCE_CORRECTIONS: Record<Language, Correction[]> = {
  es: [
    [`\\besta (?=${ES_ADVERBS}${ES_ADJECTIVE}(?! ${ES_NOUN}))`, 'está '],
    [`(?<=^¡*)qu[eé] (?=${ES_ADJECTIVE})`, 'tan '],
    [`\\bbien (?=${ES_ADJECTIVE})`, 'muy '],
    [`\\bnada (?=${ES_ADJECTIVE})`, 'no '],
    [`\\balgo (?=${ES_STATE})`, 'un poco '],
  ],
  en: [
    [`(?<=^|, |but |and )no (?=${EN_NOUN})`, 'without '],
    [`\\b(?:so|super|real) (?=${EN_ADJECTIVE}(?! that))`, 'very '],
    [`\\bpretty (?=${EN_ADJECTIVE})`, 'quite '],
  ],
};

/** Repairs of Apertium's systematic mistakes. Proxies are still in place. */
const TRANSLATION_CORRECTIONS: Record<Language, Correction[]> = {
  es: [
    ...Object.entries(ESTAR_BY_SER).map(([ser, estar]): Correction => [
      `(?<!\\S)(?:${ser})(?= ${ES_ADVERBS}${ES_STATE})`,
      estar,
    ]),
    [
      `(${ES_NOUN}(?: de ${ES_NOUN}| ${ES_ADJECTIVE})*) ((?:mejor|peor)(?:es)?)\\b(?! que (?:el|la|los|las) )`,
      '$2 $1',
    ],
    // Apertium makes only the first adjective of a series agree with the noun.
    [
      `${ES_ADJECTIVE}(?<=ic(as?|os))(?:(?:,|,? y|,? pero|,? ni)? ${ES_ADVERBS}${ES_ADJECTIVE})+`,
      (series, ending) => series.replace(/ico\b/g, `ic${ending}`),
    ],
    [`(?<=\\b(?:no|sin) [^.,;]*)\\bo(?= ${ES_NOUN})`, 'ni'],
    ['\\bvuestr[oa](s?)\\b', 'tu$1'],
  ],
  en: [
    [`\\bno (?=(?:very |too )?${EN_ADJECTIVE}(?! ${EN_NOUN}))`, 'not '],
    [`(${EN_NOUN}) (very ${EN_ADJECTIVE})`, '$2 $1'],
  ],
};

/** Spelling rules that depend on the words that replaced the proxies. */
const FINAL_CORRECTIONS: Record<Language, Correction[]> = {
  es: [
    ['(?<= )y(?= h?i[^aeo])', 'e'],
    ['(?<= )o(?= h?o)', 'u'],
    ['^[^¡]*\\p{L}[^¡]*!$', '¡$&'],
    ['^[^¿]*\\p{L}[^¿]*\\?$', '¿$&'],
  ],
  en: [
    ['(?<!\\S)(a)(?= (?:[aei]|o(?!ne)|un(?!i)))', '$1n'],
    ['(?<!\\S)(a)n(?= (?!hour|honest)[b-df-hj-np-tv-z])', '$1'],
    ['[¡¿]', ''],
  ],
};

function applyCorrections(sentence: string, corrections: Correction[]): string {
  return corrections.reduce((text, [pattern, replacement]) => {
    const expression = new RegExp(pattern, 'giu');
    // The branches select different overloads of replace().
    return typeof replacement === 'string'
      ? text.replace(expression, replacement)
      : text.replace(expression, replacement);
  }, sentence);
}

export function correctSource(sentence: string, sourceLanguage: Language): string {
  return applyCorrections(sentence, SOURCE_CORRECTIONS[sourceLanguage]);
}

export function correctTranslation(sentence: string, targetLanguage: Language): string {
  const trimmedSentence = sentence.replace(/ +(?=[ ,.!?]|$)|^ +/g, '');
  return applyCorrections(trimmedSentence, TRANSLATION_CORRECTIONS[targetLanguage]);
}

export function polishSentence(sentence: string, targetLanguage: Language): string {
  return applyCorrections(sentence, FINAL_CORRECTIONS[targetLanguage]).replace(
    /(?<=^[^\p{L}\p{N}@#]*)\p{Ll}(?!\S*(?:@|:\/\/)|ww\.)/u,
    (letter) => letter.toUpperCase(),
  );
}
