import {
  DIET_TAG_LABELS,
  formatPrice,
  PORTION_LABELS,
  VERDICT_LABELS,
  type DietTag,
  type Dish,
  type Place,
  type Portion,
} from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { TextVariant } from '../../components/tokens';
import { useLanguage } from '../../i18n/useLanguage';
import { useDistanceLabel } from '../area/useArea';

interface PriceProps {
  price: number | null;
  currency: string;
  portion: Portion;
  variant?: TextVariant;
  /** The portion goes above the figure, aligned to its start or end, or before it on one line. */
  layout?: 'start' | 'end' | 'inline';
}

export function Price({ price, currency, portion, variant = 'heading', layout = 'inline' }: PriceProps) {
  const language = useLanguage();
  if (price === null) return null;
  return (
    <View style={styles[layout]}>
      {portion !== 'full' && <Text variant="small">{PORTION_LABELS[portion][language]}</Text>}
      <Text variant={variant} color="figure">
        {formatPrice(price, currency, language)}
      </Text>
    </View>
  );
}

export function MedianPrice({ dish, ...props }: { dish: Dish } & Pick<PriceProps, 'variant' | 'layout'>) {
  return <Price price={dish.medianPrice} currency={dish.currency} portion={dish.portion} {...props} />;
}

/** A long name is shortened, and the distance never is. */
export function PlaceLine({ place, color = 'secondary' }: { place: Place; color?: 'secondary' | 'title' }) {
  const distance = useDistanceLabel(place);
  return (
    <View style={styles.placeLine}>
      <Text variant="caption" color={color} numberOfLines={1}>
        {place.name}
      </Text>
      {distance && (
        <Text variant="caption" color={color} style={styles.unshrinkable}>{`\u00a0· ${distance}`}</Text>
      )}
    </View>
  );
}

export function DietBadges({ tags }: { tags: DietTag[] }) {
  const language = useLanguage();
  if (tags.length === 0) return null;
  const shownTags = tags.includes('vegan') ? tags.filter((tag) => tag !== 'vegetarian') : tags;
  return (
    <Row wrap gap="xs">
      {shownTags.map((tag) => (
        <Badge key={tag} tone="diet" label={DIET_TAG_LABELS[tag][language]} />
      ))}
    </Row>
  );
}

export function FollowedVerdict({ dish }: { dish: Dish }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const [best] = dish.followedVerdicts;
  if (!best) return null;
  const otherCount = dish.followedVerdictCount - 1;
  const verdictText = t('dish.followedVerdict', {
    name: best.author.displayName.split(' ')[0],
    verdict: VERDICT_LABELS[best.verdict][language],
  });
  return (
    <Row gap="xs">
      <Avatar user={best.author} size="small" />
      <Text variant="caption" color="body" numberOfLines={1}>
        {verdictText}
      </Text>
      {otherCount > 0 && <Text variant="small" style={styles.unshrinkable}>{`+${otherCount}`}</Text>}
    </Row>
  );
}

const styles = StyleSheet.create({
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  inline: {
    marginLeft: 'auto',
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  placeLine: { flexDirection: 'row', flexShrink: 1 },
  unshrinkable: { flexShrink: 0 },
});
