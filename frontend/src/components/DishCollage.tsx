import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import collageImage from '../../assets/welcome.jpg';
import { colors } from './tokens';

/** Decorative dishes that fade into the page below. */
export function DishCollage({ style }: { style: StyleProp<ViewStyle> }) {
  return (
    <View style={style}>
      <Image aria-hidden source={collageImage} contentFit="cover" style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[colors.backdrop, colors.clear, colors.clear, colors.page]}
        locations={[0, 0.18, 0.55, 0.97]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
