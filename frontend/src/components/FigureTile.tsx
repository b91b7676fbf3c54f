import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius, space } from './tokens';
import { Touchable } from './Touchable';

export function FigureTile({
  figure,
  label,
  onPress,
}: {
  figure: string | number;
  label: string;
  onPress?: () => void;
}) {
  const content = (
    <>
      <Text variant="heading" color="figure" numberOfLines={1}>
        {figure}
      </Text>
      <Text variant="caption" isCentered>
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.tile}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.tile}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.tile,
  },
});
