import { useTranslation } from 'react-i18next';
import { Chip } from '../../src/components/Chip';
import { IconButton } from '../../src/components/IconButton';
import { Logo } from '../../src/components/Logo';
import { Page, PageSection } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { Segments } from '../../src/components/Segments';
import { useMember } from '../../src/data/store';
import { ActivityButton } from '../../src/features/activity/ActivityButton';
import { CommunityFeed } from '../../src/features/feed/CommunityFeed';
import { FollowingFeed } from '../../src/features/feed/FollowingFeed';
import { useFeedMode } from '../../src/features/feed/useFeedMode';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function FeedPage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isMember = useMember() !== null;
  const { mode, setMode } = useFeedMode();
  return (
    <Page>
      <PageHeader isTab title={<Logo />}>
        {isMember ? (
          <>
            <IconButton
              icon="bookmarks-outline"
              label={t('lists.title')}
              onPress={() => navigation.openPage('Lists')}
            />
            <ActivityButton />
          </>
        ) : (
          <Chip isSelected label={t('signIn.shortTitle')} onPress={() => navigation.openPage('SignIn')} />
        )}
      </PageHeader>
      {isMember && (
        <PageSection>
          <Segments
            value={mode}
            onChange={setMode}
            options={[
              { value: 'following', label: t('follow.following') },
              { value: 'community', label: t('feed.community') },
            ]}
          />
        </PageSection>
      )}
      {mode === 'following' ? <FollowingFeed /> : <CommunityFeed />}
    </Page>
  );
}
