import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Services } from '../../data/services';
import { observeStore, selectOwnDrafts } from '../../data/store';
import { QUEUED_DRAFT, updateDraft } from '../../data/store/drafts';
import { sendDraft } from './send-draft';

const RETRY_INTERVAL_MS = 30_000;

/** Sends the signed-in account's queued drafts, one at a time and oldest first. Returns the function that stops it. */
export function startOutbox(services: Services): () => void {
  const { store } = services;
  let isSending = false;

  const listQueuedDrafts = () => selectOwnDrafts(store.getState()).filter((draft) => draft.isQueued);
  // `uploading` is included, because a draft keeps that status when the app closes during a send.
  const findNextDraft = () =>
    onlineManager.isOnline() ? listQueuedDrafts().find((draft) => draft.status !== 'failed') : undefined;

  async function sendQueuedDrafts(): Promise<void> {
    if (isSending) return;
    isSending = true;
    for (let draft = findNextDraft(); draft; draft = findNextDraft()) await sendDraft(services, draft);
    isSending = false;
  }

  function retryQueuedDrafts(): void {
    for (const { id, status } of listQueuedDrafts()) {
      if (status === 'failed') store.dispatch(updateDraft({ id, ...QUEUED_DRAFT }));
    }
    void sendQueuedDrafts();
  }

  const retryTimer = setInterval(retryQueuedDrafts, RETRY_INTERVAL_MS);
  const unsubscribers = [
    observeStore(store, selectOwnDrafts, sendQueuedDrafts),
    onlineManager.subscribe(retryQueuedDrafts),
    focusManager.subscribe(retryQueuedDrafts),
  ];
  retryQueuedDrafts();

  return function stopOutbox() {
    clearInterval(retryTimer);
    for (const unsubscribe of unsubscribers) unsubscribe();
  };
}
