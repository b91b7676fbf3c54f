import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../src/components/IconButton';
import { Page, PageScroll } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallback } from '../../src/components/QueryState';
import { useApiQuery } from '../../src/data/queries/useApiQuery';
import { useMember } from '../../src/data/store';
import { HiddenAccountNotice } from '../../src/features/moderation/HiddenAccountNotice';
import { ReportsEntry } from '../../src/features/moderation/ReportsEntry';
import { ProfileContent } from '../../src/features/profile/ProfileContent';
import { ShareButton } from '../../src/features/sharing/ShareButton';
import { useShare } from '../../src/features/sharing/useShare';
import { SignInPrompt } from '../../src/features/sign-in/SignInPrompt';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function OwnProfilePage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { shareProfile } = useShare();
  const member = useMember();
  const query = useApiQuery(endpoints.getProfile, member && { params: { id: member.id } });
  return (
    <Page>
      <PageHeader isTab title={t('tabs.OwnProfile')}>
        {member && !member.isHidden && <ShareButton onPress={() => shareProfile(member)} />}
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.openPage('Settings')}
        />
      </PageHeader>
      <HiddenAccountNotice />
      {query.data ? (
        <ProfileContent profile={query.data}>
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
