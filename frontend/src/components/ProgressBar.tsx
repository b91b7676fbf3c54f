import { StyleSheet, View } from 'react-native';
import { colors, radius, type ColorName } from './tokens';

/** Fills the free width of a row. The text beside it carries its value. */
export function ProgressBar({ fraction, color = 'figure' }: { fraction: number; color?: ColorName }) {
  return (
    <View style={styles.track}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: radius.round, backgroundColor: colors.secondaryFill },
  bar: { height: 8, borderRadius: radius.round },
});
