import { useState } from 'react';
import { useMember } from '../../data/store';
import { useIsTabSelected } from '../../navigation/useIsTabSelected';

export type FeedMode = 'following' | 'community';

/** Community until the member follows someone. The default never switches while the Feed tab is selected. */
export function useFeedMode() {
  const defaultMode: FeedMode = useMember()?.followingCount ? 'following' : 'community';
  const isTabSelected = useIsTabSelected('Feed');
  const [appliedDefault, setAppliedDefault] = useState(defaultMode);
  const [chosenMode, setChosenMode] = useState<FeedMode | null>(null);
  if (!isTabSelected && appliedDefault !== defaultMode) setAppliedDefault(defaultMode);
  return { mode: chosenMode ?? appliedDefault, setMode: (mode: FeedMode) => setChosenMode(mode) };
}
