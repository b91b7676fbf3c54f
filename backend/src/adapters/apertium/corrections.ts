import type { Language } from '@platazo/contract';
import { buildProxyPattern } from './proxies';

type Corrections = Record<Language, [pattern: string, replacement: string][]>;

const ES_NOUN = buildProxyPattern(['m', 'f'], 'es');
const ES_STATE = buildProxyPattern(['state'], 'es');
const ES_ADJECTIVE = buildProxyPattern(['state', 'quality'], 'es');
const ES_ADVERBS =
  '(?:(?:algo|bastante|bien|demasiado|más|muy|no|siempre|tan|también|un poco|\\p{L}+mente) )*';
const ES_NEXT_IN_SERIES = `,? (?:y |pero |ni )?${ES_ADVERBS}`;
const EN_NOUN = buildProxyPattern(['m', 'f'], 'en');
const EN_ADJECTIVE = buildProxyPattern(['state', 'quality'], 'en');
const PRICE = '(?:[$€£] ?\\d|[\\d.,]+ ?(?:[$€£]|euro))';

// Apertium reads a single quotation mark as part of the word beside it.
const QUOTATION_CORRECTIONS: Corrections[Language] = [
  ["(?<!\\p{L})['‘’](\\p{L}.*?)['’](?!\\p{L})", '"$1"'],
  ['’', "'"],
];

/** Rewrites of source text that Apertium would misread. It copies a word of the other language unchanged. */
const SOURCE_CORRECTIONS: Corrections = {
  es: [
    [`\\besta (?=${ES_ADVERBS}${ES_ADJECTIVE}(?! ${ES_NOUN}))`, 'está '],
    [`(?<=^¡*)qu[eé] (?=${ES_ADJECTIVE})`, 'tan '],
    [`\\bbien (?=${ES_ADJECTIVE})`, 'muy '],
    [`(?<=, |y |pero )nada (?=${ES_STATE})`, 'no '],
    [`\\balgo (?=${ES_STATE})`, 'un poco '],
    // In "pasta y pan sin gluten", Apertium would apply the adjective to both nouns.
    [`(?<=${ES_NOUN}) y (?=${ES_NOUN} ${ES_ADJECTIVE})`, ' and '],
  ],
  en: [
    [`(?<=^|, |but |and )no (?=${EN_NOUN})`, 'without '],
    [`\\b(?:so|super) (?=${EN_ADJECTIVE}(?! that))`, 'very '],
    [`\\bpretty (?=${EN_ADJECTIVE})`, 'quite '],
    ['(?<=^|, |so )(?:get|order|ask for|go for) (?=the |an? |some )', 'pide '],
    ['(?<=^|, |so )try (?=the |an? |some )', 'prueba '],
    [`(?<=${EN_ADJECTIVE} ${EN_NOUN}) and (?=${EN_NOUN})`, ' y '],
    // Apertium skips these signs, and would read the nouns as one compound.
    [`(?<=${EN_NOUN}) ?[/+] ?(?=${EN_NOUN})`, ', '],
    [' & ', ' and '],
  ],
};

