import { splitWords } from '@platazo/contract';

// "sin" and "without" are absent on purpose: they change what a dish is.
const STOP_WORDS = new Set(
  splitWords(
    'a al con de del e el en la las los o para por su sus un una y an and for in n of on or the with',
  ),
);

/** Words that the suffix rules would reduce wrongly, or merge with another food (pastis, pasty). */
const IRREGULAR_STEMS = new Map(
  Object.entries({
    altramuces: 'altramuz',
    arroces: 'arroz',
    bares: 'bar',
    boles: 'bol',
    calves: 'calf',
    codornices: 'codorniz',
    coles: 'col',
    halves: 'half',
    leaves: 'leaf',
    loaves: 'loaf',
    maices: 'maiz',
    mares: 'mar',
    meatloaves: 'meatloaf',
    nueces: 'nuez',
    octopuses: 'octopu',
    panes: 'pan',
    pastis: 'pastis',
    peces: 'pez',
    perdices: 'perdiz',
    raices: 'raiz',
    regalices: 'regaliz',
    reses: 'res',
    rones: 'ron',
    tes: 'te',
  }),
);

const PLURAL_OF_ES_ENDING = /(?<=[^e]es)es$/; // franceses
const PLURAL_S = /(?<=..[^s])s$/;
// The "e" of "limones" cannot be told from that of "scones", so singulars lose it too.
const PLURAL_E = /(?<=..[aeiou][djlnry]|..(?:ch|sh|ss|x)|...o)e$/;
const Y_OR_IE_ENDING = /(?<=.[^aeiou])(?:y|ie)$/; // berry, berries, cookie

/** `word` is one result of `splitWords`. */
export function isStopWord(word: string): boolean {
  return STOP_WORDS.has(word);
}

/**
 * Reduces the singular and plural of a Spanish or English `word` (one result of `splitWords`) to one stem.
 * Gender endings stay, because they tell foods apart (pato, pata).
 */
export function stemWord(word: string): string {
  return (
    IRREGULAR_STEMS.get(word) ??
    word
      .replace(PLURAL_OF_ES_ENDING, '')
      .replace(PLURAL_S, '')
      .replace(PLURAL_E, '')
      .replace(Y_OR_IE_ENDING, 'i')
  );
}

/** Returns the stems of `text` in order, without stop words. */
export function tokenize(text: string): string[] {
  return splitWords(text)
    .filter((word) => !isStopWord(word))
    .map(stemWord);
}
