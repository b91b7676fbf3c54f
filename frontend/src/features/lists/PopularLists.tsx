import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/SectionHeading';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useCoarseAreaQuery } from '../area/useArea';
import { ListRow } from './ListRow';

const SHOWN_LIST_COUNT = 4;

export function PopularLists() {
  const { t } = useTranslation();
  const lists = useApiQuery(endpoints.listPopularLists, { query: useCoarseAreaQuery() }).data?.items;
  if (!lists?.length) return null;
  return (
    <Section title={t('lists.popular')}>
      {lists.slice(0, SHOWN_LIST_COUNT).map((list) => (
        <ListRow key={list.id} list={list} />
      ))}
    </Section>
  );
}
