import { endpoints, type Profile, type UserSummary } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { invalidateEndpoints, patchCachedEntities } from '../../data/queries/cache';
import { useServices } from '../../data/services';
import { useIsOwnUser } from '../../data/store';
import { useMemberToggle } from '../sign-in/useMemberToggle';

const FOLLOW_DEPENDENT_ENDPOINTS = [
  endpoints.getAccount,
  endpoints.getProfile,
  endpoints.getFollowingFeed,
  endpoints.listFollowers,
  endpoints.listFollowing,
  endpoints.searchDishes,
  endpoints.getMapMarkers,
  endpoints.listMapDishes,
  endpoints.getDish,
  endpoints.listDishReviews,
];

function useSetFollowed() {
  const { api, queryClient } = useServices();
  const runToggle = useMemberToggle();
  return (userId: string, isOn: boolean) =>
    runToggle({
      key: `follow:${userId}`,
      isOn,
      sendState: (isFollowed) =>
        api.call(isFollowed ? endpoints.followUser : endpoints.unfollowUser, { params: { id: userId } }),
      applyState: (isFollowed) =>
        patchCachedEntities<UserSummary & Partial<Profile>>(
          queryClient,
          (user) => user.id === userId && user.isFollowed === !isFollowed,
          ({ followerCount }) =>
            followerCount === undefined
              ? { isFollowed }
              : { isFollowed, followerCount: followerCount + (isFollowed ? 1 : -1) },
        ),
      onConfirmed: () => invalidateEndpoints(queryClient, FOLLOW_DEPENDENT_ENDPOINTS),
    });
}

/** Renders nothing for the viewer's own account. */
export function FollowButton({ user }: { user: UserSummary }) {
  const { t } = useTranslation();
  const setFollowed = useSetFollowed();
  if (useIsOwnUser(user.id)) return null;

  const name = user.displayName;
  const toggleFollow = () => setFollowed(user.id, !user.isFollowed);
  if (user.isFollowed) {
    return (
      <Chip
        label={t('follow.following')}
        aria-label={t('follow.followingUser', { name })}
        onPress={toggleFollow}
      />
    );
  }
  return (
    <Chip
      isSelected
      label={t('follow.action')}
      aria-label={t('follow.followUser', { name })}
      onPress={toggleFollow}
    />
  );
}
