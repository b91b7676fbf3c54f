import { once } from 'node:events';
import type { Language } from '@platazo/contract';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { AppContext } from '../../context';
import { queryPrepared } from '../../db/connection';
import { isReviewVisible } from '../../db/reviews';
import { ApiError, requireFound } from '../../errors';

const MAX_CONCURRENT_ENGINE_CALLS = 4;
// Includes the time in the queue. The app times out after 15 seconds.
const TRANSLATION_TIMEOUT_MS = 10_000;

interface NoteRow {
  id: string;
  note: string;
  lang: Language;
  dish_name: string;
  place_name: string;
  translation: string | null;
}

async function loadNote(
  context: AppContext,
  viewerId: string | null,
  reviewId: string,
  targetLanguage: Language,
): Promise<NoteRow> {
  const [row] = await queryPrepared(
    context,
    sql<NoteRow>`
    select reviews.id, coalesce(reviews.note, '') as note, reviews.lang, reviews.dish_name,
      places.name as place_name, translations.text as translation
    from reviews
    join dishes on dishes.id = reviews.dish_id
    join places on places.id = dishes.place_id
    left join translations
      on translations.review_id = reviews.id and translations.target_lang = ${targetLanguage}
    where reviews.id = ${reviewId} and ${isReviewVisible(viewerId)}`,
  );
  return requireFound(row);
}

async function findTranslation({ db }: AppContext, reviewId: string, targetLanguage: Language) {
  return db
    .selectFrom('translations')
    .select('text')
    .where('review_id', '=', reviewId)
    .where('target_lang', '=', targetLanguage)
    .executeTakeFirst();
}

/**
 * Stores `text` unless the review has changed since `review` was read. The row lock orders this statement with
 * an edit: the edit either fails the condition first, or deletes this row afterwards.
 */
async function storeTranslation({ db }: AppContext, review: NoteRow, targetLanguage: Language, text: string) {
  await sql`
    insert into translations (review_id, target_lang, text)
    select id, ${targetLanguage}, ${text} from reviews
    where id = ${review.id} and note = ${review.note} and dish_name = ${review.dish_name}
    for share
    on conflict do nothing`.execute(db);
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, 'abort');
  throw signal.reason;
}

/** Returns a function that translates a review's note. Concurrent calls for one note share one engine call. */
export function createReviewTranslator(context: AppContext) {
  const limitEngineCalls = pLimit(MAX_CONCURRENT_ENGINE_CALLS);
  const pendingTranslations = new Map<string, Promise<string>>();

  async function callEngine(review: NoteRow, targetLanguage: Language): Promise<string> {
    const signal = AbortSignal.timeout(TRANSLATION_TIMEOUT_MS);
    const engineCall = limitEngineCalls(async () => {
      signal.throwIfAborted();
      const text = await context.translator.translate({
        text: review.note,
        sourceLanguage: review.lang,
        targetLanguage,
        protectedNames: [review.dish_name, review.place_name],
      });
      if (text.trim() === '') throw new Error('The translation engine returned empty text');
      return text;
    });
    try {
      return await Promise.race([engineCall, rejectOnAbort(signal)]);
    } catch (error) {
      throw new ApiError('translation_unavailable', undefined, { cause: error });
    }
  }

  async function translateAndStore(review: NoteRow, targetLanguage: Language): Promise<string> {
    // Another request may have stored its result since `review` was read.
    const storedTranslation = await findTranslation(context, review.id, targetLanguage);
    if (storedTranslation) return storedTranslation.text;
    const text = await callEngine(review, targetLanguage);
    await storeTranslation(context, review, targetLanguage, text);
    return text;
  }

  return async function translateReview(viewerId: string | null, reviewId: string, targetLanguage: Language) {
    const review = await loadNote(context, viewerId, reviewId, targetLanguage);
    if (review.lang === targetLanguage || !/\p{L}/u.test(review.note)) return review.note;
    if (review.translation !== null) return review.translation;

    const key = JSON.stringify([review.id, targetLanguage, review.note, review.dish_name]);
    const pendingTranslation =
      pendingTranslations.get(key) ??
      translateAndStore(review, targetLanguage).finally(() => pendingTranslations.delete(key));
    pendingTranslations.set(key, pendingTranslation);
    return pendingTranslation;
  };
}
