import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { FullScreenOverlay } from '../../components/FullScreenOverlay';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { clampTransform, computeCoverSize, computeCropRect, type CropTransform } from './crop-geometry';
import type { LocalImage } from './image-processing';
import { photoFrameStyles, usePhotoFrame } from './usePhotoFrame';

const BUTTON_ZOOM_FACTOR = 1.25;

interface CropperProps {
  image: LocalImage;
  isBusy: boolean;
  onCrop: (rect: ReturnType<typeof computeCropRect>) => void;
  onClose: () => void;
}

export function Cropper({ image, isBusy, onCrop, onClose }: CropperProps) {
  const { t } = useTranslation();
  const frame = usePhotoFrame();
  const coverSize = computeCoverSize(image, frame);
  const transform = useSharedValue<CropTransform>({ zoom: 1, offsetX: 0, offsetY: 0 });

  function adjustTransform(zoomFactor: number, deltaX: number, deltaY: number) {
    'worklet';
    const { zoom, offsetX, offsetY } = transform.get();
    transform.set(
      clampTransform(
        { zoom: zoom * zoomFactor, offsetX: offsetX + deltaX, offsetY: offsetY + deltaY },
        coverSize,
        frame,
      ),
    );
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan().onChange((event) => adjustTransform(1, event.changeX, event.changeY)),
    Gesture.Pinch().onChange((event) => adjustTransform(event.scaleChange, 0, 0)),
  );
  const imageStyle = useAnimatedStyle(() => {
    const { zoom, offsetX, offsetY } = transform.get();
    return { transform: [{ translateX: offsetX }, { translateY: offsetY }, { scale: zoom }] };
  });

  const confirmButton = (
    <Button
      icon="checkmark"
      label={t('photo.use')}
      isBusy={isBusy}
      onPress={() => onCrop(computeCropRect(image, frame, transform.get()))}
    />
  );
  return (
    <FullScreenOverlay title={t('photo.cropTitle')} footer={confirmButton} onClose={onClose}>
      <View style={photoFrameStyles.stage}>
        <GestureDetector gesture={gesture}>
          <View testID="crop-frame" collapsable={false} style={[photoFrameStyles.frame, frame]}>
            <Animated.View style={imageStyle}>
              <Image
                aria-hidden
                source={image.uri}
                allowDownscaling={false}
                pointerEvents="none"
                style={coverSize}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <Row gap="md">
          <IconButton
            icon="remove"
            label={t('photo.zoomOut')}
            onPress={() => adjustTransform(1 / BUTTON_ZOOM_FACTOR, 0, 0)}
          />
          <Text variant="caption" isCentered>
            {t('photo.cropHint')}
          </Text>
          <IconButton
            icon="add"
            label={t('photo.zoomIn')}
            onPress={() => adjustTransform(BUTTON_ZOOM_FACTOR, 0, 0)}
          />
        </Row>
      </View>
    </FullScreenOverlay>
  );
}
