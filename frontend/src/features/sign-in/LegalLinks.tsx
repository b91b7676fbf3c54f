import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Layout';
import { TextButton } from '../../components/TextButton';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Row gap="xl" style={styles.links}>
      <TextButton
        color="muted"
        label={t('legal.terms')}
        onPress={() => navigation.openPage('Legal', { name: 'terms' })}
      />
      <TextButton
        color="muted"
        label={t('legal.privacy')}
        onPress={() => navigation.openPage('Legal', { name: 'privacy' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
