import { foldText, type Language } from '@platazo/contract';

// In "tarta de queso" and "slice of cake", only the words before the preposition inflect.
const COMPLEMENT_START = /(?:^| )(?:a|al|con|de|del|en|para|sin|y|and|of|on) /;
const SPANISH_ADVERBS = new Set(['bien', 'demasiado', 'mal', 'muy', 'nada', 'poco', 'recién']);
const ENGLISH_INVARIANT_NOUN =
  /(?:fish|bass|bream|cod|hake|mackerel|mullet|salmon|seafood|squid|trout|tuna|chard|corn|garlic|us|toast|[^l]i|belly|crackling)$/;

function splitAtComplement(phrase: string): [head: string, complement: string] {
  const index = COMPLEMENT_START.exec(phrase)?.index ?? phrase.length;
  return [phrase.slice(0, index), phrase.slice(index)];
}

function inflectSpanishPhrase(phrase: string, inflectWord: (word: string) => string): string {
  const [head, complement] = splitAtComplement(phrase);
  return head.replace(/\S+/g, (word) => (SPANISH_ADVERBS.has(word) ? word : inflectWord(word))) + complement;
}

function pluralizeSpanishWord(word: string): string {
  if (/[áéíóú][ns]$/.test(word)) return `${word.slice(0, -2)}${foldText(word.slice(-2))}es`;
  if (/[aeiou][djlnr]$/.test(word)) return `${word}es`;
  return word.endsWith('s') ? word : `${word.replace(/z$/, 'ce')}s`;
}

function pluralizeEnglishNoun(noun: string): string {
  if (isPlural(noun, 'en') || ENGLISH_INVARIANT_NOUN.test(noun)) return noun;
  if (/(?:ch|sh|ss|x|ato|lli)$/.test(noun)) return `${noun}es`;
  return `${noun.replace(/(?<=[^aeiou])y$/, 'ie').replace(/(?<=[eo]a)f$/, 've')}s`;
}

export function isPlural(phrase: string, language: Language): boolean {
  return language === 'es'
    ? /^\S*[aeio]s(?: |$)/i.test(phrase)
    : /[^su]s$/i.test(splitAtComplement(phrase)[0]);
}

/** Returns a plural `phrase` unchanged. */
export function pluralize(phrase: string, language: Language): string {
  if (language === 'es') return inflectSpanishPhrase(phrase, pluralizeSpanishWord);
  const [head, complement] = splitAtComplement(phrase);
  return head === '' ? pluralizeEnglishNoun(phrase) : pluralizeEnglishNoun(head) + complement;
}

export function feminize(spanishAdjective: string): string {
  return inflectSpanishPhrase(spanishAdjective, (word) => word.replace(/o$|(?<=dor)$/, 'a'));
}
