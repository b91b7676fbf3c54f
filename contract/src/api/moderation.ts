import { z } from 'zod';
import { defineMultilineField, definePage, idField, idParams, pageQuery } from '../fields';
import { LIMITS } from '../limits';
import { timestampSchema } from '../models';
import type { Endpoint, ErrorDefinition } from './definition';
import { placeNameField } from './places';
import { dishNameField } from './reviews';

export const REPORT_TARGET_TYPES = ['review', 'user', 'place', 'dish', 'list'] as const;
export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = [
  'spam',
  'offensive',
  'not_food',
  'wrong_diet_tag',
  'wrong_information',
  'impersonation',
  'closed',
  'duplicate',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** The reasons that the app offers for each target type. */
export const REPORT_REASONS_BY_TARGET: Record<ReportTargetType, ReportReason[]> = {
  review: ['spam', 'offensive', 'not_food', 'wrong_diet_tag', 'wrong_information', 'other'],
  user: ['spam', 'offensive', 'impersonation', 'other'],
  place: ['closed', 'duplicate', 'wrong_information', 'spam', 'offensive', 'other'],
  dish: ['duplicate', 'wrong_diet_tag', 'wrong_information', 'not_food', 'spam', 'offensive', 'other'],
  list: ['spam', 'offensive', 'other'],
};

/** The target as the reporter saw it. Later edits do not change it. */
const reportPreviewSchema = z.object({
  /** Dish name, display name, place name or list title. */
  title: z.string(),
  /** Place name or address. */
  subtitle: z.string().nullable(),
  /** Note, bio or list description. */
  text: z.string().nullable(),
  authorHandle: z.string().nullable(),
  /** A data URL, because a hidden photo has no address. */
  photoUrl: z.string().nullable(),
});
export type ReportPreview = z.infer<typeof reportPreviewSchema>;

const reportSchema = z.object({
  id: z.string(),
  /** Null once the reporter has deleted their account. */
  reporterId: z.string().nullable(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  comment: z.string().nullable(),
  status: z.enum(['open', 'hidden', 'dismissed']),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** One report that stands for all reports of its target in a tab: the oldest open one, or the last resolved. */
const reportGroupSchema = reportSchema.extend({
  preview: reportPreviewSchema,
  reportCount: z.number(),
  /** The newest reports of the group, at most five. */
  reports: z.array(reportSchema.extend({ preview: reportPreviewSchema })),
  targetState: z.enum(['visible', 'hidden', 'deleted']),
});
export type ReportGroup = z.infer<typeof reportGroupSchema>;

const mergeBody = z.object({ intoId: idField });

export const moderationEndpoints = {
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Reports a review, user, place, dish or list',
    access: 'member',
    body: z.object({
      targetType: z.enum(REPORT_TARGET_TYPES),
      targetId: idField,
      reason: z.enum(REPORT_REASONS),
      comment: defineMultilineField(LIMITS.reportCommentLength).nullish(),
    }),
    response: reportSchema,
  },
  listReports: {
    method: 'GET',
    path: '/reports',
    summary: 'Lists reports grouped by target',
    access: 'moderator',
    query: pageQuery.extend({ status: z.enum(['open', 'resolved']).default('open') }),
    response: definePage(reportGroupSchema),
  },
  countOpenReports: {
    method: 'GET',
    path: '/reports/count',
    summary: 'Counts the targets with open reports',
    access: 'moderator',
    response: z.object({ openCount: z.number() }),
  },
  hideReportTarget: {
    method: 'POST',
    path: '/reports/:id/hide',
    summary: 'Hides the target and resolves its open reports',
    access: 'moderator',
    params: idParams,
    response: reportSchema,
  },
  dismissReport: {
    method: 'POST',
    path: '/reports/:id/dismiss',
    summary: 'Dismisses the open reports of the target',
    access: 'moderator',
    params: idParams,
    response: reportSchema,
  },
  restoreReportTarget: {
    method: 'POST',
    path: '/reports/:id/restore',
    summary: 'Undoes a hide',
    access: 'moderator',
    params: idParams,
    response: reportSchema,
  },
  renameDish: {
    method: 'PATCH',
    path: '/dishes/:id',
    summary: 'Renames a dish',
    access: 'moderator',
    params: idParams,
    body: z.object({ name: dishNameField }),
  },
  mergeDish: {
    method: 'POST',
    path: '/dishes/:id/merge',
    summary: 'Merges a dish into another of the same place',
    access: 'moderator',
    params: idParams,
    body: mergeBody,
  },
  renamePlace: {
    method: 'PATCH',
    path: '/places/:id',
    summary: 'Renames a place',
    access: 'moderator',
    params: idParams,
    body: z.object({ name: placeNameField }),
  },
  mergePlace: {
    method: 'POST',
    path: '/places/:id/merge',
    summary: 'Merges a place into another',
    access: 'moderator',
    params: idParams,
    body: mergeBody,
  },
} as const satisfies Record<string, Endpoint>;

export const moderationErrors = {
  merge_into_self: {
    status: 400,
    en: 'Choose a different one to merge into.',
    es: 'Elige otro distinto con el que fusionarlo.',
  },
  merge_across_places: {
    status: 400,
    en: 'Only dishes of the same place can be merged.',
    es: 'Solo se pueden fusionar platos del mismo sitio.',
  },
  cannot_hide_self: {
    status: 400,
    en: 'You cannot hide your own account.',
    es: 'No puedes ocultar tu propia cuenta.',
  },
  merge_hidden_dish: {
    status: 409,
    en: '“{name}” is at both places and hidden at one. First restore it, or hide it at both.',
    es: '«{name}» está en los dos sitios y oculto en uno. Antes, restáuralo u ocúltalo en ambos.',
  },
  dish_name_taken: {
    status: 409,
    en: 'This place already has a dish with that name. Merge them instead.',
    es: 'Este sitio ya tiene un plato con ese nombre. Mejor fusiónalos.',
  },
} as const satisfies Record<string, ErrorDefinition>;
