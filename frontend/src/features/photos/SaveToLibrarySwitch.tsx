import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/MenuRow';
import { useSettingsPrompt } from '../../components/useSettingsPrompt';
import { useWrite } from '../../components/useWrite';
import { useServices } from '../../data/services';
import { useAppSelector } from '../../data/store';
import { updatePreferences } from '../../data/store/preferences';

export function SaveToLibrarySwitch() {
  const { t } = useTranslation();
  const { device, store } = useServices();
  const offerSettings = useSettingsPrompt();
  const isEnabled = useAppSelector((state) => state.preferences.savesPhotosToLibrary);

  const change = useWrite(async (savesPhotosToLibrary: boolean) => {
    if (!savesPhotosToLibrary || (await device.photoAccess.requestLibraryWriteAccess())) {
      store.dispatch(updatePreferences({ savesPhotosToLibrary }));
      return;
    }
    await offerSettings(t('photo.libraryDeniedTitle'), t('photo.libraryDeniedMessage'));
  });
  return (
    <SwitchRow icon="download-outline" label={t('photo.saveCopy')} value={isEnabled} onChange={change.run} />
  );
}
