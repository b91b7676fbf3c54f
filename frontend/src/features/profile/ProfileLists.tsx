import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '../../components/MenuRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/SectionHeading';
import { usePagedQuery } from '../../data/queries/usePagedQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../lists/ListRow';

const SHOWN_LIST_COUNT = 3;

export function ProfileLists({ userId, isOwn }: { userId: string; isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const lists = usePagedQuery(endpoints.listUserLists, { params: { id: userId }, query: {} }).items;
  if (!lists || (lists.length === 0 && !isOwn)) return null;

  const openAllLists = () =>
    isOwn ? navigation.openPage('Lists') : navigation.openPage('UserLists', { id: userId });
  return (
    <Section
      title={t('lists.title')}
      action={
        isOwn || lists.length > SHOWN_LIST_COUNT
          ? { label: t('common.seeAll'), onPress: openAllLists }
          : undefined
      }
    >
      {lists.slice(0, SHOWN_LIST_COUNT).map((list) => (
        <ListRow key={list.id} list={list} />
      ))}
      {lists.length === 0 && (
        <Panel layout="menu">
          <MenuRow icon="add-circle-outline" label={t('lists.noListsTitle')} onPress={openAllLists} />
        </Panel>
      )}
    </Section>
  );
}
