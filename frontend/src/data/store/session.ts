import type { Account } from '@platazo/contract';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SessionState {
  token: string | null;
  account: Account | null;
  /** Whether the last session ended because the server rejected its token. */
  hasExpired: boolean;
  /** Counts members' ended sessions. The pages remount when it changes, so that none keeps the last account's state. */
  generation: number;
}

const initialState: SessionState = { token: null, account: null, hasExpired: false, generation: 0 };

/** The account once it has a handle and has accepted the terms. Until then the user browses as a guest. */
const getMember = ({ account }: SessionState) =>
  account?.handle && account.hasAcceptedTerms ? account : null;

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (state, { payload }: PayloadAction<{ token: string; user: Account }>) => ({
      ...state,
      token: payload.token,
      account: payload.user,
      hasExpired: false,
    }),
    setAccount(state, { payload }: PayloadAction<Account>) {
      // A reply can arrive after its account has signed out.
      if (state.account?.id === payload.id) state.account = payload;
    },
    endSession: (state, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({
      ...initialState,
      ...payload,
      generation: getMember(state) ? state.generation + 1 : state.generation,
    }),
  },
  selectors: { selectMember: getMember },
});

export const { startSession, setAccount, endSession } = sessionSlice.actions;
export const { selectMember } = sessionSlice.selectors;
