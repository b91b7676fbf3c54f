import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../src/components/IconButton';
import { Column, Row } from '../../src/components/Layout';
import { Page, PageScroll, PageSection } from '../../src/components/Page';
import { Skeleton } from '../../src/components/Skeleton';
import { space } from '../../src/components/tokens';
import { AreaControl } from '../../src/features/area/AreaControl';
import { FilterChips } from '../../src/features/filters/FilterChips';
import { SharedSearchField } from '../../src/features/filters/SharedSearchField';
import { useMapAvailability } from '../../src/features/map/MapCanvas';
import { MapResults } from '../../src/features/map/MapResults';
import { useAreaCamera } from '../../src/features/map/useAreaCamera';

export function MapPage() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const availability = useMapAvailability();
  const { camera, moveCamera } = useAreaCamera();
  const [prefersList, setPrefersList] = useState(false);
  const showsList = prefersList || !availability.isAvailable;
  return (
    <Page isFullBleed>
      <View style={[styles.controls, { paddingTop: insets.top + space.md }]}>
        <PageSection>
          <Row>
            <Column fill>
              <SharedSearchField label={t('map.search')} />
            </Column>
            {availability.isAvailable && (
              <IconButton
                icon={showsList ? 'map-outline' : 'list'}
                label={showsList ? t('map.show') : t('map.showList')}
                onPress={() => setPrefersList(!prefersList)}
              />
            )}
          </Row>
          <FilterChips>
            <AreaControl />
          </FilterChips>
        </PageSection>
      </View>
      {camera ? (
        <MapResults
          camera={camera}
          showsList={showsList}
          availability={availability}
          onMoveCamera={moveCamera}
        />
      ) : (
        <PageScroll>
          <Skeleton shape="rows" />
        </PageScroll>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({ controls: { zIndex: 1, pointerEvents: 'box-none' } });
