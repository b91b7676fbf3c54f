import type { ListDetail } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { ActionMenu } from '../../components/ActionMenu';
import { useHaptics } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import type { MenuRowProps } from '../../components/MenuRow';
import { MIN_TOUCH_SIZE, space } from '../../components/tokens';
import { DishRow } from '../dish-cards/DishRow';
import { useListItemEditing, type ListItem } from './useListItemEditing';

interface SortableItemsProps {
  list: ListDetail;
  /** Scrolls automatically while an item is dragged near its edge. */
  scrollRef: AnimatedRef<Animated.ScrollView>;
  /** Replaces the drag handles with menus. */
  isEditing: boolean;
}

export function SortableItems({ list, scrollRef, isEditing }: SortableItemsProps) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const { reorderItems, moveItem, removeItem } = useListItemEditing(list);

  function buildActions(item: ListItem): MenuRowProps[] {
    const actions: (MenuRowProps | false)[] = [
      item.rank > 1 && {
        icon: 'arrow-up',
        label: t('common.moveUp'),
        onPress: () => moveItem(item, item.rank - 1),
      },
      item.rank < list.items.length && {
        icon: 'arrow-down',
        label: t('common.moveDown'),
        onPress: () => moveItem(item, item.rank + 1),
      },
      {
        icon: 'trash-outline',
        label: t('lists.removeDish'),
        isDestructive: true,
        onPress: () => removeItem(item),
      },
    ];
    return actions.filter((action) => action !== false);
  }

  function renderItem({ item }: { item: ListItem }) {
    const actions = buildActions(item);
    const dragHandle = (
      <Sortable.Handle>
        <View testID="drag-handle" style={styles.handle}>
          <Icon name="reorder-three" size={26} color="secondary" />
        </View>
      </Sortable.Handle>
    );
    return (
      <DishRow
        dish={item.dish}
        rank={item.rank}
        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        accessory={isEditing ? <ActionMenu isPlain title={item.dish.name} actions={actions} /> : dragHandle}
      />
    );
  }

  return (
    <Sortable.Grid
      customHandle
      data={list.items}
      keyExtractor={(item) => item.dish.id}
      renderItem={renderItem}
      rowGap={space.sm}
      scrollableRef={scrollRef}
      overDrag="vertical"
      activeItemScale={1.03}
      inactiveItemOpacity={1}
      dragActivationDelay={0}
      onDragStart={() => playHaptic('tap')}
      onOrderChange={() => playHaptic('selection')}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        if (fromIndex !== toIndex) reorderItems(data);
      }}
    />
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, height: 72, alignItems: 'center', justifyContent: 'center' },
});
