import { createToggleQueue } from '@platazo/frontend/src/data/toggle-queue';
import { QueryClient } from '@tanstack/react-query';
import fc from 'fast-check';

fc.configureGlobal({ seed: 1, numRuns: 200 });

type Step = 'tap' | 'succeed' | 'fail';

/** Plays taps and responses in order, and then lets every remaining request succeed. */
async function playSteps(steps: Step[]) {
  const enqueueToggle = createToggleQueue(new QueryClient());
  const result = { shownState: false, serverState: false, maxPendingCount: 0 };
  const pendingRequests: ((succeeds: boolean) => void)[] = [];

  async function sendState(isOn: boolean): Promise<void> {
    const response = new Promise<boolean>((resolve) => pendingRequests.push(resolve));
    result.maxPendingCount = Math.max(result.maxPendingCount, pendingRequests.length);
    if (!(await response)) throw new Error('The request failed.');
    result.serverState = isOn;
  }

  async function playStep(step: Step): Promise<void> {
    const applyState = (isOn: boolean) => (result.shownState = isOn);
    if (step === 'tap')
      enqueueToggle({ key: 'like', isOn: !result.shownState, applyState, sendState }).catch(() => undefined);
    else pendingRequests.shift()?.(step === 'succeed');
    await new Promise(setImmediate);
  }

  for (const step of steps) await playStep(step);
  while (pendingRequests.length > 0) await playStep('succeed');
  return result;
}

const defineSteps = (...steps: Step[]) => fc.array(fc.constantFrom(...steps));

test('without failures, the server ends with the state of the last tap', () =>
  fc.assert(
    fc.asyncProperty(defineSteps('tap', 'succeed'), async (steps) => {
      const tapCount = steps.filter((step) => step === 'tap').length;
      expect((await playSteps(steps)).serverState).toBe(tapCount % 2 === 1);
    }),
  ));

test("after any failures, the screen ends with the server's state", () =>
  fc.assert(
    fc.asyncProperty(defineSteps('tap', 'succeed', 'fail'), async (steps) => {
      const { shownState, serverState } = await playSteps(steps);
      expect(shownState).toBe(serverState);
    }),
  ));

test('requests for one key never overlap', () =>
  fc.assert(
    fc.asyncProperty(defineSteps('tap', 'succeed', 'fail'), async (steps) => {
      expect((await playSteps(steps)).maxPendingCount).toBeLessThanOrEqual(1);
    }),
  ));
