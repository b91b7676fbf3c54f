import { z } from 'zod';
import { definePage, idParams, pageQuery, searchTextField, verdictField } from '../fields';
import { dishSchema, reviewSchema, timestampSchema, userSummarySchema } from '../models';
import type { Endpoint, ErrorDefinition } from './definition';
import { podiumSchema } from './lists';

const profileSchema = userSummarySchema.extend({
  bio: z.string(),
  reviewCount: z.number(),
  followerCount: z.number(),
  followingCount: z.number(),
  followsViewer: z.boolean(),
  podium: podiumSchema,
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

const userPageSchema = definePage(userSummarySchema);

export const peopleEndpoints = {
  searchUsers: {
    method: 'GET',
    path: '/users/search',
    summary: 'Finds users by handle or name',
    access: 'public',
    query: z.object({ q: searchTextField }),
    response: z.object({ items: z.array(userSummarySchema) }),
  },
  getProfile: {
    method: 'GET',
    path: '/users/:id',
    summary: 'Returns a public profile',
    access: 'public',
    params: idParams,
    response: profileSchema,
  },
  listUserReviews: {
    method: 'GET',
    path: '/users/:id/reviews',
    summary: 'Lists the reviews of a user, newest first',
    access: 'public',
    params: idParams,
    query: pageQuery,
    response: definePage(reviewSchema),
  },
  listFollowers: {
    method: 'GET',
    path: '/users/:id/followers',
    summary: 'Lists the followers of a user',
    access: 'public',
    params: idParams,
    query: pageQuery,
    response: userPageSchema,
  },
  listFollowing: {
    method: 'GET',
    path: '/users/:id/following',
    summary: 'Lists the users whom a user follows',
    access: 'public',
    params: idParams,
    query: pageQuery,
    response: userPageSchema,
  },
  listSharedDishes: {
    method: 'GET',
    path: '/users/:id/shared-dishes',
    summary: 'Lists the latest dishes that both the viewer and a user rated',
    access: 'authenticated',
    params: idParams,
    response: z.object({
      items: z.array(z.object({ dish: dishSchema, viewerVerdict: verdictField, userVerdict: verdictField })),
    }),
  },
  followUser: {
    method: 'PUT',
    path: '/users/:id/follow',
    summary: 'Follows a user',
    access: 'member',
    params: idParams,
  },
  unfollowUser: {
    method: 'DELETE',
    path: '/users/:id/follow',
    summary: 'Unfollows a user',
    access: 'member',
    params: idParams,
  },
  blockUser: {
    method: 'PUT',
    path: '/users/:id/block',
    summary: 'Blocks a user',
    access: 'member',
    params: idParams,
  },
  unblockUser: {
    method: 'DELETE',
    path: '/users/:id/block',
    summary: 'Unblocks a user',
    access: 'member',
    params: idParams,
  },
  listBlockedUsers: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'Lists the blocked users',
    access: 'authenticated',
    query: pageQuery,
    response: userPageSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const peopleErrors = {
  cannot_follow_self: {
    status: 400,
    en: 'You cannot follow yourself.',
    es: 'No puedes seguir tu propia cuenta.',
  },
  cannot_block_self: {
    status: 400,
    en: 'You cannot block yourself.',
    es: 'No puedes bloquear tu propia cuenta.',
  },
} as const satisfies Record<string, ErrorDefinition>;
