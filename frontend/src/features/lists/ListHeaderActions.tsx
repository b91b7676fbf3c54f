import { endpoints, type ListDetail } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { useFeedback } from '../../components/Feedback';
import { IconButton } from '../../components/IconButton';
import { useDisclosure } from '../../components/useDisclosure';
import { useWrite } from '../../components/useWrite';
import { useServices } from '../../data/services';
import { useIsOwnUser } from '../../data/store';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ContentMenu } from '../reporting/ContentMenu';
import { ShareButton } from '../sharing/ShareButton';
import { useShare } from '../sharing/useShare';
import { ListFormSheet } from './ListFormSheet';
import { useListActions } from './useListActions';

function OwnerMenu({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { requestConfirmation } = useFeedback();
  const navigation = useAppNavigation();
  const editSheet = useDisclosure();

  const deleteList = useWrite(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('lists.deleteTitle'),
      message: t('lists.deleteMessage', { title: list.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.call(endpoints.deleteList, { params: { id: list.id } });
    navigation.goBack();
    void queryClient.invalidateQueries();
  });

  return (
    <>
      <ActionMenu
        title={list.title}
        actions={[
          { icon: 'create-outline', label: t('lists.edit'), onPress: editSheet.open },
          { icon: 'trash-outline', label: t('lists.delete'), isDestructive: true, onPress: deleteList.run },
        ]}
      />
      {editSheet.isOpen && <ListFormSheet list={list} onClose={editSheet.close} />}
    </>
  );
}

export function ListHeaderActions({ list }: { list: ListDetail }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { requestConfirmation } = useFeedback();
  const { updateList } = useListActions();
  const { shareList } = useShare();
  const navigation = useAppNavigation();
  const isOwner = useIsOwnUser(list.ownerId);

  const share = useWrite(async () => {
    if (list.visibility === 'private') {
      const isConfirmed = await requestConfirmation({
        title: t('lists.makePublicTitle'),
        message: t('lists.makePublicMessage'),
        confirmLabel: t('lists.makePublic'),
      });
      if (!isConfirmed) return;
      await updateList(list.id, { visibility: 'public' });
    }
    shareList(list);
  });

  return (
    <>
      {device.MapView && list.items.length > 0 && (
        <IconButton
          icon="map-outline"
          label={t('map.show')}
          onPress={() => navigation.openPage('ListMap', { id: list.id })}
        />
      )}
      <ShareButton onPress={share.run} />
      {isOwner ? (
        <OwnerMenu list={list} />
      ) : (
        <ContentMenu title={list.title} targetType="list" targetId={list.id} actions={[]} />
      )}
    </>
  );
}
