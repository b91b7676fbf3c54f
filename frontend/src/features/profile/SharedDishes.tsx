import { endpoints, VERDICT_LABELS, type Profile, type Verdict } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row, ScrollingRow } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Photo } from '../../components/Photo';
import { Section } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { VERDICT_APPEARANCES } from '../../components/Verdict';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useMember } from '../../data/store';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppNavigation } from '../../navigation/useAppNavigation';

function VerdictLine({ name, verdict }: { name: string; verdict: Verdict }) {
  const { icon, color } = VERDICT_APPEARANCES[verdict];
  return (
    <Row gap="xs">
      <Text variant="caption" numberOfLines={1}>
        {name}
      </Text>
      <Icon name={icon} size={13} color={color} />
      <Text variant="small" color={color} style={styles.verdict}>
        {VERDICT_LABELS[verdict][useLanguage()]}
      </Text>
    </Row>
  );
}

export function SharedDishes({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const items = useApiQuery(endpoints.listSharedDishes, useMember() && { params: { id: profile.id } }).data
    ?.items;
  if (!items?.length) return null;
  return (
    <Section title={t('profile.sharedDishes')}>
      <ScrollingRow>
        {items.map(({ dish, viewerVerdict, userVerdict }) => (
          <Touchable key={dish.id} onPress={() => navigation.openPage('Dish', { id: dish.id })}>
            <Panel layout="row" style={styles.card}>
              <Photo source={dish} width={52} />
              <Column fill>
                <Text variant="label" color="title" numberOfLines={1}>
                  {dish.name}
                </Text>
                <VerdictLine name={t('profile.you')} verdict={viewerVerdict} />
                <VerdictLine name={profile.displayName} verdict={userVerdict} />
              </Column>
            </Panel>
          </Touchable>
        ))}
      </ScrollingRow>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { width: 264 }, verdict: { flexShrink: 0 } });
