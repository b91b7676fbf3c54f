import { CUISINE_LABELS, endpoints, type Position } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, useGridCellWidth } from '../../components/Layout';
import { Photo, PhotoScrim } from '../../components/Photo';
import { Section } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { radius, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useAppDispatch } from '../../data/store';
import { updateFilters } from '../../data/store/search';
import { useLanguage } from '../../i18n/useLanguage';
import { useFilters } from '../filters/useFilters';

const TILE_HEIGHT = 88;

export function CuisineTiles({ position }: { position: Position }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const tileWidth = useGridCellWidth();
  const cuisines = useApiQuery(endpoints.listNearbyCuisines, {
    query: { ...position, radius: useFilters().radius },
  }).data?.items;
  if (!cuisines?.length) return null;
  return (
    <Section title={t('search.byCuisine')}>
      <Row wrap>
        {cuisines.map((item) => (
          <Touchable
            key={item.cuisine}
            onPress={() => dispatch(updateFilters({ cuisine: item.cuisine }))}
            style={styles.tile}
          >
            <Photo source={item} width={tileWidth} height={TILE_HEIGHT} />
            <PhotoScrim style={styles.scrim}>
              <Text variant="tile" numberOfLines={2}>
                {CUISINE_LABELS[item.cuisine][language]}
              </Text>
            </PhotoScrim>
          </Touchable>
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.photo, overflow: 'hidden' },
  scrim: { paddingTop: space.lg, paddingHorizontal: space.sm, paddingBottom: space.xs },
});
