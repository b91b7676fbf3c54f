import type { Cuisine } from '@platazo/contract';
import { LRUCache } from 'lru-cache';
import { TypedFastBitSet } from 'typedfastbitset';
import type { Row } from '../../db/tables';
import { collectSpellings, LEXICON_SPELLINGS } from './lexicon-lookup';
import {
  buildCuisineTerm,
  buildDietTerm,
  buildNameTerms,
  buildPrefixTerm,
  isWordTerm,
  type TermQuery,
} from './terms';

/** The searchable text of a dish. Dishes with the same text share one document. */
type DishDocument = Pick<Row<'dishes'>, 'name' | 'cuisine' | 'diet_tags'>;

export interface KnownWord {
  /** The stem. */
  term: string;
  spelling: string;
}

const ANALYZED_NAME_CACHE_SIZE = 5000;
const MAX_INDEXED_PREFIX_LENGTH = 3;
/** A prefix this short has thousands of completions, so it has postings of its own. */
const MAX_PREFIX_TERM_LENGTH = 2;

/** Sets one bit for each letter of `word`. Letters may share a bit. */
function buildLetterMask(word: string): number {
  return [...word].reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) % 30)), 0);
}

function hasAtMostBits(mask: number, maxBitCount: number): boolean {
  let remainingBits = mask;
  for (let count = 0; count < maxBitCount; count += 1) remainingBits &= remainingBits - 1;
  return remainingBits === 0;
}

function listPrefixes(word: string, maxLength: number): string[] {
  return Array.from({ length: Math.min(word.length, maxLength) }, (_value, index) =>
    word.slice(0, index + 1),
  );
}

function buildIndexedTerms(name: string): string[] {
  const terms = buildNameTerms(name);
  const prefixes = terms.filter(isWordTerm).flatMap((word) => listPrefixes(word, MAX_PREFIX_TERM_LENGTH));
  return [...terms, ...new Set(prefixes.map(buildPrefixTerm))];
}

function appendToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** An inverted index from terms to documents. A document that loses its last dish stays, with a count of 0. */
export class Vocabulary {
  readonly #documentIdsByKey = new Map<string, number>();
  readonly #dishCounts: number[] = [];
  readonly #cuisines: Cuisine[] = [];
  readonly #postings = new Map<string, number[]>();
  readonly #stemsByPrefix = new Map<string, string[]>();
  readonly #wordsByLength = new Map<number, KnownWord[]>();
  /** In the order of `#wordsByLength`, and apart from it so that a scan reads memory in sequence. */
  readonly #letterMasksByLength = new Map<number, number[]>();
  readonly #termsByName = new LRUCache<string, string[]>({
    max: ANALYZED_NAME_CACHE_SIZE,
    memoMethod: buildIndexedTerms,
  });

  constructor() {
    for (const [term, spelling] of LEXICON_SPELLINGS) this.#addWord(term, spelling);
  }

  /** The first dish's spelling replaces the lexicon's, so that a correction reads as its results do. */
  #addWord(term: string, spelling: string): void {
    const lexiconWord =
      LEXICON_SPELLINGS.has(term) && this.#wordsByLength.get(term.length)?.find((word) => word.term === term);
    if (lexiconWord) {
      lexiconWord.spelling = spelling;
      return;
    }
    for (const prefix of listPrefixes(term, MAX_INDEXED_PREFIX_LENGTH))
      appendToGroup(this.#stemsByPrefix, prefix, term);
    appendToGroup(this.#wordsByLength, term.length, { term, spelling });
    appendToGroup(this.#letterMasksByLength, term.length, buildLetterMask(term));
  }

  #addDocument(key: string, { name, cuisine, diet_tags }: DishDocument): number {
    const documentId = this.#documentIdsByKey.size;
    this.#documentIdsByKey.set(key, documentId);
    this.#cuisines.push(cuisine);

    const terms = [
      ...this.#termsByName.memo(name),
      buildCuisineTerm(cuisine),
      ...diet_tags.map(buildDietTerm),
    ];
    const newTerms = terms.filter((term) => !this.#postings.has(term));
    for (const [term, spelling] of newTerms.length > 0 ? collectSpellings([name]) : []) {
      if (newTerms.includes(term)) this.#addWord(term, spelling);
    }
    for (const term of terms) appendToGroup(this.#postings, term, documentId);
    return documentId;
  }

  /** Returns the id of the dish's document. */
  addDish(dish: DishDocument): number {
    const key = [dish.cuisine, dish.diet_tags, dish.name].join('|');
    const documentId = this.#documentIdsByKey.get(key) ?? this.#addDocument(key, dish);
    this.#dishCounts[documentId] = (this.#dishCounts[documentId] ?? 0) + 1;
    return documentId;
  }

  removeDish(documentId: number): void {
    this.#dishCounts[documentId] = (this.#dishCounts[documentId] ?? 0) - 1;
  }

  getCuisine(documentId: number): Cuisine {
    return this.#cuisines[documentId] ?? 'other';
  }

  hasDishes(term: string): boolean {
    return this.#postings.get(term)?.some((documentId) => this.#dishCounts[documentId]) ?? false;
  }

  countDishes(term: string): number {
    return (
      this.#postings.get(term)?.reduce((sum, documentId) => sum + (this.#dishCounts[documentId] ?? 0), 0) ?? 0
    );
  }

  /** Returns the stems that start with `prefix`. */
  listCompletions(prefix: string): string[] {
    const stems = this.#stemsByPrefix.get(prefix.slice(0, MAX_INDEXED_PREFIX_LENGTH)) ?? [];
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
          similarWords.push(...words.slice(index, index + 1));
      });
    }
    return similarWords;
  }

  /** Returns the ids of the documents that satisfy `query`. */
  findDocuments(query: TermQuery): TypedFastBitSet {
    const documents = TypedFastBitSet.fromWords(new Uint32Array(Math.ceil((this.#cuisines.length + 1) / 32)));
    this.#addMatches(query, documents);
    return documents;
  }

  #addMatches(query: TermQuery, documents: TypedFastBitSet): void {
    if (typeof query === 'string') {
      for (const documentId of this.#postings.get(query) ?? []) documents.add(documentId);
    } else if ('prefix' in query) {
      const { prefix } = query;
      const hasOwnPostings = prefix.length <= MAX_PREFIX_TERM_LENGTH;
      this.#addMatches(
        hasOwnPostings ? buildPrefixTerm(prefix) : { any: this.listCompletions(prefix) },
        documents,
      );
    } else if ('any' in query) {
      for (const operand of query.any) this.#addMatches(operand, documents);
    } else if (query.all.length === 0) {
      documents.addRange(0, this.#cuisines.length);
    } else if (query.all.length === 1) {
      this.#addMatches({ any: query.all }, documents);
    } else {
      documents.union(
        query.all.map((operand) => this.findDocuments(operand)).reduce((a, b) => a.intersection(b)),
      );
    }
  }
}
