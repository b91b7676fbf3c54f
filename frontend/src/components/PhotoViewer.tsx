import { PHOTO_ASPECT_RATIO } from '@platazo/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';
import { FullScreenOverlay } from './FullScreenOverlay';
import { useContentWidth } from './Layout';
import { Photo, type PhotoSource } from './Photo';
import { space } from './tokens';

// Long enough for a short flick to reach the next photo, and too short for a usual one to skip it.
const SNAP_MOMENTUM_SECONDS = 0.12;

interface PhotoCarouselProps {
  photos: PhotoSource[];
  height: number;
  initialIndex?: number;
  onIndexChange: (index: number) => void;
  /** Wraps each photo, for example in a button. */
  renderPhoto?: (photo: ReactElement, index: number) => ReactElement;
}

export function PhotoCarousel({
  photos,
  height,
  initialIndex,
  onIndexChange,
  renderPhoto,
}: PhotoCarouselProps) {
  const width = useContentWidth();
  return (
    <Carousel
      data={photos}
      itemSize={width}
      loop={false}
      defaultIndex={initialIndex}
      renderWindowSize={3}
      // The default mode undoes a drag of any length that ends at rest.
      snapMode="nearest"
      snapMomentum={SNAP_MOMENTUM_SECONDS}
      style={{ width, height }}
      // Leaves vertical drags to the page.
      onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-space.md, space.md])}
      onSnapToItem={onIndexChange}
      renderItem={({ item, index }) => {
        const photo = <Photo source={item} width={width} height={height} borderRadius={0} />;
        return renderPhoto ? renderPhoto(photo, index) : photo;
      }}
    />
  );
}

export function PhotoViewer({
  photos,
  initialIndex = 0,
  onClose,
}: {
  photos: PhotoSource[];
  initialIndex?: number;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const height = useContentWidth() / PHOTO_ASPECT_RATIO;
  return (
    <FullScreenOverlay
      title={t('photo.position', { position: index + 1, total: photos.length })}
      onClose={onClose}
    >
      <View style={styles.stage}>
        <PhotoCarousel photos={photos} height={height} initialIndex={initialIndex} onIndexChange={setIndex} />
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, justifyContent: 'center' } });
