import { splitWords } from '@platazo/contract';
import { sql } from 'kysely';
import { hideParameter } from '../../db/parameters';
import { queryPrepared, type Connection } from '../../db/connection';
import { countEdits, getMaxEditCount } from '../language/spelling';
import { stemWord } from '../language/tokens';
import type { ParsedText } from './interpretations';
import { isInLexicon, LEXICON_SPELLINGS, LEXICON_TOKENS } from './lexicon-lookup';
import { buildWordTerm } from './terms';
import type { VocabularyEntry } from './vocabulary';

export const MAX_CORRECTION_COUNT = 3;

interface KnownWord {
  term: string;
  spelling: string;
  dish_count: number;
}

interface SuspectWord {
  word: string;
  maxEditCount: number;
  /** A dish name has this spelling too, so only the lexicon can correct it. */
  isInVocabulary: boolean;
}

/** Returns `token` and every string made by deleting up to `deletionCount` of its letters. */
export function listDeletionVariants(token: string, deletionCount: number): string[] {
  if (deletionCount === 0) return [token];
  const letters = [...token];
  const variants = letters.flatMap((_letter, index) =>
    listDeletionVariants(letters.toSpliced(index, 1).join(''), deletionCount - 1),
  );
  return [...new Set([token, ...variants])];
}

function listSuspectWords({ text, segments }: ParsedText, vocabulary: VocabularyEntry[]): SuspectWord[] {
  return [...new Set(splitWords(text))].flatMap((word): SuspectWord[] => {
    const token = stemWord(word);
    const segment = segments.find(({ tokens }) => tokens.includes(token));
    const maxEditCount = getMaxEditCount(word);
    if (!segment || isInLexicon(segment) || LEXICON_SPELLINGS.has(token) || maxEditCount === 0) return [];
    // One dish posted as "Hamburgesa" must not end that correction. Short words one edit apart are different foods.
    if (vocabulary.some(({ term }) => term === token))
      return maxEditCount > 1 ? [{ word, maxEditCount: 1, isInVocabulary: true }] : [];
    const isKnownPrefix = segment.prefix === word && vocabulary.some(({ term }) => term.startsWith(word));
    return isKnownPrefix ? [] : [{ word, maxEditCount, isInVocabulary: false }];
  });
}

async function loadSimilarDishWords(connection: Connection, suspects: SuspectWord[]): Promise<KnownWord[]> {
  const variants = suspects.flatMap(({ word, maxEditCount }) =>
    listDeletionVariants(buildWordTerm(stemWord(word)), maxEditCount),
  );
  return queryPrepared(
    connection,
    sql<KnownWord>`
    select term, spelling, dish_count from search_terms where id = any(array(
      select term_id from search_term_variants where variant = any(${hideParameter(variants, 'text[]')})
    ))`,
  );
}

/** A cheap superset of the lexicon words within `maxEditCount` edits. */
function listSimilarLexiconWords({ word, maxEditCount }: SuspectWord): KnownWord[] {
  const letters = [...stemWord(word)];
  return LEXICON_TOKENS.filter(
    (token) =>
      Math.abs(token.length - letters.length) <= maxEditCount &&
      letters.filter((letter) => !token.includes(letter)).length <= maxEditCount,
  ).map((term) => ({ term, spelling: LEXICON_SPELLINGS.get(term) ?? term, dish_count: 0 }));
}

/** Returns the nearest spellings: lexicon words first, then the words of the most dishes. */
function listReplacements(suspect: SuspectWord, dishWords: KnownWord[]): string[] {
  const { word, maxEditCount, isInVocabulary } = suspect;
  const knownWords = new Map(
    [...listSimilarLexiconWords(suspect), ...dishWords].map((known) => [known.term, known]),
  );
  const candidates = [...knownWords.values()]
    .map((known) => ({
      ...known,
      editCount: Math.min(countEdits(stemWord(word), known.term), countEdits(word, known.spelling)),
      isLexiconWord: LEXICON_SPELLINGS.has(known.term),
    }))
    .filter(({ editCount, isLexiconWord }) => editCount <= maxEditCount && (isLexiconWord || !isInVocabulary))
    .sort(
      (a, b) =>
        a.editCount - b.editCount ||
        Number(b.isLexiconWord) - Number(a.isLexiconWord) ||
        b.dish_count - a.dish_count ||
        a.term.localeCompare(b.term),
    );
  // A nearer word outside the lexicon may itself be a misspelling, so the nearest lexicon word always stays.
  const farthest = candidates.find((candidate) => candidate.isLexiconWord) ?? candidates[0];
  return candidates
    .filter(({ editCount }) => editCount <= (farthest?.editCount ?? 0))
    .map(({ spelling }) => spelling);
}

/** Returns the likeliest corrections of the text, or none when all its words are known. */
export async function listCorrectedTexts(
  connection: Connection,
  parsed: ParsedText,
  vocabulary: VocabularyEntry[],
): Promise<string[]> {
  const suspects = listSuspectWords(parsed, vocabulary);
  if (suspects.length === 0) return [];
  const dishWords = await loadSimilarDishWords(connection, suspects);
  const replacementsByWord = new Map(
    suspects.map((suspect) => [suspect.word, listReplacements(suspect, dishWords)]),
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
