import { CameraView, type CameraType } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FullScreenOverlay } from '../../components/FullScreenOverlay';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { FieldError } from '../../components/TextField';
import { colors, radius, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useWrite } from '../../components/useWrite';
import { SaveToLibrarySwitch } from './SaveToLibrarySwitch';
import { photoFrameStyles, usePhotoFrame } from './usePhotoFrame';

const SHUTTER_SIZE = 72;

export function CameraOverlay({
  onCapture,
  onClose,
}: {
  onCapture: (uri: string) => Promise<void>;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const frame = usePhotoFrame();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('back');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [status, setStatus] = useState<'starting' | 'ready' | 'failed'>('starting');

  const capture = useWrite(async () => {
    const picture = await cameraRef.current?.takePictureAsync();
    if (picture) await onCapture(picture.uri);
  });

  return (
    <FullScreenOverlay title={t('photo.cameraTitle')} footer={<SaveToLibrarySwitch />} onClose={onClose}>
      <View style={photoFrameStyles.stage}>
        <View style={[photoFrameStyles.frame, frame]}>
          <CameraView
            ref={cameraRef}
            facing={facing}
            flash={isFlashOn ? 'on' : 'off'}
            onCameraReady={() => setStatus('ready')}
            onMountError={() => setStatus('failed')}
            style={frame}
          />
        </View>
        {status === 'failed' && <FieldError message={t('photo.cameraFailed')} />}
        <Row gap="xxl">
          <IconButton
            icon={isFlashOn ? 'flash' : 'flash-off-outline'}
            label={isFlashOn ? t('photo.flashOff') : t('photo.flashOn')}
            onPress={() => setIsFlashOn(!isFlashOn)}
          />
          <Touchable
            hasHaptic
            aria-label={t('photo.shutter')}
            disabled={status !== 'ready' || capture.isPending}
            onPress={capture.run}
            style={styles.shutterRing}
          >
            <View style={styles.shutter} />
          </Touchable>
          <IconButton
            icon="camera-reverse-outline"
            label={t('photo.flip')}
            onPress={() => setFacing(facing === 'back' ? 'front' : 'back')}
          />
        </Row>
      </View>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  shutterRing: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.figure,
  },
  shutter: { flex: 1, borderRadius: radius.round, backgroundColor: colors.title },
});
