import { z } from 'zod';
import { defineOptionalPositionQuery, definePage, idParams, pageQuery } from '../fields';
import { dishSchema, photoSchema, reviewSchema, timestampSchema, userSummarySchema } from '../models';
import type { Endpoint } from './definition';
import { REPORT_TARGET_TYPES } from './moderation';

export const COMMUNITY_RADII_KM = { nearby: 25, region: 100 } as const;
export const COMMUNITY_SCOPES = ['nearby', 'region', 'everywhere'] as const;
export type CommunityScope = (typeof COMMUNITY_SCOPES)[number];

/** `unreadCount` stops at this value. */
export const MAX_UNREAD_COUNT = 100;

const suggestedUserSchema = userSummarySchema.extend({
  reason: z.enum(['same_verdicts', 'followed_by_followees', 'active_nearby', 'active']),
  /** Dishes with the same verdict, followees who follow the user, or recent reviews, according to `reason`. */
  reasonCount: z.number(),
});
export type SuggestedUser = z.infer<typeof suggestedUserSchema>;

const activityGroupSchema = z.object({
  id: z.string(),
  type: z.enum(['follow', 'like', 'list_save', 'hidden', 'restored']),
  /** The newest actors, at most three. Empty for moderation notices. */
  actors: z.array(userSummarySchema),
  actorCount: z.number(),
  /** What was liked, saved, hidden or restored. Null for follows. */
  target: z
    .object({
      type: z.enum(REPORT_TARGET_TYPES),
      id: z.string(),
      title: z.string(),
      photo: photoSchema.nullable(),
    })
    .nullable(),
  isUnread: z.boolean(),
  createdAt: timestampSchema,
});
export type ActivityGroup = z.infer<typeof activityGroupSchema>;

export const feedEndpoints = {
  getFollowingFeed: {
    method: 'GET',
    path: '/feed/following',
    summary: 'Lists own and followed reviews, newest first',
    access: 'authenticated',
    query: pageQuery,
    response: definePage(reviewSchema),
  },
  getCommunityFeed: {
    method: 'GET',
    path: '/feed/community',
    summary: 'Lists recent reviews near a position, widening as each scope runs out',
    access: 'public',
    query: defineOptionalPositionQuery(pageQuery.shape),
    response: definePage(reviewSchema.extend({ scope: z.enum(COMMUNITY_SCOPES) })),
  },
  listTrendingDishes: {
    method: 'GET',
    path: '/discovery/trending',
    summary: 'Lists the dishes most reviewed nearby in the last seven days',
    access: 'public',
    query: defineOptionalPositionQuery({}),
    response: z.object({ items: z.array(dishSchema.extend({ recentReviewCount: z.number() })) }),
  },
  listSuggestedUsers: {
    method: 'GET',
    path: '/discovery/people',
    summary: 'Suggests users to follow, each with a reason',
    access: 'public',
    query: defineOptionalPositionQuery({}),
    response: z.object({ items: z.array(suggestedUserSchema) }),
  },
  likeReview: {
    method: 'PUT',
    path: '/reviews/:id/like',
    summary: 'Likes a review',
    access: 'member',
    params: idParams,
  },
  unlikeReview: {
    method: 'DELETE',
    path: '/reviews/:id/like',
    summary: 'Removes a like',
    access: 'member',
    params: idParams,
  },
  listActivity: {
    method: 'GET',
    path: '/me/activity',
    summary: 'Lists grouped activity, newest first',
    access: 'authenticated',
    query: pageQuery,
    response: definePage(activityGroupSchema),
  },
  countUnreadActivity: {
    method: 'GET',
    path: '/me/activity/unread',
    summary: 'Counts unread activity',
    access: 'authenticated',
    response: z.object({ unreadCount: z.number() }),
  },
  markActivityRead: {
    method: 'PUT',
    path: '/me/activity/read',
    summary: 'Marks the activity up to a time as read',
    access: 'authenticated',
    body: z.object({ until: z.iso.datetime() }),
  },
} as const satisfies Record<string, Endpoint>;
