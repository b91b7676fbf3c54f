import type { Cuisine } from '@platazo/contract';
import { LRUCache } from 'lru-cache';
import { TypedFastBitSet } from 'typedfastbitset';
import type { Row } from '../../db/tables';
import { collectSpellings, LEXICON_SPELLINGS } from './lexicon-lookup';
import { buildCuisineTerm, buildDietTerm, buildNameTerms, type TermQuery } from './terms';

/** The searchable text of a dish. Dishes with the same text share one document. */
type DishDocument = Pick<Row<'dishes'>, 'name' | 'cuisine' | 'diet_tags'>;

export interface KnownWord {
  /** The stem. */
  term: string;
  spelling: string;
  letterMask: number;
}

const ANALYZED_NAME_CACHE_SIZE = 5000;
const MAX_INDEXED_PREFIX_LENGTH = 3;

/** Sets one bit for each letter of `word`. Letters may share a bit. */
export function buildLetterMask(word: string): number {
  return [...word].reduce((mask, letter) => mask | (1 << (letter.charCodeAt(0) % 30)), 0);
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
  readonly #termsByName = new LRUCache<string, string[]>({
    max: ANALYZED_NAME_CACHE_SIZE,
    memoMethod: buildNameTerms,
  });

  constructor() {
    for (const [term, spelling] of LEXICON_SPELLINGS) this.#addWord(term, spelling);
  }

  /** The first dish's spelling replaces the lexicon's, so that a correction reads as its results do. */
  #addWord(term: string, spelling: string): void {
    const lexiconWord =
      LEXICON_SPELLINGS.has(term) && this.listWords(term.length).find((word) => word.term === term);
    if (lexiconWord) {
      lexiconWord.spelling = spelling;
      return;
    }
    const word = { term, spelling, letterMask: buildLetterMask(term) };
    for (let length = 1; length <= Math.min(term.length, MAX_INDEXED_PREFIX_LENGTH); length += 1) {
      appendToGroup(this.#stemsByPrefix, term.slice(0, length), term);
    }
    appendToGroup(this.#wordsByLength, term.length, word);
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

  /** Returns the words of dish names and of the lexicon whose stem has `length` letters. */
  listWords(length: number): KnownWord[] {
    return this.#wordsByLength.get(length) ?? [];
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
      this.#addMatches({ any: this.listCompletions(query.prefix) }, documents);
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
