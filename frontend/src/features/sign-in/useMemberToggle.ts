import { useErrorToast } from '../../components/useWrite';
import { useServices } from '../../data/services';
import type { Toggle } from '../../data/toggle-queue';
import { useMemberAction } from './useMemberAction';

/** Runs a like, follow or save: signs a guest in first, and shows a toast when the change is rolled back. */
export function useMemberToggle() {
  const { enqueueToggle } = useServices();
  const runAsMember = useMemberAction();
  const showError = useErrorToast();
  return (toggle: Toggle) => runAsMember(() => enqueueToggle(toggle).catch(showError));
}
