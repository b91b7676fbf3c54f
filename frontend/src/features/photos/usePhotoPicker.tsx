import type { ActionCrop } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/Feedback';
import { useSettingsPrompt } from '../../components/useSettingsPrompt';
import { useServices } from '../../data/services';
import { CameraOverlay } from './CameraOverlay';
import { Cropper } from './Cropper';
import { cropImage, prepareForCropping, type LocalImage } from './image-processing';

/** Takes or picks a photo, crops it to 4:5 and passes the JPEG to `onPicked`. The caller renders `overlay`. */
export function usePhotoPicker(onPicked: (uri: string) => Promise<void> | void) {
  const { t } = useTranslation();
  const { device, store } = useServices();
  const { showToast } = useFeedback();
  const offerSettings = useSettingsPrompt();
  const [step, setStep] = useState<'camera' | 'crop' | null>(null);
  const [sourceImage, setSourceImage] = useState<LocalImage | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const closeStep = () => setStep(null);

  async function runStep(operation: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    setHasFailed(false);
    await operation().catch(() => {
      setHasFailed(true);
      closeStep();
    });
    setIsBusy(false);
  }

  async function startCropping(uri: string): Promise<void> {
    setSourceImage(await prepareForCropping(uri));
    setStep('crop');
  }

  async function openCamera(): Promise<void> {
    if (await device.photoAccess.requestCameraAccess()) return setStep('camera');
    await offerSettings(t('photo.cameraDeniedTitle'), t('photo.cameraDeniedMessage'));
  }

  // The system picker needs no permission on either platform.
  async function openLibrary(): Promise<void> {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (assets?.[0]) await startCropping(assets[0].uri);
  }

  async function handleCapture(uri: string): Promise<void> {
    if (store.getState().preferences.savesPhotosToLibrary) {
      device.photoAccess
        .saveToLibrary(uri)
        .catch(() => showToast({ isError: true, message: t('photo.copyFailed') }));
    }
    await startCropping(uri);
  }

  async function finishCropping(image: LocalImage, rect: ActionCrop['crop']): Promise<void> {
    await onPicked((await cropImage(image.uri, rect)).uri);
    closeStep();
  }

  return {
    isBusy,
    error: hasFailed ? t('photo.failed') : undefined,
    cameraAction: { icon: 'camera', label: t('photo.camera'), onPress: () => runStep(openCamera) } as const,
    libraryAction: {
      icon: 'images',
      label: t('photo.library'),
      onPress: () => runStep(openLibrary),
    } as const,
    cropAction:
      sourceImage !== null &&
      ({ icon: 'crop', label: t('photo.adjustCrop'), onPress: () => setStep('crop') } as const),
    overlay: (
      <>
        {step === 'camera' && (
          <CameraOverlay onCapture={(uri) => runStep(() => handleCapture(uri))} onClose={closeStep} />
        )}
        {step === 'crop' && sourceImage && (
          <Cropper
            image={sourceImage}
            isBusy={isBusy}
            onCrop={(rect) => runStep(() => finishCropping(sourceImage, rect))}
            onClose={closeStep}
          />
        )}
      </>
    ),
  };
}
