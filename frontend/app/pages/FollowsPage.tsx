import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { EmptyState } from '../../src/components/EmptyState';
import { IconButton } from '../../src/components/IconButton';
import { Page } from '../../src/components/Page';
import { PagedList } from '../../src/components/PagedList';
import { PageHeader } from '../../src/components/PageHeader';
import { usePagedQuery } from '../../src/data/queries/usePagedQuery';
import { UserRow } from '../../src/features/follows/UserRow';
import type { PageProps } from '../../src/navigation/routes';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function FollowsPage({ route }: PageProps<'Followers' | 'Following'>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showsFollowers = route.name === 'Followers';
  const query = usePagedQuery(showsFollowers ? endpoints.listFollowers : endpoints.listFollowing, {
    params: { id: route.params.id },
    query: {},
  });
  const findPeople = { label: t('people.find'), onPress: () => navigation.openPage('FindPeople') };
  return (
    <Page>
      <PageHeader title={showsFollowers ? t('follow.followers') : t('follow.following')}>
        <IconButton icon="person-add-outline" {...findPeople} />
      </PageHeader>
      <PagedList
        query={query}
        skeleton="lines"
        renderItem={({ item }) => <UserRow user={item} />}
        empty={
          <EmptyState icon="people-outline" title={t('follow.nobody')}>
            <Button variant="secondary" {...findPeople} />
          </EmptyState>
        }
      />
    </Page>
  );
}
