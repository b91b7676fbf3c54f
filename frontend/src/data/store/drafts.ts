import type {
  Cuisine,
  DietTag,
  EndpointResponse,
  endpoints,
  Place,
  Portion,
  Verdict,
} from '@platazo/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const DRAFT_FORMAT_VERSION = 1;

export interface DraftPlace extends Place {
  /** The place exists on this device only, and is created when the draft is sent. */
  isNew?: boolean;
  /** The user has said that it differs from the similar places nearby. */
  isConfirmedNew?: boolean;
}

export interface ReviewValues {
  /** Names the local photo file and becomes the id of its upload. */
  mediaId: string | null;
  place: DraftPlace | null;
  dishName: string;
  verdict: Verdict | null;
  priceText: string;
  currency: string;
  portion: Portion;
  note: string;
  cuisine: Cuisine | null;
  dietTags: DietTag[];
  deniedDietTags: DietTag[];
}

export type DraftFailure =
  | { type: 'similar_place'; places: Place[] }
  | { type: 'already_reviewed' }
  | { type: 'photo_missing' }
  | { type: 'transient' | 'rejected'; message: string };

export interface Draft {
  formatVersion: typeof DRAFT_FORMAT_VERSION;
  /** Becomes the id of the review, which makes publishing safe to repeat. */
  id: string;
  ownerId: string;
  values: ReviewValues;
  /** A published draft is deleted, and its result is kept in `published`. */
  status: 'draft' | 'uploading' | 'failed';
  /** Set by Publish. Only queued drafts are sent. */
  isQueued: boolean;
  /** Autosaved and not yet saved or published, so the Post tab resumes it. */
  isOpen: boolean;
  failure: DraftFailure | null;
  replacesEarlierReview: boolean;
  /** The values of a publish request that got no reply, which the server may have stored. */
  unconfirmedValues: ReviewValues | null;
  updatedAt: number;
}

export type PublishResult = EndpointResponse<typeof endpoints.publishReview>;

interface DraftsState {
  /** The drafts of every account that has used this device. */
  byId: Record<string, Draft>;
  published: Record<string, PublishResult>;
  /** From 0 to 1, for the one draft that is uploading. */
  uploadProgress: number;
  hasStorageFailed: boolean;
}

const initialState: DraftsState = { byId: {}, published: {}, uploadProgress: 0, hasStorageFailed: false };

const OPEN_DRAFT = {
  status: 'draft',
  isQueued: false,
  isOpen: true,
  failure: null,
  replacesEarlierReview: false,
} as const;
export const QUEUED_DRAFT = { status: 'draft', isQueued: true, isOpen: false, failure: null } as const;

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    /** Stores the form's values. A draft that is being edited is never sent. */
    saveDraft(state, { payload }: PayloadAction<Pick<Draft, 'id' | 'ownerId' | 'values' | 'updatedAt'>>) {
      state.byId[payload.id] = {
        ...payload,
        formatVersion: DRAFT_FORMAT_VERSION,
        ...OPEN_DRAFT,
        unconfirmedValues: state.byId[payload.id]?.unconfirmedValues ?? null,
      };
    },
    updateDraft(state, { payload }: PayloadAction<Pick<Draft, 'id'> & Partial<Draft>>) {
      const draft = state.byId[payload.id];
      if (draft) Object.assign(draft, payload);
    },
    /** Takes a draft out of the queue for editing. */
    reopenDraft(state, { payload: draftId }: PayloadAction<string>) {
      const draft = state.byId[draftId];
      if (!draft) return;
      if (draft.failure?.type === 'photo_missing') draft.values.mediaId = null;
      Object.assign(draft, OPEN_DRAFT);
    },
    /** Applies the answer about a new place to every draft at that place. */
    resolveDraftPlace(state, { payload }: PayloadAction<{ placeId: string; place: DraftPlace }>) {
      for (const draft of Object.values(state.byId)) {
        if (draft.values.place?.id !== payload.placeId) continue;
        draft.values.place = payload.place;
        if (draft.failure?.type === 'similar_place') Object.assign(draft, QUEUED_DRAFT);
      }
    },
    setUploadProgress(state, { payload }: PayloadAction<number>) {
      state.uploadProgress = payload;
    },
    completeDraft(state, { payload }: PayloadAction<PublishResult>) {
      state.published[payload.review.id] = payload;
      delete state.byId[payload.review.id];
    },
    deleteDraft(state, { payload: draftId }: PayloadAction<string>) {
      delete state.byId[draftId];
    },
    setStorageFailed(state, { payload }: PayloadAction<boolean>) {
      state.hasStorageFailed = payload;
    },
  },
});

export const {
  saveDraft,
  updateDraft,
  reopenDraft,
  resolveDraftPlace,
  setUploadProgress,
  completeDraft,
  deleteDraft,
  setStorageFailed,
} = draftsSlice.actions;
