import { useTranslation } from 'react-i18next';
import { useServices } from '../data/services';
import { useFeedback } from './Feedback';

/** Returns a function that explains a denied permission and offers the system settings. */
export function useSettingsPrompt() {
  const { t } = useTranslation();
  const { device } = useServices();
  const { requestConfirmation } = useFeedback();
  return async function offerSettings(title: string, message: string): Promise<void> {
    if (await requestConfirmation({ title, message, confirmLabel: t('common.openSettings') }))
      await device.system.openSettings();
  };
}
