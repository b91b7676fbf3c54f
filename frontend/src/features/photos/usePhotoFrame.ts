import { PHOTO_ASPECT_RATIO } from '@platazo/contract';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useContentWidth } from '../../components/Layout';
import { colors, radius, space } from '../../components/tokens';
import type { Size } from './crop-geometry';

// Leaves room for the header and the controls.
const MAX_HEIGHT_FRACTION = 0.58;

/** The 4:5 frame of the camera and the cropper. */
export function usePhotoFrame(): Size {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const width = Math.min(useContentWidth() - 2 * space.gutter, maxHeight * PHOTO_ASPECT_RATIO);
  return { width, height: width / PHOTO_ASPECT_RATIO };
}

export const photoFrameStyles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
  },
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.edgeFeatured,
    backgroundColor: colors.panel,
  },
});
