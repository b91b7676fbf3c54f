import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ActivityButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useApiQuery(endpoints.countUnreadActivity, {}).data?.unreadCount;
  return (
    <IconButton
      icon="notifications-outline"
      label={t('activity.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.openPage('Activity')}
    />
  );
}
