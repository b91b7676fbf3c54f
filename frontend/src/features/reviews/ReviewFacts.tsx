import { CUISINE_LABELS, joinDetails, type Review } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { formatDate } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import { DietBadges } from '../dish-cards/parts';

/** The cuisine, diet tags and dates that only the review's own page shows. */
export function ReviewFacts({ review }: { review: Review }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dates = joinDetails(
    t('review.postedOn', { date: formatDate(review.createdAt, language) }),
    review.editedAt && t('review.editedOn', { date: formatDate(review.editedAt, language) }),
  );
  return (
    <Column gap="sm">
      <Row wrap gap="xs">
        {review.cuisine && <Badge label={CUISINE_LABELS[review.cuisine][language]} />}
        <DietBadges tags={review.dietTags} />
        {review.deniedDietTags.map((tag) => (
          <Badge key={tag} tone="danger" label={t(`deniedDiet.${tag}`)} />
        ))}
      </Row>
      <Text variant="caption">{dates}</Text>
    </Column>
  );
}
