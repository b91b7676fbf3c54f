import { storePhoto } from '@platazo/backend/services/photos/media';
import { likeReview } from '@platazo/backend/services/feed/likes';
import { publishReview } from '@platazo/backend/services/reviews/publishing';
import { endpoints, newReviewSchema } from '@platazo/contract';
import type { SampleList, SampleMember, SamplePlace, SampleReport } from './content';
import { MODERATOR_LOGIN } from './logins';
import type { SampleReview } from './reviews';
import { getSampleId, type SeedContext } from './seed-context';

// Every action is idempotent, because an interrupted step runs again from its first row.

const UNREAD_ACTIVITY_MS = 2 * 60 * 60 * 1000;

export async function createMember({ context, callApi, photos }: SeedContext, member: SampleMember) {
  const { key, email, role, language, handle, displayName, bio, dietPrefs, avatarEmoji } = member;
  const id = getSampleId('user', key);
  // Inserted directly, because signing in would fill the inbox with used codes.
  await context.db
    .insertInto('users')
    .values({ id, email, role, language })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const avatarMediaId = avatarEmoji
    ? await storePhoto(context, id, await photos.getAvatar(avatarEmoji), getSampleId('media', key))
    : null;
  await callApi(key, endpoints.updateAccount, {
    body: { handle, displayName, bio, dietPrefs, avatarMediaId, acceptTerms: true },
  });
}

export async function createPlace({ callApi }: SeedContext, { key, ...place }: SamplePlace) {
  await callApi(MODERATOR_LOGIN, endpoints.createPlace, {
    body: { ...place, id: getSampleId('place', key), confirmNew: true },
  });
}

export async function createReview({ context, photos }: SeedContext, review: SampleReview) {
  const { key, dish, author, verdict, price, note, likedBy } = review;
  const authorId = getSampleId('user', author.key);
  const newReview = newReviewSchema.parse({
    id: getSampleId('review', key),
    mediaId: await storePhoto(
      context,
      authorId,
      await photos.getReviewPhoto(review),
      getSampleId('media', key),
    ),
    placeId: getSampleId('place', dish.place),
    dishName: dish.name,
    price,
    currency: 'EUR',
    portion: dish.portion,
    verdict,
    note: note?.[author.language],
    cuisine: dish.recipe.cuisine,
    dietTags: dish.recipe.dietTags,
  });
  const reviewId = await publishReview(context, { id: authorId, language: author.language }, newReview);
  for (const member of likedBy) await likeReview(context, getSampleId('user', member.key), reviewId);
}

export async function createList({ callApi, findDishId }: SeedContext, list: SampleList) {
  const { key, owner, dishes, savedBy, ...fields } = list;
  const id = getSampleId('list', key);
  await callApi(owner, endpoints.createList, { body: { ...fields, id } });
  for (const dishKey of dishes)
    await callApi(owner, endpoints.addListItem, { params: { id, dishId: await findDishId(dishKey) } });
  for (const login of savedBy) await callApi(login, endpoints.saveList, { params: { id } });
}

export async function fillProfile(
  { callApi, findDishId }: SeedContext,
  { key, follows, podium }: SampleMember,
) {
  for (const login of follows)
    await callApi(key, endpoints.followUser, { params: { id: getSampleId('user', login) } });
  await callApi(key, endpoints.setPodium, { body: { dishIds: await Promise.all(podium.map(findDishId)) } });
  await callApi(key, endpoints.markActivityRead, {
    body: { until: new Date(Date.now() - UNREAD_ACTIVITY_MS).toISOString() },
  });
}

async function findTargetId({ findDishId }: SeedContext, { targetType, target }: SampleReport) {
  return targetType === 'dish' ? findDishId(target) : getSampleId(targetType, target);
}

export async function createReport(seed: SeedContext, report: SampleReport) {
  const { reporter, targetType, reason, comment } = report;
  await seed.callApi(reporter, endpoints.createReport, {
    body: { targetType, targetId: await findTargetId(seed, report), reason, comment },
  });
}

export async function resolveReport(seed: SeedContext, report: SampleReport) {
  const targetId = await findTargetId(seed, report);
  const { items } = await seed.callApi(MODERATOR_LOGIN, endpoints.listReports, { query: { status: 'open' } });
  const openReport = items.find((item) => item.targetId === targetId);
  const endpoint = report.resolution === 'hide' ? endpoints.hideReportTarget : endpoints.dismissReport;
  if (openReport) await seed.callApi(MODERATOR_LOGIN, endpoint, { params: { id: openReport.id } });
}
