import { useDeferredValue, type ReactNode } from 'react';

/** False on mount, and true from the background render that follows. */
export function useIsPastFirstRender(): boolean {
  return useDeferredValue(true, false);
}

/** Mounts `children` in a background render, so that they do not delay the first frame of their page. */
export function Deferred({ children, fallback }: { children: ReactNode; fallback?: ReactNode }) {
  return useIsPastFirstRender() ? children : fallback;
}
