import computeDamerauLevenshtein from 'damerau-levenshtein';

/** Returns how many edits a typed word may be from the word that was meant. */
export function getMaxEditCount(typedWord: string): number {
  // "2023" and "2024" are different numbers, not spellings of one word.
  if (/\p{N}/u.test(typedWord)) return 0;
  if (typedWord.length >= 8) return 2;
  return typedWord.length >= 4 ? 1 : 0;
}

/** An edit inserts, deletes or replaces one letter, or swaps two adjacent ones. */
export function countEdits(firstWord: string, secondWord: string): number {
  return computeDamerauLevenshtein(firstWord, secondWord).steps;
}

/** Whether `typedWord` equals `word` or may be a misspelling of it. Both must already be folded. */
export function isNearSpelling(typedWord: string, word: string): boolean {
  const maxEditCount = getMaxEditCount(typedWord);
  if (Math.abs(typedWord.length - word.length) > maxEditCount) return false;
  return countEdits(typedWord, word) <= maxEditCount;
}
