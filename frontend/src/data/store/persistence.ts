import AsyncStorage from '@react-native-async-storage/async-storage';
import keyBy from 'lodash/keyBy';
import type { DeviceAdapters } from '../../device';
import { draftsSlice, setStorageFailed, type Draft } from './drafts';
import { historySlice } from './history';
import { observeStore, type AppState, type AppStore } from './index';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';

// One row per draft, so that a failed write or Android's row size limit cannot affect the others.
const DRAFT_KEY_PREFIX = 'draft:';

const writeJson = (key: string, value: unknown) => AsyncStorage.setItem(key, JSON.stringify(value));

async function readJson<Value>(key: string): Promise<Value | null> {
  return JSON.parse((await AsyncStorage.getItem(key)) ?? 'null');
}

async function loadDrafts(): Promise<Draft[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(DRAFT_KEY_PREFIX));
  const drafts = await Promise.all(keys.map((key) => readJson<Draft>(key)));
  return drafts.filter((draft) => draft !== null);
}

async function loadSession({ tokenStore }: DeviceAdapters): Promise<AppState['session'] | undefined> {
  const account = await readJson<AppState['session']['account']>('account');
  // An unreadable token, as after an Android keystore reset, only requires signing in again.
  const token = await tokenStore.read().catch(() => null);
  if (account && token) return { ...sessionSlice.getInitialState(), account, token };
  // The iOS keychain survives a reinstall, which must start signed out.
  if (token) await tokenStore.clear();
  return undefined;
}

export async function loadPersistedState(device: DeviceAdapters): Promise<Partial<AppState>> {
  const [session, drafts, preferences, history] = await Promise.all([
    loadSession(device),
    loadDrafts(),
    readJson<AppState['preferences']>('preferences'),
    readJson<AppState['history']>('history'),
  ]);
  return {
    session,
    drafts: { ...draftsSlice.getInitialState(), byId: keyBy(drafts, 'id') },
    preferences: { ...preferencesSlice.getInitialState(), ...preferences },
    history: { ...historySlice.getInitialState(), ...history },
  };
}

export function persistStore(store: AppStore, { tokenStore, photoFiles }: DeviceAdapters): void {
  async function writeDraft(
    id: string,
    draft: Draft | undefined,
    previousDraft: Draft | undefined,
  ): Promise<void> {
    const key = DRAFT_KEY_PREFIX + id;
    await (draft ? writeJson(key, draft) : AsyncStorage.removeItem(key));
    // The file goes only after the row, so that a stored draft never names a deleted photo.
    const previousMediaId = previousDraft?.values.mediaId;
    if (previousMediaId && previousMediaId !== draft?.values.mediaId)
      await photoFiles.delete(previousMediaId);
  }

  observeStore(
    store,
    (state) => state.preferences,
    (preferences) => writeJson('preferences', preferences),
  );
  observeStore(
    store,
    (state) => state.history,
    (history) => writeJson('history', history),
  );
  observeStore(
    store,
    (state) => state.session.account,
    (account) => writeJson('account', account),
  );
  observeStore(
    store,
    (state) => state.session.token,
    (token) => (token ? tokenStore.write(token) : tokenStore.clear()),
  );
  observeStore(
    store,
    (state) => state.drafts.byId,
    async (drafts, previousDrafts) => {
      const changedIds = Object.keys({ ...previousDrafts, ...drafts }).filter(
        (id) => drafts[id] !== previousDrafts[id],
      );
      const results = await Promise.allSettled(
        changedIds.map((id) => writeDraft(id, drafts[id], previousDrafts[id])),
      );
      store.dispatch(setStorageFailed(results.some((result) => result.status === 'rejected')));
    },
  );
}
