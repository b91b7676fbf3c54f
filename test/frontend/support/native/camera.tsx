// Stands in for expo-camera.
import { useImperativeHandle } from 'react';
import { View } from 'react-native';

export const takePictureAsync = jest.fn();

export const Camera = { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) };

export function CameraView({ ref, ...props }: any) {
  useImperativeHandle(ref, () => ({ takePictureAsync }));
  return <View testID="camera-preview" {...props} />;
}
