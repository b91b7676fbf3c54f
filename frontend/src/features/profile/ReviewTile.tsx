import { VERDICT_LABELS, type Review } from '@platazo/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { useGridCellWidth } from '../../components/Layout';
import { Photo, PhotoScrim } from '../../components/Photo';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { VERDICT_APPEARANCES } from '../../components/Verdict';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export const ReviewTile = memo(function ReviewTile({ review }: { review: Review }) {
  const navigation = useAppNavigation();
  const verdictLabel = VERDICT_LABELS[review.verdict][useLanguage()];
  const { icon, color } = VERDICT_APPEARANCES[review.verdict];
  return (
    <Touchable
      aria-label={`${review.dish.name}: ${verdictLabel}`}
      onPress={() => navigation.openPage('Review', { id: review.id })}
      style={styles.tile}
    >
      <Photo source={review} width={useGridCellWidth()} />
      <PhotoScrim style={styles.caption}>
        <Icon name={icon} size={13} color={color} />
        <Text variant="small" color="title" numberOfLines={1}>
          {review.dish.name}
        </Text>
      </PhotoScrim>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: radius.photo, overflow: 'hidden' },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.lg,
    paddingHorizontal: space.sm,
    paddingBottom: 6,
  },
});
