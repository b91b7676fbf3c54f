import { endpoints } from '@platazo/contract';
import { Page } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallbackPage } from '../../src/components/QueryState';
import { useApiQuery } from '../../src/data/queries/useApiQuery';
import { useIsOwnUser } from '../../src/data/store';
import { ProfileContent } from '../../src/features/profile/ProfileContent';
import { ProfileMenu } from '../../src/features/profile/ProfileMenu';
import { ShareButton } from '../../src/features/sharing/ShareButton';
import { useShare } from '../../src/features/sharing/useShare';
import type { PageProps } from '../../src/navigation/routes';

export function ProfilePage({ route }: PageProps<'Profile'>) {
  const { id } = route.params;
  const { shareProfile } = useShare();
  const isOwn = useIsOwnUser(id);
  const query = useApiQuery(endpoints.getProfile, { params: { id } });
  const profile = query.data;
  if (!profile) return <QueryFallbackPage query={query} skeleton="profile" />;
  return (
    <Page>
      <PageHeader>
        <ShareButton onPress={() => shareProfile(profile)} />
        {!isOwn && <ProfileMenu profile={profile} />}
      </PageHeader>
      <ProfileContent profile={profile} />
    </Page>
  );
}
