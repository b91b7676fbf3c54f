import type { Cuisine } from '@platazo/contract';
import { LRUCache } from 'lru-cache';
import { TypedFastBitSet } from 'typedfastbitset';
import type { Row } from '../../db/tables';
import { appendToGroup } from './groups';
import { collectSpellings } from './lexicon-lookup';
import {
  buildCuisineTerm,
  buildDietTerm,
  buildNameTerms,
  buildPrefixTerm,
  isWordTerm,
  type TermQuery,
} from './terms';
import { MIN_COMPLETION_PREFIX_LENGTH, WordList } from './word-list';

/** The searchable text of a dish. Dishes with the same text share one document. */
type DishDocument = Pick<Row<'dishes'>, 'name' | 'cuisine' | 'diet_tags'>;

const ANALYZED_NAME_CACHE_SIZE = 5000;
/** A prefix this short has thousands of completions, so it has postings of its own. */
const MAX_PREFIX_TERM_LENGTH = MIN_COMPLETION_PREFIX_LENGTH - 1;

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

/** An inverted index from terms to documents. A document that loses its last dish stays, with a count of 0. */
export class Vocabulary {
  readonly words = new WordList();
  readonly #documentIdsByKey = new Map<string, number>();
  readonly #dishCounts: number[] = [];
  readonly #cuisines: Cuisine[] = [];
  readonly #postings = new Map<string, number[]>();
  readonly #termsByName = new LRUCache<string, string[]>({
    max: ANALYZED_NAME_CACHE_SIZE,
    memoMethod: buildIndexedTerms,
  });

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
      if (newTerms.includes(term)) this.words.addWord(term, spelling);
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
        hasOwnPostings ? buildPrefixTerm(prefix) : { any: this.words.listCompletions(prefix) },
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
