import { endpoints } from '@platazo/contract';
import { Page } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { QueryFallbackPage } from '../../src/components/QueryState';
import { useApiQuery } from '../../src/data/queries/useApiQuery';
import { ListMap } from '../../src/features/map/ListMap';
import type { PageProps } from '../../src/navigation/routes';

export function ListMapPage({ route }: PageProps<'ListMap'>) {
  const query = useApiQuery(endpoints.getList, { params: { id: route.params.id } });
  if (!query.data) return <QueryFallbackPage query={query} skeleton="rows" />;
  return (
    <Page>
      <PageHeader title={query.data.title} />
      <ListMap items={query.data.items} />
    </Page>
  );
}
