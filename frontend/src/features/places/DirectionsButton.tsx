import type { Place } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useFeedback } from '../../components/Feedback';
import { useServices } from '../../data/services';

export function DirectionsButton({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { showToast } = useFeedback();
  const reportMissingApp = () => showToast({ isError: true, message: t('place.noMapsApp') });
  return (
    <Chip
      icon="navigate"
      label={t('place.directions')}
      onPress={() => device.system.openDirections(place).catch(reportMissingApp)}
    />
  );
}
