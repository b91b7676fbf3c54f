import { endpoints, type Review } from '@platazo/contract';
import { patchCachedEntities } from '../../data/queries/cache';
import { useServices } from '../../data/services';
import { useMemberToggle } from '../sign-in/useMemberToggle';

export function useSetLiked(reviewId: string) {
  const { api, queryClient } = useServices();
  const runToggle = useMemberToggle();
  return (isOn: boolean) =>
    runToggle({
      key: `like:${reviewId}`,
      isOn,
      sendState: (isLiked) =>
        api.call(isLiked ? endpoints.likeReview : endpoints.unlikeReview, { params: { id: reviewId } }),
      applyState: (isLiked) =>
        patchCachedEntities<Review>(
          queryClient,
          (review) => review.id === reviewId && review.isLiked === !isLiked,
          (review) => ({ isLiked, likeCount: review.likeCount + (isLiked ? 1 : -1) }),
        ),
    });
}
