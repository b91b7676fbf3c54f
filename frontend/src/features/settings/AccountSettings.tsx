import { endpoints, type Account } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import { MenuRow } from '../../components/MenuRow';
import { Panel } from '../../components/Panel';
import { Section } from '../../components/SectionHeading';
import { useWrite } from '../../components/useWrite';
import { useServices } from '../../data/services';
import { selectOwnDrafts, useAppSelector } from '../../data/store';
import { deleteDraft } from '../../data/store/drafts';
import { endSession } from '../../data/store/session';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAccountActions } from '../sign-in/useAccountActions';

function useDeleteAccount() {
  const { t } = useTranslation();
  const { api, store } = useServices();
  const { requestConfirmation } = useFeedback();
  const questions = [
    {
      title: t('settings.deleteTitle'),
      message: t('settings.deleteMessage'),
      confirmLabel: t('common.continue'),
    },
    {
      title: t('settings.deleteFinalTitle'),
      message: t('settings.deleteFinalMessage'),
      confirmLabel: t('settings.deleteConfirm'),
    },
  ];
  return useWrite(async () => {
    for (const question of questions) {
      if (!(await requestConfirmation({ ...question, isDestructive: true }))) return;
    }
    await api.call(endpoints.deleteAccount, {});
    for (const draft of selectOwnDrafts(store.getState())) store.dispatch(deleteDraft(draft.id));
    store.dispatch(endSession({ hasExpired: false }));
  });
}

export function AccountSettings({ account }: { account: Account }) {
  const { t } = useTranslation();
  const { api, device } = useServices();
  const { requestConfirmation } = useFeedback();
  const { signOut } = useAccountActions();
  const navigation = useAppNavigation();
  const draftCount = useAppSelector(selectOwnDrafts).length;
  const deleteAccount = useDeleteAccount();

  const exportData = useWrite(async () => {
    const data = await api.call(endpoints.exportAccountData, {});
    await device.shareSheet.exportJsonFile('platazo.json', JSON.stringify(data, null, 2));
  });

  const confirmSignOut = useWrite(async (scope: 'device' | 'everywhere') => {
    const draftWarning = {
      title: t('settings.signOutTitle'),
      message: t('settings.unsentDrafts', { count: draftCount }),
      confirmLabel: t('settings.signOut'),
    };
    if (draftCount > 0 && !(await requestConfirmation(draftWarning))) return;
    if (scope === 'everywhere') await api.call(endpoints.deleteAllSessions, {});
    signOut();
  });

  return (
    <Section title={t('settings.account')}>
      <Panel layout="menu">
        <MenuRow
          icon="person-outline"
          label={t('profile.edit')}
          onPress={() => navigation.openPage('EditProfile')}
        />
        <MenuRow
          icon="ban-outline"
          label={t('block.listTitle')}
          onPress={() => navigation.openPage('BlockedUsers')}
        />
        <MenuRow icon="cloud-download-outline" label={t('settings.export')} onPress={exportData.run} />
        <MenuRow
          icon="log-out-outline"
          label={t('settings.signOut')}
          description={account.email ?? account.phone ?? undefined}
          onPress={() => confirmSignOut.run('device')}
        />
        <MenuRow
          icon="phone-portrait-outline"
          label={t('settings.signOutEverywhere')}
          description={t('settings.signOutEverywhereHint')}
          onPress={() => confirmSignOut.run('everywhere')}
        />
        <MenuRow
          isDestructive
          icon="trash-outline"
          label={t('settings.delete')}
          onPress={deleteAccount.run}
        />
      </Panel>
    </Section>
  );
}
