import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageSection } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { Segments } from '../../src/components/Segments';
import { SelectChip } from '../../src/components/SelectChip';
import { AreaControl } from '../../src/features/area/AreaControl';
import { FilterChips } from '../../src/features/filters/FilterChips';
import { SharedSearchField, useSearchQueryText } from '../../src/features/filters/SharedSearchField';
import { useFilterControls } from '../../src/features/filters/useFilterControls';
import { SEARCH_SCOPES, SearchBody, type SearchScope } from '../../src/features/search/SearchBody';

export function SearchPage() {
  const { t } = useTranslation();
  const text = useSearchQueryText();
  const { radius } = useFilterControls();
  const [scope, setScope] = useState<SearchScope>('dishes');
  const scopeOptions = SEARCH_SCOPES.map((value) => ({ value, label: t(`searchScope.${value}`) }));
  return (
    <Page>
      <PageHeader isTab title={t('tabs.Search')}>
        <AreaControl />
      </PageHeader>
      <PageSection>
        <SharedSearchField label={t('search.prompt')} />
        {(text !== '' || scope !== 'dishes') && (
          <Segments kind="underlined" options={scopeOptions} value={scope} onChange={setScope} />
        )}
        {scope === 'dishes' && (
          <FilterChips>
            <SelectChip {...radius} />
          </FilterChips>
        )}
      </PageSection>
      <SearchBody text={text} scope={scope} />
    </Page>
  );
}
