import { appendToGroup } from './groups';
import { LEXICON_SPELLINGS } from './lexicon-lookup';

interface KnownWord {
  /** The stem. */
  term: string;
  spelling: string;
}

export const MIN_COMPLETION_PREFIX_LENGTH = 3;

/** Sets one bit for each letter of `word`. Letters may share a bit. */
function buildLetterMask(word: string): number {
  return [...word].reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) % 30)), 0);
}

function hasAtMostBits(mask: number, maxBitCount: number): boolean {
  let remainingBits = mask;
  for (let count = 0; count < maxBitCount; count += 1) remainingBits &= remainingBits - 1;
  return remainingBits === 0;
}

/** The words of the lexicon and of dish names, for completion and spelling correction. */
export class WordList {
  readonly #stemsByPrefix = new Map<string, string[]>();
  readonly #wordsByLength = new Map<number, KnownWord[]>();
  /** In the order of `#wordsByLength`, and apart from it so that a scan reads memory in sequence. */
  readonly #letterMasksByLength = new Map<number, number[]>();

  constructor() {
    for (const [term, spelling] of LEXICON_SPELLINGS) this.addWord(term, spelling);
  }

  /** The first dish's spelling replaces the lexicon's, so that a correction reads as its results do. */
  addWord(term: string, spelling: string): void {
    const lexiconWord =
      LEXICON_SPELLINGS.has(term) && this.#wordsByLength.get(term.length)?.find((word) => word.term === term);
    if (lexiconWord) {
      lexiconWord.spelling = spelling;
      return;
    }
    appendToGroup(this.#stemsByPrefix, term.slice(0, MIN_COMPLETION_PREFIX_LENGTH), term);
    appendToGroup(this.#wordsByLength, term.length, { term, spelling });
    appendToGroup(this.#letterMasksByLength, term.length, buildLetterMask(term));
  }

  /** Returns the stems that start with `prefix`, which must have at least MIN_COMPLETION_PREFIX_LENGTH letters. */
  listCompletions(prefix: string): string[] {
    const stems = this.#stemsByPrefix.get(prefix.slice(0, MIN_COMPLETION_PREFIX_LENGTH)) ?? [];
    return stems.filter((stem) => stem.startsWith(prefix));
  }

  /** A cheap superset of the words within `maxEditCount` edits: an edit adds at most one letter and drops at most one. */
  listSimilarWords(stem: string, maxEditCount: number): KnownWord[] {
    const stemMask = buildLetterMask(stem);
    const similarWords: KnownWord[] = [];
    for (let length = stem.length - maxEditCount; length <= stem.length + maxEditCount; length += 1) {
      const words = this.#wordsByLength.get(length) ?? [];
      this.#letterMasksByLength.get(length)?.forEach((mask, index) => {
        if (hasAtMostBits(mask & ~stemMask, maxEditCount) && hasAtMostBits(stemMask & ~mask, maxEditCount))
          similarWords.push(words[index] as KnownWord);
      });
    }
    return similarWords;
  }
}
