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
export function createToggleQueue() {
  const desiredStates = new Map<string, boolean>();

  return async function enqueueToggle({
    key,
    isOn,
    applyState,
    sendState,
    onConfirmed,
  }: Toggle): Promise<void> {
    const isAlreadySending = desiredStates.has(key);
    desiredStates.set(key, isOn);
    applyState(isOn);
    if (isAlreadySending) return;

    let confirmedState = !isOn;
    try {
      while (desiredStates.get(key) !== confirmedState) {
        await sendState(!confirmedState);
        confirmedState = !confirmedState;
      }
    } finally {
      desiredStates.delete(key);
      applyState(confirmedState);
    }
    onConfirmed?.();
  };
}
