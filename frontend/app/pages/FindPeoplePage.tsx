import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, PageScroll, PageSection } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { SearchField } from '../../src/components/SearchField';
import { useDebouncedText } from '../../src/data/useDebouncedText';
import { PeopleResults } from '../../src/features/follows/PeopleResults';

export function FindPeoplePage() {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const queryText = useDebouncedText(text);
  return (
    <Page>
      <PageHeader title={t('people.find')} />
      <PageSection>
        <SearchField label={t('people.searchLabel')} value={text} onChangeText={setText} />
      </PageSection>
      <PageScroll>
        <PeopleResults text={queryText} />
      </PageScroll>
    </Page>
  );
}
