import { formatPrice, joinDetails, PORTION_LABELS, type Review } from '@platazo/contract';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VerdictBadge } from '../../components/Verdict';
import { formatTimeAgo } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** A review in the list of a dish. */
export const ReviewRow = memo(function ReviewRow({ review }: { review: Review }) {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const details = joinDetails(
    formatPrice(review.price, review.currency, language),
    review.portion !== 'full' && PORTION_LABELS[review.portion][language],
    formatTimeAgo(review.createdAt, language),
  );
  return (
    <Touchable testID="review-row" onPress={() => navigation.openPage('Review', { id: review.id })}>
      <Panel layout="row">
        <Photo source={review} width={64} />
        <Column fill gap="xs">
          <Row wrap style={styles.heading}>
            <Text variant="label" color="title" numberOfLines={1}>
              {review.author.displayName}
            </Text>
            <VerdictBadge verdict={review.verdict} />
          </Row>
          {review.note && (
            <Text variant="caption" color="body" numberOfLines={2}>
              {review.note}
            </Text>
          )}
          <Text variant="caption">{details}</Text>
        </Column>
      </Panel>
    </Touchable>
  );
});

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between', rowGap: 0 } });
