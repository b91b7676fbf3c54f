import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Entrance } from '../../components/Entrance';
import { TextButton } from '../../components/TextButton';
import { colors, radius, space } from '../../components/tokens';

export function NewDishesPill({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Entrance style={styles.container}>
      <TextButton
        icon="arrow-up"
        color="onGold"
        label={t('feed.newDishes')}
        onPress={onPress}
        style={styles.pill}
      />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: space.sm, alignSelf: 'center' },
  pill: { paddingHorizontal: space.lg, borderRadius: radius.round, backgroundColor: colors.figure },
});
