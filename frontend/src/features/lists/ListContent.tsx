import { joinDetails, type ListDetail } from '@platazo/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { useBottomInset } from '../../components/Page';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { space } from '../../components/tokens';
import { useIsOwnUser } from '../../data/store';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DishRow } from '../dish-cards/DishRow';
import { UserLink } from '../follows/UserRow';
import { VISIBILITY_ICONS } from './ListRow';
import { SortableItems } from './SortableItems';

export function ListContent({ list, notice }: { list: ListDetail; notice: ReactNode }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const paddingBottom = useBottomInset() + space.xl;
  const isOwner = useIsOwnUser(list.ownerId);
  const [isEditing, setIsEditing] = useState(false);
  const itemCount = list.items.length;
  const editAction = {
    label: isEditing ? t('common.done') : t('common.edit'),
    onPress: () => setIsEditing(!isEditing),
  };

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={[styles.content, { paddingBottom }]}>
      {notice}
      <Text role="heading" variant="title">
        {list.title}
      </Text>
      {list.description && <Text>{list.description}</Text>}
      <Row>
        <UserLink
          user={list.owner}
          detail={joinDetails(
            `@${list.owner.handle}`,
            list.saveCount > 0 && t('lists.saveCount', { count: list.saveCount }),
          )}
        />
        <Badge icon={VISIBILITY_ICONS[list.visibility]} label={t(`lists.${list.visibility}`)} />
      </Row>
      <SectionHeading
        title={t('common.dishCount', { count: itemCount })}
        note={isOwner && itemCount > 1 && !isEditing ? t('lists.dragHint') : undefined}
        action={isOwner && itemCount > 0 ? editAction : undefined}
      />
      {isOwner ? (
        <SortableItems list={list} scrollRef={scrollRef} isEditing={isEditing} />
      ) : (
        list.items.map(({ dish, rank }) => <DishRow key={dish.id} dish={dish} rank={rank} />)
      )}
      {itemCount === 0 && (
        <EmptyState
          icon="bookmark-outline"
          title={t('lists.emptyListTitle')}
          message={isOwner ? t('lists.emptyListMessage') : undefined}
        >
          <Button
            variant="secondary"
            label={t('common.findDishes')}
            onPress={() => navigation.openTab('Search')}
          />
        </EmptyState>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.gutter, gap: space.sm } });
