import { endpoints, type Review } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { useFeedback } from '../../components/Feedback';
import { useWrite } from '../../components/useWrite';
import { useServices } from '../../data/services';
import { useIsOwnUser } from '../../data/store';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBlockAction } from '../follows/useBlockAction';
import { ContentMenu } from '../reporting/ContentMenu';

interface ReviewMenuProps {
  review: Review;
  /** Called when the review is deleted or its author is blocked. */
  onRemoved?: () => void;
}

function AuthorMenu({ review, onRemoved }: ReviewMenuProps) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const navigation = useAppNavigation();

  const deleteReview = useWrite(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('review.deleteTitle'),
      message: t('review.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.call(endpoints.deleteReview, { params: { id: review.id } });
    showToast({ message: t('review.deleted') });
    onRemoved?.();
    void queryClient.invalidateQueries();
  });

  return (
    <ActionMenu
      isPlain
      title={review.dish.name}
      actions={[
        {
          icon: 'create-outline',
          label: t('review.edit'),
          onPress: () => navigation.openPage('EditReview', { id: review.id }),
        },
        { icon: 'trash-outline', label: t('review.delete'), isDestructive: true, onPress: deleteReview.run },
      ]}
    />
  );
}

function ReaderMenu({ review, onRemoved }: ReviewMenuProps) {
  const blockAction = useBlockAction(review.author, onRemoved);
  return (
    <ContentMenu
      isPlain
      title={review.dish.name}
      targetType="review"
      targetId={review.id}
      actions={[blockAction]}
    />
  );
}

export function ReviewMenu(props: ReviewMenuProps) {
  return useIsOwnUser(props.review.authorId) ? <AuthorMenu {...props} /> : <ReaderMenu {...props} />;
}
