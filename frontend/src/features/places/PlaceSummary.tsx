import { joinDetails, type Place } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useDistanceLabel } from '../area/useArea';
import { MiniMap } from '../map/MiniMap';
import { DirectionsButton } from './DirectionsButton';

export function PlaceSummary({ place }: { place: Place }) {
  const { t } = useTranslation();
  const distance = useDistanceLabel(place);
  return (
    <>
      <Text role="heading" variant="title">
        {place.name}
      </Text>
      <Row wrap>
        <Icon name="location" />
        <Column style={styles.address}>
          {place.address !== '' && (
            <Text variant="label" color="title">
              {place.address}
            </Text>
          )}
          <Text variant="caption">{joinDetails(`${place.postalCode} ${place.city}`.trim(), distance)}</Text>
        </Column>
        <DirectionsButton place={place} />
      </Row>
      <MiniMap position={place} />
      <SectionHeading title={t('common.dishCount', { count: place.dishCount })} note={t('place.byScore')} />
    </>
  );
}

const styles = StyleSheet.create({ address: { flexGrow: 1, flexBasis: 130 } });
