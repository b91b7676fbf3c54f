import { VERDICT_POINTS } from '@platazo/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { listDeletionVariants } from './corrections';
import { collectSpellings } from './lexicon-lookup';
import { ANALYZER_VERSION, ANY_DISH_TERM, buildDishTerms } from './terms';
import { ANY_DISH_TERM_ID, BY_PRICE_TERM_ID, BY_REVIEW_COUNT_TERM_ID } from './vocabulary';

/** Two edits are allowed from eight typed letters, whose stem has at least this many. */
const MIN_TWO_EDIT_STEM_LENGTH = 6;

const SHARED_TERM_IDS = [ANY_DISH_TERM_ID, BY_PRICE_TERM_ID, BY_REVIEW_COUNT_TERM_ID];

interface SearchDocument {
  id: string;
  name: string;
  verdict_points: number;
  terms: string[];
}

async function loadDocuments(db: Database, dishIds: string[]): Promise<SearchDocument[]> {
  const dishes = await db
    .selectFrom('dishes')
    .select(['id', 'name', 'cuisine', 'diet_tags', 'median_verdict'])
    .where(sql<boolean>`id = any(${dishIds}::uuid[]) and review_count > 0`)
    .execute();
  return dishes.map((dish) => ({
    id: dish.id,
    name: dish.name,
    verdict_points: VERDICT_POINTS[dish.median_verdict],
    terms: buildDishTerms(dish),
  }));
}

/** Returns the terms that the dishes had, once per dish. */
async function deletePostings(db: Database, dishIds: string[]): Promise<string[]> {
  const { rows } = await sql<{ terms: string[] }>`
    with deleted as (delete from search_postings where dish_id = any(${dishIds}::uuid[]) returning term_id, terms)
    select tsvector_to_array(terms) as terms from deleted where term_id = ${ANY_DISH_TERM_ID}`.execute(db);
  return rows.flatMap((row) => row.terms);
}

function computeCountChanges(removedTerms: string[], addedTerms: string[]) {
  const deltas = new Map<string, number>();
  for (const term of removedTerms) deltas.set(term, (deltas.get(term) ?? 0) - 1);
  for (const term of addedTerms) deltas.set(term, (deltas.get(term) ?? 0) + 1);
  return new Map([...deltas].filter(([term, delta]) => delta !== 0 && term !== ANY_DISH_TERM));
}

async function insertVariants(db: Database, words: { id: number; term: string }[]): Promise<void> {
  const rows = words.map(({ id, term }) => ({
    id,
    variants: listDeletionVariants(term, term.length >= MIN_TWO_EDIT_STEM_LENGTH ? 2 : 1),
  }));
  await sql`
    insert into search_term_variants (variant, term_id)
    select unnest(variants), id from json_to_recordset(${JSON.stringify(rows)}) as words (id integer, variants text[])
  `.execute(db);
}

async function updateVocabulary(
  db: Database,
  removedTerms: string[],
  documents: SearchDocument[],
): Promise<void> {
  const deltas = computeCountChanges(
    removedTerms,
    documents.flatMap(({ terms }) => terms),
  );
  if (deltas.size === 0) return;
  const spellings = collectSpellings(documents.map(({ name }) => name));
  const changes = [...deltas].map(([term, delta]) => ({ term, delta, spelling: spellings.get(term) }));
  // Ordered, so that concurrent transactions lock terms in the same order.
  const { rows } = await sql<{ id: number; term: string; dish_count: number }>`
    insert into search_terms (term, spelling, dish_count)
    select * from json_to_recordset(${JSON.stringify(changes)}) as changes (term text, spelling text, delta integer)
    order by term
    on conflict (term) do update set dish_count = search_terms.dish_count + excluded.dish_count
    returning id, term, dish_count`.execute(db);

  const newWords = rows.filter(
    ({ term, dish_count }) => dish_count === deltas.get(term) && spellings.has(term),
  );
  if (newWords.length > 0) await insertVariants(db, newWords);
  const unusedIds = rows.filter((row) => row.dish_count === 0).map((row) => row.id);
  if (unusedIds.length > 0) await sql`delete from search_terms where id = any(${unusedIds})`.execute(db);
}

async function insertPostings(db: Database, documents: SearchDocument[]): Promise<void> {
  await sql`
    insert into search_postings (dish_id, term_id, cell, priority, score, lat, lng, place_id, review_count,
      price_cents, verdict_points, analyzer_version, terms)
    select dishes.id, term_id, cell,
      case term_id
        when ${BY_PRICE_TERM_ID} then -median_price_cents
        when ${BY_REVIEW_COUNT_TERM_ID} then review_count
        else score
      end,
      score, lat, lng, place_id, review_count, median_price_cents, verdict_points, ${ANALYZER_VERSION},
      array_to_tsvector(documents.terms)
    from json_to_recordset(${JSON.stringify(documents)}) as documents (id uuid, verdict_points integer, terms text[])
    join dishes on dishes.id = documents.id
    join places on places.id = dishes.place_id
    cross join unnest(
      ${SHARED_TERM_IDS}::integer[] || array(select id from search_terms where term = any(documents.terms))
    ) as term_id`.execute(db);
}

/** Replaces the postings of `dishIds` with those of their current rows. The caller holds the locks of their places. */
export async function refreshSearchIndex(db: Database, dishIds: string[]): Promise<void> {
  const documents = await loadDocuments(db, dishIds);
  await updateVocabulary(db, await deletePostings(db, dishIds), documents);
  await insertPostings(db, documents);
}
