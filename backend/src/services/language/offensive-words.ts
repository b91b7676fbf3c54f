import { foldText } from '@platazo/contract';
import { z } from 'zod';
import { listCell, readDataFile } from './data-files';
import { isStopWord } from './tokens';

/** Digits, underscores and apostrophes separate words here, so that they cannot disguise a slur in a handle. */
function splitAtNonLetters(text: string): string[] {
  return text.replace(/\p{Cf}/gu, '').match(/\p{L}[\p{L}\p{M}]*/gu) ?? [];
}

/** Returns the folded words of `text` less stop words, with a space on each side of every word. */
function normalizePhrase(text: string): string {
  const words = splitAtNonLetters(text).map(foldText);
  return ` ${words.filter((word) => !isStopWord(word)).join(' ')} `;
}

const SLURS = readDataFile('offensive-words.tsv', z.object({ slurs: listCell, allowedIn: listCell })).flatMap(
  ({ slurs, allowedIn }) =>
    slurs.map((slur) => ({
      words: splitAtNonLetters(slur).map(foldText),
      allowedPhrases: allowedIn
        .map(normalizePhrase)
        .filter((phrase) => phrase.includes(normalizePhrase(slur))),
    })),
);

/**
 * Returns a slur of `texts` as it was typed, or null. A harmless use in one text allows the same word in the
 * others, so that the note of "Faggots and peas" can name its dish.
 */
export function findSlur(texts: string[]): string | null {
  const normalizedTexts = texts.map(normalizePhrase).join('\n');
  const slurs = SLURS.filter(
    ({ allowedPhrases }) => !allowedPhrases.some((phrase) => normalizedTexts.includes(phrase)),
  );
  for (const typedWords of texts.map(splitAtNonLetters)) {
    const foldedWords = typedWords.map(foldText);
    for (const { words } of slurs) {
      const startIndex = foldedWords.findIndex((_word, index) =>
        words.every((word, offset) => foldedWords[index + offset] === word),
      );
      if (startIndex >= 0) return typedWords.slice(startIndex, startIndex + words.length).join(' ');
    }
  }
  return null;
}
