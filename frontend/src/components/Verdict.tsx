import { VERDICT_LABELS, type Dish, type Verdict } from '@platazo/contract';
import { StyleSheet } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';
import { Badge, type BadgeTone } from './Badge';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import type { ColorName } from './tokens';

interface VerdictAppearance {
  icon: IconName;
  color: ColorName;
  tone: BadgeTone;
  countKey: keyof Dish['verdictCounts'];
}

export const VERDICT_APPEARANCES: Record<Verdict, VerdictAppearance> = {
  perfect: { icon: 'star', color: 'figure', tone: 'gold', countKey: 'perfect' },
  very_good: { icon: 'flame', color: 'flame', tone: 'flame', countKey: 'veryGood' },
  good: { icon: 'thumbs-up', color: 'secondary', tone: 'neutral', countKey: 'good' },
};

export const VERDICTS_BEST_FIRST: Verdict[] = ['perfect', 'very_good', 'good'];

export function VerdictBadge({ verdict }: { verdict: Verdict }) {
  const { icon, tone } = VERDICT_APPEARANCES[verdict];
  return <Badge icon={icon} tone={tone} label={VERDICT_LABELS[verdict][useLanguage()]} />;
}

export function VerdictCounts({ counts }: { counts: Dish['verdictCounts'] }) {
  const language = useLanguage();
  const entries = VERDICTS_BEST_FIRST.map((verdict) => ({
    ...VERDICT_APPEARANCES[verdict],
    label: VERDICT_LABELS[verdict][language],
  }));
  return (
    <Row
      accessible
      role="img"
      aria-label={entries.map(({ label, countKey }) => `${label}: ${counts[countKey]}`).join(', ')}
    >
      {entries.map(({ icon, color, countKey }) => (
        <Row key={countKey} style={styles.count}>
          <Icon name={icon} size={14} color={color} />
          <Text variant="label" color={color}>
            {counts[countKey]}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { gap: 3 } });
