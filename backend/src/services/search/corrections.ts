import { splitWords } from '@platazo/contract';
import { countEdits, getMaxEditCount } from '../language/spelling';
import { stemWord } from '../language/tokens';
import type { ParsedText } from './interpretations';
import { isInLexicon, LEXICON_SPELLINGS } from './lexicon-lookup';
import type { Vocabulary } from './vocabulary';

const MAX_CORRECTION_COUNT = 3;

interface SuspectWord {
  word: string;
  maxEditCount: number;
  /** A dish name has this spelling too, so only the lexicon can correct it. */
  isInVocabulary: boolean;
}

function listSuspectWords(vocabulary: Vocabulary, { text, segments }: ParsedText): SuspectWord[] {
  return [...new Set(splitWords(text))].flatMap((word): SuspectWord[] => {
    const token = stemWord(word);
    const segment = segments.find(({ tokens }) => tokens.includes(token));
    const maxEditCount = getMaxEditCount(word);
    if (!segment || isInLexicon(segment) || LEXICON_SPELLINGS.has(token) || maxEditCount === 0) return [];
    // One dish posted as "Hamburgesa" must not end that correction. Short words one edit apart are different foods.
    if (vocabulary.hasDishes(token))
      return maxEditCount > 1 ? [{ word, maxEditCount: 1, isInVocabulary: true }] : [];
    const isKnownPrefix =
      segment.prefix === word &&
      vocabulary.words.listCompletions(word).some((term) => vocabulary.hasDishes(term));
    return isKnownPrefix ? [] : [{ word, maxEditCount, isInVocabulary: false }];
  });
}

/** Returns the nearest spellings: lexicon words first, then the words of the most dishes. */
function listReplacements(vocabulary: Vocabulary, suspect: SuspectWord): string[] {
  const { word, maxEditCount, isInVocabulary } = suspect;
  const stem = stemWord(word);
  const candidates = vocabulary.words
    .listSimilarWords(stem, maxEditCount)
    .map(({ term, spelling }) => ({
      term,
      spelling,
      editCount: Math.min(countEdits(stem, term), countEdits(word, spelling)),
      isLexiconWord: LEXICON_SPELLINGS.has(term),
    }))
    .filter(({ editCount }) => editCount <= maxEditCount)
    .filter(({ term, isLexiconWord }) => isLexiconWord || (!isInVocabulary && vocabulary.hasDishes(term)))
    .sort(
      (a, b) =>
        a.editCount - b.editCount ||
        Number(b.isLexiconWord) - Number(a.isLexiconWord) ||
        vocabulary.countDishes(b.term) - vocabulary.countDishes(a.term) ||
        a.term.localeCompare(b.term),
    );
  // A nearer word outside the lexicon may itself be a misspelling, so the nearest lexicon word always stays.
  const farthest = candidates.find((candidate) => candidate.isLexiconWord) ?? candidates[0];
  return candidates
    .filter(({ editCount }) => editCount <= (farthest?.editCount ?? 0))
    .map(({ spelling }) => spelling);
}

/** Returns the likeliest corrections of the text, or none when all its words are known. */
export function listCorrectedTexts(vocabulary: Vocabulary, parsed: ParsedText): string[] {
  const suspects = listSuspectWords(vocabulary, parsed);
  if (suspects.length === 0) return [];
  const replacementsByWord = new Map(
    suspects.map((suspect) => [suspect.word, listReplacements(vocabulary, suspect)]),
  );
  const textCount = Math.max(...[...replacementsByWord.values()].map((replacements) => replacements.length));
  return Array.from({ length: Math.min(textCount, MAX_CORRECTION_COUNT) }, (_value, index) =>
    splitWords(parsed.text)
      .map((word) => {
        const replacements = replacementsByWord.get(word) ?? [];
        return replacements[index] ?? replacements[0] ?? word;
      })
      .join(' '),
  );
}
