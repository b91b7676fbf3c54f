import { endpoints, type Area } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Panel } from '../../components/Panel';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useDisclosure } from '../../components/useDisclosure';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useAppDispatch, useAppSelector } from '../../data/store';
import { updatePreferences } from '../../data/store/preferences';
import { AreaSearch } from './AreaSearch';
import { useAreaPosition } from './useArea';
import { useLocateMe } from './useLocateMe';

function AreaChooser({ onChosen }: { onChosen?: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function chooseArea(chosenArea: Area | null) {
    dispatch(updatePreferences({ chosenArea }));
    onChosen?.();
  }

  const locateMe = useLocateMe(() => chooseArea(null));
  return (
    <>
      <AreaSearch onSelect={chooseArea} />
      <Button
        variant="secondary"
        icon="navigate"
        label={t('area.useMyPosition')}
        isBusy={locateMe.isPending}
        onPress={locateMe.run}
      />
    </>
  );
}

/** Shows the current area and opens the sheet that changes it. */
export function AreaControl() {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const position = useAreaPosition();
  const chosenArea = useAppSelector((state) => state.preferences.chosenArea);
  const nearestArea = useApiQuery(
    endpoints.getNearestArea,
    position && !chosenArea ? { query: position } : null,
  ).data?.area;
  const fallbackLabel = position ? t('area.nearMe') : t('area.choose');
  const label = (chosenArea ?? nearestArea)?.name ?? fallbackLabel;

  return (
    <>
      <Chip
        kind="menu"
        icon={position && !chosenArea ? 'navigate' : 'location'}
        label={label}
        aria-label={t('area.label', { name: label })}
        onPress={sheet.open}
        style={styles.control}
      />
      {sheet.isOpen && (
        <Sheet isTall title={t('area.title')} onClose={sheet.close}>
          <AreaChooser onChosen={sheet.close} />
        </Sheet>
      )}
    </>
  );
}

/** Replaces nearby results when the device gives no position. */
export function AreaPrompt() {
  const { t } = useTranslation();
  return (
    <Panel isFeatured>
      <Text role="heading" variant="heading">
        {t('area.title')}
      </Text>
      <Text color="secondary">{t('area.prompt')}</Text>
      <AreaChooser />
    </Panel>
  );
}

const styles = StyleSheet.create({ control: { flexShrink: 1, maxWidth: 200 } });
