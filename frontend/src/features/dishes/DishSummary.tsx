import { joinDetails, type Dish } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Deferred } from '../../components/Deferred';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../components/useDisclosure';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useDistanceLabel } from '../area/useArea';
import { AddToListSheet } from '../lists/AddToListSheet';
import { DirectionsButton } from '../places/DirectionsButton';
import { AddToPodiumButton } from '../podium/AddToPodiumButton';
import { useMemberAction } from '../sign-in/useMemberAction';
import { DishFigures } from './DishFigures';

export function DishSummary({ dish }: { dish: Dish }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runAsMember = useMemberAction();
  const listSheet = useDisclosure();
  const { place } = dish;
  const distance = useDistanceLabel(place);
  return (
    <Column gap="sm">
      <Text role="heading" variant="title">
        {dish.name}
      </Text>
      <Row>
        <Touchable onPress={() => navigation.openPage('Place', { id: place.id })} style={styles.placeLink}>
          <Icon name="location" />
          <Column fill>
            <Text variant="label" color="title" numberOfLines={2}>
              {place.name}
            </Text>
            <Text variant="caption">{joinDetails(place.address || place.city, distance)}</Text>
          </Column>
        </Touchable>
        <DirectionsButton place={place} />
      </Row>
      <Deferred>
        {dish.reviewCount > 0 && <DishFigures dish={dish} />}
        <Row wrap>
          <Chip
            icon="bookmark-outline"
            label={t('lists.addDish')}
            onPress={() => runAsMember(listSheet.open)}
            style={styles.action}
          />
          <AddToPodiumButton dish={dish} style={styles.action} />
        </Row>
        {dish.dietTags.length > 0 && <Notice icon="leaf-outline" message={t('diet.advice')} />}
      </Deferred>
      {listSheet.isOpen && <AddToListSheet dish={dish} onClose={listSheet.close} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  placeLink: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  action: { flexGrow: 1 },
});
