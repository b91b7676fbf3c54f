import { joinDetails, type Review } from '@platazo/contract';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { PhotoViewer } from '../../components/PhotoViewer';
import { TextButton } from '../../components/TextButton';
import { space } from '../../components/tokens';
import { useDisclosure } from '../../components/useDisclosure';
import { formatTimeAgo } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FollowButton } from '../follows/FollowButton';
import { UserLink } from '../follows/UserRow';
import { SaveDishButton } from '../lists/SaveDishButton';
import { ShareButton } from '../sharing/ShareButton';
import { useShare } from '../sharing/useShare';
import { ReviewMenu } from './ReviewMenu';
import { ReviewNote } from './ReviewNote';
import { ReviewPhoto } from './ReviewPhoto';
import { useSetLiked } from './useSetLiked';

const FEED_NOTE_LINE_COUNT = 4;

function LikeButton({ review: { id, isLiked, likeCount } }: { review: Review }) {
  const { t } = useTranslation();
  const setLiked = useSetLiked(id);
  return (
    <TextButton
      hasHaptic
      role="checkbox"
      aria-checked={isLiked}
      aria-label={t('review.like', { likeCount })}
      icon={isLiked ? 'heart' : 'heart-outline'}
      iconSize={24}
      iconColor={isLiked ? 'heart' : 'body'}
      color="body"
      label={String(likeCount)}
      onPress={() => setLiked(!isLiked)}
    />
  );
}

/** A review in a feed or, with `isDetail`, in full on its own page. */
export const ReviewCard = memo(function ReviewCard({
  review,
  isDetail,
}: {
  review: Review;
  isDetail?: boolean;
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { shareReview } = useShare();
  const photoViewer = useDisclosure();
  const { author } = review;
  // The button stays after a follow, so that a slip can be undone.
  const [wasFollowed] = useState(author.isFollowed);
  const hasFollowButton = !wasFollowed || !author.isFollowed;
  const photoAction = isDetail
    ? { label: t('photo.view'), onPress: photoViewer.open }
    : {
        label: t('review.open', { name: review.dish.name }),
        onPress: () => navigation.openPage('Review', { id: review.id }),
      };

  return (
    <Panel testID="review-card" layout="flush">
      <Row gap="xs" style={styles.header}>
        <UserLink
          user={author}
          detail={joinDetails(
            !hasFollowButton && `@${author.handle}`,
            formatTimeAgo(review.createdAt, language),
          )}
        />
        {hasFollowButton && <FollowButton user={author} />}
        <ReviewMenu review={review} onRemoved={isDetail ? navigation.goBack : undefined} />
      </Row>
      <ReviewPhoto review={review} {...photoAction} />
      <Column style={[styles.body, review.note !== null && styles.bodyWithNote]}>
        <ReviewNote review={review} numberOfLines={isDetail ? undefined : FEED_NOTE_LINE_COUNT} />
      </Column>
      <Row gap="lg" style={styles.actions}>
        <LikeButton review={review} />
        <SaveDishButton dish={review.dish} isSaved={review.isDishSaved} />
        <Column fill />
        <ShareButton isPlain onPress={() => shareReview(review)} />
      </Row>
      {photoViewer.isOpen && <PhotoViewer photos={[review]} onClose={photoViewer.close} />}
    </Panel>
  );
});

const styles = StyleSheet.create({
  header: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: 6 },
  body: { paddingHorizontal: space.gutter },
  bodyWithNote: { marginTop: space.md },
  actions: { padding: space.xs, paddingLeft: space.md },
});
