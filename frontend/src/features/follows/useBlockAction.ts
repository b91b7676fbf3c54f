import { endpoints, type UserSummary } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import type { MenuRowProps } from '../../components/MenuRow';
import { useWrite } from '../../components/useWrite';
import { useServices } from '../../data/services';
import { useMemberAction } from '../sign-in/useMemberAction';

export function useBlockAction(user: UserSummary, onBlocked?: () => void): MenuRowProps {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const runAsMember = useMemberAction();
  const { handle } = user;

  const block = useWrite(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('block.title', { handle }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.call(endpoints.blockUser, { params: { id: user.id } });
    showToast({ message: t('block.done', { handle }) });
    onBlocked?.();
    void queryClient.invalidateQueries();
  });

  return { icon: 'ban-outline', label: t('block.action', { handle }), onPress: () => runAsMember(block.run) };
}
