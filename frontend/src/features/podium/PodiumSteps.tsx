import { PHOTO_ASPECT_RATIO, type Dish, type Podium } from '@platazo/contract';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Column, Row, useContentWidth } from '../../components/Layout';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useOpenDish } from '../dish-cards/useOpenDish';

/** In drawing order, with the winner in the middle. */
const STEPS = [
  { position: 2, height: 46, edge: colors.silver, fill: colors.neutralBadge },
  { position: 1, height: 74, edge: colors.figure, fill: colors.podiumStep },
  { position: 3, height: 34, edge: colors.bronze, fill: colors.neutralBadge },
];

function StepDish({ dish, step, width }: { dish: Dish; step: (typeof STEPS)[number]; width: number }) {
  const openDish = useOpenDish(dish.id);
  return (
    <Touchable aria-label={`${step.position}. ${dish.name}`} onPress={openDish} style={styles.dish}>
      <Photo source={dish} width={width} style={[styles.photo, { borderColor: step.edge }]} />
      <Text variant="small" color="title" isCentered numberOfLines={1}>
        {dish.name}
      </Text>
    </Touchable>
  );
}

export function PodiumSteps({ podium }: { podium: Podium }) {
  const panelWidth = useContentWidth() - 2 * space.gutter - 2;
  const stepWidth = Math.floor((panelWidth - 2 * space.gutter - 2 * space.sm) / STEPS.length);
  return (
    <Row style={styles.steps}>
      {STEPS.map((step) => {
        const dish = podium.find((entry) => entry.position === step.position)?.dish;
        return (
          <Column key={step.position} gap="sm" style={{ width: stepWidth }}>
            {dish ? (
              <StepDish dish={dish} step={step} width={stepWidth} />
            ) : (
              <View style={[styles.vacancy, { aspectRatio: podium.length === 0 ? 1.5 : PHOTO_ASPECT_RATIO }]}>
                <Icon name="trophy-outline" size={24} color="edgeFocused" />
              </View>
            )}
            <LinearGradient
              colors={[step.fill, colors.panel]}
              style={[styles.step, { minHeight: step.height }]}
            >
              <Text aria-hidden variant="heading">
                {step.position}
              </Text>
            </LinearGradient>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  steps: { alignItems: 'flex-end', justifyContent: 'center', paddingTop: space.gutter },
  dish: { gap: 6 },
  photo: { borderWidth: 2 },
  vacancy: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
  step: {
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.photo,
    borderTopRightRadius: radius.photo,
  },
});
