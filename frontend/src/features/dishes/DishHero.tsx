import { CUISINE_LABELS, DIET_TAG_LABELS, joinDetails, type Dish, type Review } from '@platazo/contract';
import uniqBy from 'lodash/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Deferred } from '../../components/Deferred';
import { Row, useContentWidth } from '../../components/Layout';
import { Photo, PhotoScrim, type PhotoSource } from '../../components/Photo';
import { PhotoCarousel, PhotoViewer } from '../../components/PhotoViewer';
import { Text } from '../../components/Text';
import { space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useDisclosure } from '../../components/useDisclosure';
import { useLanguage } from '../../i18n/useLanguage';

/** The cover followed by the photos of the loaded reviews, under the dish's tags. */
export function DishHero({ dish, reviews = [] }: { dish: Dish; reviews: Review[] | undefined }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const width = useContentWidth();
  const viewer = useDisclosure();
  const [index, setIndex] = useState(0);
  const photos = uniqBy<PhotoSource>([dish, ...reviews], 'photoUrl').filter(
    (photo) => photo.photoUrl !== null,
  );

  return (
    <View style={styles.hero}>
      {photos.length === 0 ? (
        <Photo source={dish} width={width} height={width * 0.6} borderRadius={0} />
      ) : (
        <Deferred fallback={<Photo source={dish} width={width} height={width} borderRadius={0} />}>
          <PhotoCarousel
            photos={photos}
            height={width}
            onIndexChange={setIndex}
            renderPhoto={(photo, photoIndex) => (
              <Touchable
                aria-label={t('photo.view')}
                tabIndex={photoIndex === index ? 0 : -1}
                onPress={viewer.open}
              >
                {photo}
              </Touchable>
            )}
          />
        </Deferred>
      )}
      <PhotoScrim style={styles.scrim}>
        <Row wrap fill gap="xs">
          <Badge label={CUISINE_LABELS[dish.cuisine][language]} />
          {dish.dietTags.map((tag) => (
            <Badge
              key={tag}
              tone="diet"
              label={joinDetails(
                DIET_TAG_LABELS[tag][language],
                t('diet.dinerCount', { count: dish.dietTagCounts[tag] ?? 0 }),
              )}
            />
          ))}
        </Row>
        {photos.length > 1 && <Text variant="small" color="title">{`${index + 1} / ${photos.length}`}</Text>}
      </PhotoScrim>
      {viewer.isOpen && <PhotoViewer photos={photos} initialIndex={index} onClose={viewer.close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginHorizontal: -space.gutter, marginBottom: -space.sm },
  scrim: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    paddingBottom: space.xs,
    pointerEvents: 'none',
  },
});
