import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Photo, type PhotoSource } from '../../components/Photo';
import { Text } from '../../components/Text';
import { colors, MIN_TOUCH_SIZE, radius, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';

const PIN_SIZE = { idle: 46, selected: 60 };
const PLACE_MARKER_SIZE = 40;

interface PhotoPinProps {
  label: string;
  photo: PhotoSource;
  isSelected: boolean;
  onPress: () => void;
}

export function PhotoPin({ label, photo, isSelected, onPress }: PhotoPinProps) {
  const size = isSelected ? PIN_SIZE.selected : PIN_SIZE.idle;
  return (
    <Touchable testID="map-pin" aria-label={label} onPress={onPress}>
      <Photo
        source={photo}
        width={size}
        height={size}
        borderRadius={radius.round}
        style={isSelected ? styles.selectedPin : styles.pin}
      />
    </Touchable>
  );
}

export function ClusterPin({ placeCount, onPress }: { placeCount: number; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable aria-label={t('map.cluster', { placeCount })} onPress={onPress} style={styles.cluster}>
      <Text variant="button" allowFontScaling={false}>
        {placeCount}
      </Text>
    </Touchable>
  );
}

export function UserDot() {
  return <View style={styles.userDot} />;
}

/** A pin whose tip is at the center of its box. */
export function PlaceMarker() {
  return (
    <View style={styles.placeMarker}>
      <Icon name="location" size={PLACE_MARKER_SIZE} color="figure" />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { borderWidth: 2, borderColor: colors.edgeFocused },
  selectedPin: { borderWidth: 3, borderColor: colors.figure },
  cluster: {
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.primaryEdge,
    backgroundColor: colors.primary,
  },
  userDot: {
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.title,
    backgroundColor: colors.userPosition,
    pointerEvents: 'none',
  },
  placeMarker: { paddingBottom: PLACE_MARKER_SIZE, pointerEvents: 'none' },
});