/** Repairs of Apertium's systematic mistakes, made while the proxies are in place. */
const TRANSLATION_CORRECTIONS: Corrections = {
  es: [
    [`(?<!\\S)es(?= ${ES_ADVERBS}${ES_STATE})`, 'está'],
    [`\\bson(?= ${ES_ADVERBS}${ES_STATE})`, 'están'],
    [`\\b(?:era|fue)(?= ${ES_ADVERBS}${ES_STATE})`, 'estaba'],
    [`\\b(?:eran|fueron)(?= ${ES_ADVERBS}${ES_STATE})`, 'estaban'],
    [`(${ES_NOUN}(?: de ${ES_NOUN}| ${ES_ADJECTIVE})*) ((?:mejor|peor)(?:es)?)\\b(?! que)`, '$2 $1'],
    // Apertium makes only the first adjective of a series agree with the noun.
    [`ico\\b(?<=${ES_ADJECTIVE}(?<=ic(as?|os))(?:${ES_NEXT_IN_SERIES}\\p{L}+ico)+)`, 'ic$1'],
    [`\\bo(?= ${ES_NOUN})(?<=\\b(?:no|sin) [^.;]*)`, 'ni'],
    ['\\buno(?= de las )', 'una'],
    ['\\bvuestr[oa](s?)\\b', 'tu$1'],
    [`\\b(?:en|para)(?= ${PRICE})`, 'por'],
  ],
  en: [
    [`\\bno (?=(?:very |too )?${EN_ADJECTIVE}(?! ${EN_NOUN}))`, 'not '],
    [`(${EN_NOUN}) (very ${EN_ADJECTIVE})`, '$2 $1'],
    ['\\bneither\\b(?<=\\b(?:not|no|without) .*)', 'or'],
    ['(?<=\\b(?:better|worse) )that\\b', 'than'],
    [`\\bby(?= ${PRICE})`, 'for'],
    ['(?<=^|\\b(?:here|if) )have\\b', 'they have'],
    ['(?<=\\b(?:because|if) )(?:has|is|was)\\b', 'it $&'],
  ],
};

/** Spelling rules that depend on the words that replaced the proxies. */
const FINAL_CORRECTIONS: Corrections = {
  es: [
    ['(?<= )y(?= h?i[^aeo])', 'e'],
    ['(?<= )o(?= h?o)', 'u'],
    ['^(?=.*\\p{L})[^¡]*!$', '¡$&'],
    ['^(?=.*\\p{L})[^¿]*\\?$', '¿$&'],
  ],
  en: [
    ['(?<!\\S)(a)(?= (?:[aei]|o(?!ne)|un(?!i)))', '$1n'],
    ['(?<!\\S)(a)n(?= (?!hour|honest)[b-df-hj-np-tv-z])', '$1'],
    ['[¡¿]', ''],
  ],
};

const CAPITALIZED_WORD = /(?<!\p{L})(?!I\b)\p{Lu}/gu;
// A link, a mail address, a mention or a hashtag keeps its case.
const SENTENCE_INITIAL = /^[^\p{L}\p{N}@#]*\p{Ll}(?!\S*(?:@|:\/\/)|ww\.)/u;

function applyCorrections(sentence: string, corrections: Corrections[Language]): string {
  return corrections.reduce(
    (text, [pattern, replacement]) => text.replace(new RegExp(pattern, 'giu'), replacement),
    sentence,
  );
}

/** Apertium capitalizes the first word that it knows, even in the middle of a sentence. */
function removeAddedCapital(translation: string, sourceSentence: string): string {
  const countCapitals = (text: string) => text.match(CAPITALIZED_WORD)?.length ?? 0;
  if (countCapitals(translation) <= countCapitals(sourceSentence)) return translation;
  return translation.replace(new RegExp(CAPITALIZED_WORD, 'u'), (letter) => letter.toLowerCase());
}

export function correctSource(sentence: string, sourceLanguage: Language): string {
  return applyCorrections(sentence, [...QUOTATION_CORRECTIONS, ...SOURCE_CORRECTIONS[sourceLanguage]]);
}

export function correctTranslation(
  translation: string,
  sourceSentence: string,
  targetLanguage: Language,
): string {
  const withoutStraySpaces = translation.replace(/ +(?=[ ,.!?])/g, '').trim();
  return applyCorrections(
    removeAddedCapital(withoutStraySpaces, sourceSentence),
    TRANSLATION_CORRECTIONS[targetLanguage],
  );
}

export function correctSpelling(sentence: string, targetLanguage: Language): string {
  const correctedSentence = applyCorrections(sentence, FINAL_CORRECTIONS[targetLanguage]);
  return correctedSentence.replace(SENTENCE_INITIAL, (letter) => letter.toUpperCase());
}
