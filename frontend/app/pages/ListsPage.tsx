import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/Button';
import { Page, PageScroll, PageSection } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { Segments } from '../../src/components/Segments';
import { useDisclosure } from '../../src/components/useDisclosure';
import { ListFormSheet } from '../../src/features/lists/ListFormSheet';
import { OwnLists } from '../../src/features/lists/OwnLists';
import { SavedLists } from '../../src/features/lists/SavedLists';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';

export function ListsPage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const newListSheet = useDisclosure();
  const [tab, setTab] = useState<'own' | 'saved'>('own');
  return (
    <Page footer={tab === 'own' && <Button icon="add" label={t('lists.new')} onPress={newListSheet.open} />}>
      <PageHeader title={t('lists.title')} />
      <PageSection>
        <Segments
          value={tab}
          onChange={setTab}
          options={[
            { value: 'own', label: t('lists.own') },
            { value: 'saved', label: t('lists.saved') },
          ]}
        />
      </PageSection>
      {tab === 'own' ? (
        <PageScroll>
          <OwnLists />
        </PageScroll>
      ) : (
        <SavedLists />
      )}
      {newListSheet.isOpen && (
        <ListFormSheet
          onSaved={(list) => navigation.openPage('List', { id: list.id })}
          onClose={newListSheet.close}
        />
      )}
    </Page>
  );
}
