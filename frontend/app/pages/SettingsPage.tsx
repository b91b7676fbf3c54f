import { useTranslation } from 'react-i18next';
import { MenuRow, SwitchRow } from '../../src/components/MenuRow';
import { Page, PageScroll } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { Panel } from '../../src/components/Panel';
import { Section } from '../../src/components/SectionHeading';
import { useAppDispatch, useAppSelector, useMember } from '../../src/data/store';
import { updatePreferences } from '../../src/data/store/preferences';
import { SaveToLibrarySwitch } from '../../src/features/photos/SaveToLibrarySwitch';
import { AccountSettings } from '../../src/features/settings/AccountSettings';
import { DietPreferences } from '../../src/features/settings/DietPreferences';
import { LanguageChoice } from '../../src/features/settings/LanguageChoice';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function SettingsPage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const member = useMember();
  const isHapticsEnabled = useAppSelector((state) => state.preferences.isHapticsEnabled);
  return (
    <Page>
      <PageHeader title={t('settings.title')} />
      <PageScroll>
        <Section title={t('settings.language')}>
          <LanguageChoice />
        </Section>
        {member && <DietPreferences account={member} />}
        <Section title={t('settings.device')}>
          <Panel layout="menu">
            <SwitchRow
              icon="pulse"
              label={t('settings.haptics')}
              value={isHapticsEnabled}
              onChange={(value) => dispatch(updatePreferences({ isHapticsEnabled: value }))}
            />
            {member && <SaveToLibrarySwitch />}
          </Panel>
        </Section>
        {member && <AccountSettings account={member} />}
        <Section title="Platazo">
          <Panel layout="menu">
            <MenuRow
              icon="information-circle-outline"
              label={t('about.title')}
              onPress={() => navigation.openPage('About')}
            />
            <MenuRow
              icon="document-text-outline"
              label={t('legal.terms')}
              onPress={() => navigation.openPage('Legal', { name: 'terms' })}
            />
            <MenuRow
              icon="lock-closed-outline"
              label={t('legal.privacy')}
              onPress={() => navigation.openPage('Legal', { name: 'privacy' })}
            />
            <MenuRow
              icon="mail-outline"
              label={t('legal.contact')}
              onPress={() => navigation.openPage('Legal', { name: 'contact' })}
            />
          </Panel>
        </Section>
      </PageScroll>
    </Page>
  );
}
