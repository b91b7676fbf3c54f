import {
  formatPrice,
  getSharePath,
  VERDICT_LABELS,
  type Dish,
  type ListSummary,
  type Review,
  type ShareTarget,
  type UserSummary,
} from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { useErrorToast } from '../../components/useWrite';
import { useServices } from '../../data/services';
import { useLanguage } from '../../i18n/useLanguage';

export function useShare() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { apiUrl, device } = useServices();
  const showError = useErrorToast();

  function shareLink(target: ShareTarget, id: string, message: string): void {
    const url = apiUrl + getSharePath(target, id);
    device.shareSheet
      .shareLink({ message, url, imageUrl: `${url}/preview.jpg?lang=${language}` })
      .catch(showError);
  }

  return {
    shareDish: (dish: Dish) =>
      shareLink('dish', dish.id, t('share.dish', { dish: dish.name, place: dish.place.name })),
    shareReview: (review: Review) =>
      shareLink(
        'review',
        review.id,
        t('share.review', {
          dish: review.dish.name,
          place: review.place.name,
          verdict: VERDICT_LABELS[review.verdict][language],
          price: formatPrice(review.price, review.currency, language),
        }),
      ),
    shareList: (list: ListSummary) => shareLink('list', list.id, t('share.list', { title: list.title })),
    shareProfile: (user: Pick<UserSummary, 'id' | 'displayName'>) =>
      shareLink('profile', user.id, t('share.profile', { name: user.displayName })),
  };
}
