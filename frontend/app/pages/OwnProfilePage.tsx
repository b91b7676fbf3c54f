import { endpoints, ERRORS } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../src/components/IconButton';
import { Notice } from '../../src/components/Notice';
import { Page, PageScroll } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallback } from '../../src/components/QueryState';
import { useApiQuery } from '../../src/data/queries/useApiQuery';
import { useMember } from '../../src/data/store';
import { ReportsEntry } from '../../src/features/moderation/ReportsEntry';
import { ProfileContent } from '../../src/features/profile/ProfileContent';
import { ShareButton } from '../../src/features/sharing/ShareButton';
import { useShare } from '../../src/features/sharing/useShare';
import { SignInPrompt } from '../../src/features/sign-in/SignInPrompt';
import { useLanguage } from '../../src/i18n/useLanguage';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function OwnProfilePage() {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { shareProfile } = useShare();
  const member = useMember();
  const query = useApiQuery(endpoints.getProfile, member && { params: { id: member.id } });
  return (
    <Page>
      <PageHeader isTab title={t('tabs.OwnProfile')}>
        {member && <ShareButton onPress={() => shareProfile(member)} />}
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.openPage('Settings')}
        />
      </PageHeader>
      {query.data ? (
        <ProfileContent profile={query.data}>
          {member?.isHidden && <Notice icon="eye-off-outline" message={ERRORS.account_hidden[language]} />}
          {member?.role === 'moderator' && <ReportsEntry />}
        </ProfileContent>
      ) : (
        <PageScroll>
          {member ? (
            <QueryFallback query={query} skeleton="profile" />
          ) : (
            <SignInPrompt icon="podium" title={t('profile.guestTitle')} message={t('profile.guestMessage')} />
          )}
        </PageScroll>
      )}
    </Page>
  );
}
