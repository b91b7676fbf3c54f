import { endpoints, type SuggestedUser } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useCoarseAreaQuery } from '../area/useArea';
import { UserRow } from './UserRow';

export function useSuggestedUsers() {
  return useApiQuery(endpoints.listSuggestedUsers, { query: useCoarseAreaQuery() });
}

export function SuggestedUserRow({ user }: { user: SuggestedUser }) {
  const { t } = useTranslation();
  return <UserRow user={user} detail={t(`suggestionReason.${user.reason}`, { count: user.reasonCount })} />;
}
