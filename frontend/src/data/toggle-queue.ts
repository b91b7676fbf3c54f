import type { QueryClient } from '@tanstack/react-query';

export interface Toggle {
  /** Identifies the state being toggled, such as `like:<review id>`. */
  key: string;
  isOn: boolean;
  /** Shows a state in the UI. Must be idempotent. */
  applyState(isOn: boolean): void;
  sendState(isOn: boolean): Promise<unknown>;
  /** Called once the server has the last state. */
  onConfirmed?(): unknown;
}

/**
 * Applies each toggle at once and sends one request at a time per key, so that the last of several fast taps
 * wins. On failure it restores the last state that the server confirmed, and rejects.
 */
export function createToggleQueue(queryClient: QueryClient) {
  const shownStates = new Map<string, boolean>();
  const sendingKeys = new Set<string>();

  function showState({ key, applyState }: Toggle, isOn: boolean): void {
    shownStates.set(key, isOn);
    applyState(isOn);
    // A request in flight, such as a feed's next page, ends by writing the older state back to the cache.
    for (const query of queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' })) {
      query.promise?.then(
        () => applyState(shownStates.get(key) ?? isOn),
        () => undefined,
      );
    }
  }

  return async function enqueueToggle(toggle: Toggle): Promise<void> {
    const { key, isOn, sendState, onConfirmed } = toggle;
    showState(toggle, isOn);
    if (sendingKeys.has(key)) return;

    sendingKeys.add(key);
    let confirmedState = !isOn;
    try {
      while (shownStates.get(key) !== confirmedState) {
        await sendState(!confirmedState);
        confirmedState = !confirmedState;
      }
    } finally {
      sendingKeys.delete(key);
      showState(toggle, confirmedState);
    }
    onConfirmed?.();
  };
}
