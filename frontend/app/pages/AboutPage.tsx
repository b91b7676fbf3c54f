import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Logo } from '../../src/components/Logo';
import { Page, PageScroll } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { Panel } from '../../src/components/Panel';
import { Section } from '../../src/components/SectionHeading';
import { Text } from '../../src/components/Text';
import { LegalLinks } from '../../src/features/sign-in/LegalLinks';

export function AboutPage() {
  const { t } = useTranslation();
  return (
    <Page>
      <PageHeader title={t('about.title')} />
      <PageScroll>
        <Panel isFeatured>
          <Logo />
          <Text variant="lead">{t('onboarding.tagline')}</Text>
          <Text>{t('about.purpose')}</Text>
          <Text variant="caption">{t('about.version', { version: Constants.expoConfig?.version })}</Text>
        </Panel>
        <Section title={t('about.credits')}>
          <Panel>
            <Text>{t('about.towns')}</Text>
            <Text>{t('about.places')}</Text>
            <Text>{t('about.map')}</Text>
            <Text>{t('about.art')}</Text>
            <Text>{t('about.fonts')}</Text>
          </Panel>
        </Section>
        <LegalLinks />
      </PageScroll>
    </Page>
  );
}
