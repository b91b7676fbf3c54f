import { formatPrice, VERDICT_LABELS, VERDICT_POINTS, type Dish, type Verdict } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { VERDICT_APPEARANCES, VERDICTS_BEST_FIRST } from '../../components/Verdict';
import { formatDate, formatDecimal } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import { MedianPrice } from '../dish-cards/parts';

function VerdictBar({ dish, verdict }: { dish: Dish; verdict: Verdict }) {
  const language = useLanguage();
  const { icon, color, countKey } = VERDICT_APPEARANCES[verdict];
  const count = dish.verdictCounts[countKey];
  return (
    <Row accessible gap="xs">
      <Icon name={icon} size={14} color={color} />
      <Text variant="label" color={color} style={styles.verdictLabel}>
        {VERDICT_LABELS[verdict][language]}
      </Text>
      <ProgressBar fraction={count / dish.reviewCount} color={color} />
      <Text variant="label" color="title" style={styles.verdictCount}>
        {count}
      </Text>
    </Row>
  );
}

export function DishFigures({ dish }: { dish: Dish }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { priceRange, latestPriceAt, currency } = dish;
  return (
    <Panel>
      <Row wrap gap="md">
        <Column>
          <MedianPrice dish={dish} variant="title" layout="start" />
          {priceRange && priceRange.min !== priceRange.max && (
            <Text variant="caption">{`${formatPrice(priceRange.min, currency, language)} – ${formatPrice(priceRange.max, currency, language)}`}</Text>
          )}
          <Text variant="small">
            {t('dish.score', { score: formatDecimal(dish.score, 2, language), max: VERDICT_POINTS.perfect })}
          </Text>
        </Column>
        <Column gap="xs" style={styles.distribution}>
          {VERDICTS_BEST_FIRST.map((verdict) => (
            <VerdictBar key={verdict} dish={dish} verdict={verdict} />
          ))}
        </Column>
      </Row>
      <Column>
        <Text variant="caption">{t('dish.scoreExplanation')}</Text>
        {latestPriceAt && (
          <Text variant="caption">
            {t('dish.latestPrice', { date: formatDate(latestPriceAt, language) })}
          </Text>
        )}
      </Column>
    </Panel>
  );
}

const styles = StyleSheet.create({
  distribution: { flexGrow: 1, flexBasis: 170 },
  verdictLabel: { minWidth: 78, flexShrink: 0 },
  verdictCount: { minWidth: 22, flexShrink: 0, textAlign: 'right' },
});
