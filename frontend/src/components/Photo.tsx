import {
  getSizedPhotoUrl,
  PHOTO_ASPECT_RATIO,
  PHOTO_SIZES,
  PHOTO_WIDTHS,
  type PhotoSize,
} from '@platazo/contract';
import { Image, type ImageStyle } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewProps } from 'react-native';
import { Icon } from './Icon';
import { colors, radius, space } from './tokens';

// Mild upscaling is invisible on a dense screen and saves a much larger download.
const MAX_UPSCALE = 1.25;

export interface PhotoSource {
  photoUrl: string | null;
  photoThumbhash?: string | null;
}

function selectPhotoSize(width: number): PhotoSize {
  const pixelWidth = PixelRatio.getPixelSizeForLayoutSize(width);
  return PHOTO_SIZES.find((size) => PHOTO_WIDTHS[size] * MAX_UPSCALE >= pixelWidth) ?? 'large';
}

interface PhotoProps {
  source: PhotoSource;
  width: number;
  /** Defaults to 4:5. */
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ImageStyle>;
}

/** A server photo, loaded at the size it is drawn. The surrounding control provides its label. */
export function Photo({ source, width, height, borderRadius = radius.photo, style }: PhotoProps) {
  const frameStyle = [
    styles.frame,
    { width, height: height ?? width / PHOTO_ASPECT_RATIO, borderRadius },
    style,
  ];
  if (!source.photoUrl) {
    return (
      <View style={[frameStyle, styles.missing]}>
        <Icon name="restaurant-outline" size={Math.min(48, width / 2.5)} color="muted" />
      </View>
    );
  }
  return (
    <Image
      aria-hidden
      source={getSizedPhotoUrl(source.photoUrl, selectPhotoSize(width))}
      placeholder={source.photoThumbhash ? { thumbhash: source.photoThumbhash } : undefined}
      placeholderContentFit="cover"
      contentFit="cover"
      cachePolicy="memory-disk"
      pointerEvents="none"
      style={frameStyle}
    />
  );
}

/** Darkens the bottom of a photo so that the text on it stays readable. Touches outside its children pass through. */
export function PhotoScrim({ children, style }: ViewProps) {
  return (
    <View style={[styles.scrim, style]}>
      <LinearGradient
        colors={[colors.clear, colors.backdrop, colors.scrim]}
        locations={[0, 0.36, 1]}
        style={styles.gradient}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.tile },
  missing: { alignItems: 'center', justifyContent: 'center' },
  scrim: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: space.xxl,
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  gradient: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
