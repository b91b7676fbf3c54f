import { useNavigationState } from '@react-navigation/native';
import type { TabParams } from './routes';

/** Unlike focus, this stays true while a page covers the tab. */
export function useIsTabSelected(tab: keyof TabParams): boolean {
  return useNavigationState((state) => state.routes[state.index]?.name === tab);
}
