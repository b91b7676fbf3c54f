import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { CountBadge } from '../../components/Badge';
import { MenuRow } from '../../components/MenuRow';
import { Panel } from '../../components/Panel';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function ReportsEntry() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openCount = useApiQuery(endpoints.countOpenReports, {}).data?.openCount ?? 0;
  return (
    <Panel layout="menu" isFeatured={openCount > 0}>
      <MenuRow
        icon="shield-checkmark-outline"
        label={t('moderation.title')}
        accessory={<CountBadge count={openCount} />}
        onPress={() => navigation.openPage('Reports')}
      />
    </Panel>
  );
}
