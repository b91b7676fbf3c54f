import { endpoints } from '@platazo/contract';
import { Page } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallbackPage, StaleDataNotice } from '../../src/components/QueryState';
import { useApiQuery } from '../../src/data/queries/useApiQuery';
import { useMember } from '../../src/data/store';
import { ListContent } from '../../src/features/lists/ListContent';
import { ListHeaderActions } from '../../src/features/lists/ListHeaderActions';
import { SaveListButton } from '../../src/features/lists/SaveListButton';
import type { PageProps } from '../../src/navigation/routes';

export function ListPage({ route }: PageProps<'List'>) {
  const member = useMember();
  const query = useApiQuery(endpoints.getList, { params: { id: route.params.id } });
  const list = query.data;
  if (!list) return <QueryFallbackPage query={query} skeleton="rows" />;
  return (
    <Page footer={list.ownerId !== member?.id && <SaveListButton list={list} />}>
      <PageHeader>
        <ListHeaderActions list={list} />
      </PageHeader>
      <ListContent list={list} notice={<StaleDataNotice query={query} />} />
    </Page>
  );
}
