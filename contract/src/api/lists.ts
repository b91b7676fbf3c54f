import { z } from 'zod';
import {
  defineIssueMessage,
  defineLineField,
  defineMultilineField,
  defineOptionalPositionQuery,
  definePage,
  idField,
  idParams,
  pageQuery,
} from '../fields';
import { LIMITS } from '../limits';
import { dishSchema, photoSchema, timestampSchema, userSummarySchema } from '../models';
import type { Endpoint, ErrorDefinition } from './definition';

const visibilityField = z.enum(['public', 'private']);

const listSummarySchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  owner: userSummarySchema,
  title: z.string(),
  description: z.string().nullable(),
  visibility: visibilityField,
  itemCount: z.number(),
  saveCount: z.number(),
  isSaved: z.boolean(),
  /** Covers of the first dishes, at most four. */
  coverPhotos: z.array(photoSchema),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type ListSummary = z.infer<typeof listSummarySchema>;

const listDetailSchema = listSummarySchema.extend({
  items: z.array(z.object({ rank: z.number(), addedAt: timestampSchema, dish: dishSchema })),
});
export type ListDetail = z.infer<typeof listDetailSchema>;

export const podiumSchema = z.array(z.object({ position: z.number(), dishId: z.string(), dish: dishSchema }));
export type Podium = z.infer<typeof podiumSchema>;

export const listFormSchema = z.object({
  title: defineLineField(LIMITS.listTitleLength),
  description: defineMultilineField(LIMITS.listDescriptionLength).nullish(),
  visibility: visibilityField.optional(),
});

function defineDishOrder(maxLength: number) {
  const isDistinct = (ids: string[]) => new Set(ids).size === ids.length;
  const message = defineIssueMessage({
    en: 'A dish can appear only once.',
    es: 'Un plato solo puede aparecer una vez.',
  });
  return z.object({ dishIds: z.array(idField).max(maxLength).refine(isDistinct, message) });
}

const listItemParams = idParams.extend({ dishId: idField });

export const listEndpoints = {
  createList: {
    method: 'POST',
    path: '/lists',
    summary: 'Creates a list, private by default',
    access: 'member',
    body: listFormSchema.extend({ id: idField.optional() }),
    response: listDetailSchema,
  },
  getList: {
    method: 'GET',
    path: '/lists/:id',
    summary: 'Returns a list with its items',
    access: 'public',
    params: idParams,
    response: listDetailSchema,
  },
  updateList: {
    method: 'PATCH',
    path: '/lists/:id',
    summary: 'Edits an own list',
    access: 'member',
    params: idParams,
    body: listFormSchema.partial(),
    response: listDetailSchema,
  },
  deleteList: {
    method: 'DELETE',
    path: '/lists/:id',
    summary: 'Deletes an own list',
    access: 'member',
    params: idParams,
  },
  addListItem: {
    method: 'PUT',
    path: '/lists/:id/items/:dishId',
    summary: 'Appends a dish to an own list',
    access: 'member',
    params: listItemParams,
  },
  removeListItem: {
    method: 'DELETE',
    path: '/lists/:id/items/:dishId',
    summary: 'Removes a dish from an own list',
    access: 'member',
    params: listItemParams,
  },
  reorderList: {
    method: 'PUT',
    path: '/lists/:id/order',
    summary: 'Sets the order of an own list; dishes left out keep their rank',
    access: 'member',
    params: idParams,
    body: defineDishOrder(LIMITS.maxListItems),
  },
  saveList: {
    method: 'PUT',
    path: '/lists/:id/save',
    summary: 'Saves a public list',
    access: 'member',
    params: idParams,
  },
  unsaveList: {
    method: 'DELETE',
    path: '/lists/:id/save',
    summary: 'Unsaves a list',
    access: 'member',
    params: idParams,
  },
  listOwnLists: {
    method: 'GET',
    path: '/me/lists',
    summary: 'Lists the own lists, telling which contain dishId',
    access: 'authenticated',
    query: z.object({ dishId: idField.optional() }),
    response: z.object({ items: z.array(listSummarySchema.extend({ containsDish: z.boolean() })) }),
  },
  listSavedLists: {
    method: 'GET',
    path: '/me/saved-lists',
    summary: 'Lists the saved lists; list is null when no longer available',
    access: 'authenticated',
    query: pageQuery,
    response: definePage(
      z.object({ listId: z.string(), savedAt: timestampSchema, list: listSummarySchema.nullable() }),
    ),
  },
  listUserLists: {
    method: 'GET',
    path: '/users/:id/lists',
    summary: 'Lists the lists of a user that the viewer may see',
    access: 'public',
    params: idParams,
    query: pageQuery,
    response: definePage(listSummarySchema),
  },
  listPopularLists: {
    method: 'GET',
    path: '/discovery/lists',
    summary: 'Lists the most saved public lists, those near the position first',
    access: 'public',
    query: defineOptionalPositionQuery({}),
    response: z.object({ items: z.array(listSummarySchema) }),
  },
  getPodium: {
    method: 'GET',
    path: '/me/podium',
    summary: 'Returns the own Podium',
    access: 'authenticated',
    response: z.object({ podium: podiumSchema }),
  },
  setPodium: {
    method: 'PUT',
    path: '/me/podium',
    summary: 'Sets the own Podium',
    access: 'member',
    body: defineDishOrder(LIMITS.podiumSize),
    response: z.object({ podium: podiumSchema }),
  },
} as const satisfies Record<string, Endpoint>;

export const listErrors = {
  cannot_save_own_list: {
    status: 400,
    en: 'This list is already yours.',
    es: 'Esta lista ya es tuya.',
  },
  too_many_lists: {
    status: 409,
    en: `You can have at most ${LIMITS.maxListsPerUser} lists.`,
    es: `Puedes tener ${LIMITS.maxListsPerUser} listas como máximo.`,
  },
  list_full: {
    status: 409,
    en: `A list holds at most ${LIMITS.maxListItems} dishes.`,
    es: `En una lista caben ${LIMITS.maxListItems} platos como máximo.`,
  },
} as const satisfies Record<string, ErrorDefinition>;
