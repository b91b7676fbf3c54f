import { endpoints } from '@platazo/contract';
import { keepPreviousData } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryState';
import { SectionHeading } from '../../components/SectionHeading';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { SuggestedUserRow, useSuggestedUsers } from './suggestions';
import { UserRow } from './UserRow';

function MatchingPeople({ text }: { text: string }) {
  const { t } = useTranslation();
  const query = useApiQuery(
    endpoints.searchUsers,
    { query: { q: text } },
    { placeholderData: keepPreviousData },
  );
  if (!query.data) return <QueryFallback query={query} skeleton="lines" />;
  if (query.data.items.length === 0) {
    return <EmptyState icon="people-outline" title={t('people.noMatch')} message={t('people.searchHint')} />;
  }
  return query.data.items.map((user) => <UserRow key={user.id} user={user} />);
}

function SuggestedPeople() {
  const { t } = useTranslation();
  const query = useSuggestedUsers();
  if (!query.data) return <QueryFallback query={query} skeleton="lines" />;
  if (query.data.items.length === 0)
    return <EmptyState icon="people-outline" title={t('people.find')} message={t('people.searchHint')} />;
  return (
    <>
      <SectionHeading title={t('people.suggested')} />
      {query.data.items.map((user) => (
        <SuggestedUserRow key={user.id} user={user} />
      ))}
    </>
  );
}

export function PeopleResults({ text }: { text: string }) {
  return text === '' ? <SuggestedPeople /> : <MatchingPeople text={text} />;
}
