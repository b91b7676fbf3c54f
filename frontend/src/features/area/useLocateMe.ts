import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import { useSettingsPrompt } from '../../components/useSettingsPrompt';
import { useWrite } from '../../components/useWrite';
import { useServices } from '../../data/services';
import type { LocationFix } from '../../device';
import { locateDevice } from './locate';

/** Locates the device at the user's request, and explains a failure. */
export function useLocateMe(onLocated: (fix: LocationFix) => void) {
  const { t } = useTranslation();
  const services = useServices();
  const { showToast } = useFeedback();
  const offerSettings = useSettingsPrompt();

  return useWrite(async () => {
    const fix = await locateDevice(services, { canPrompt: true });
    if (fix) return onLocated(fix);
    if (services.store.getState().location.status === 'timed_out') {
      return showToast({ isError: true, message: t('area.timedOut') });
    }
    await offerSettings(t('area.deniedTitle'), t('area.deniedMessage'));
  });
}
