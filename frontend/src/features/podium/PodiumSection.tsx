import type { Podium } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { space } from '../../components/tokens';
import { useDisclosure } from '../../components/useDisclosure';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EditPodiumSheet } from './EditPodiumSheet';
import { PodiumSteps } from './PodiumSteps';

export function PodiumSection({ podium, isOwn }: { podium: Podium; isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const editSheet = useDisclosure();
  const isEmpty = podium.length === 0;
  if (isEmpty && !isOwn) return null;

  const ownerAction = isEmpty
    ? { label: t('common.findDishes'), onPress: () => navigation.openTab('Search') }
    : { label: t('podium.edit'), onPress: editSheet.open };
  return (
    <Section title={t('podium.title')} action={isOwn ? ownerAction : undefined}>
      <Panel isFeatured layout="flush">
        {isEmpty && (
          <Column gap="xs" style={styles.invitation}>
            <Text variant="strong" isCentered>
              {t('podium.emptyTitle')}
            </Text>
            <Text variant="caption" isCentered>
              {t('podium.hint')}
            </Text>
          </Column>
        )}
        <PodiumSteps podium={podium} />
      </Panel>
      {editSheet.isOpen && <EditPodiumSheet podium={podium} onClose={editSheet.close} />}
    </Section>
  );
}

const styles = StyleSheet.create({ invitation: { paddingHorizontal: space.xl, paddingTop: space.lg } });
