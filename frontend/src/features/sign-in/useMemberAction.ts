import { useServices } from '../../data/services';
import { selectMember } from '../../data/store/session';
import { useAppNavigation } from '../../navigation/useAppNavigation';

// Kept outside navigation parameters, which must be serializable.
let pendingAction: (() => unknown) | null = null;

/** Returns the action that opened sign-in, at most once. */
export function takePendingAction(): (() => unknown) | null {
  const action = pendingAction;
  pendingAction = null;
  return action;
}

function setPendingAction(action: () => unknown): void {
  pendingAction = action;
}

/** Returns a function that runs `action` at once for a member, and after sign-in for a guest. */
export function useMemberAction() {
  const { store } = useServices();
  const navigation = useAppNavigation();
  return function runAsMember(action: () => unknown): void {
    if (selectMember(store.getState())) {
      action();
      return;
    }
    setPendingAction(action);
    navigation.openPage('SignIn');
  };
}
