import { LIMITS, type Podium } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useWrite } from '../../components/useWrite';
import { DishRow } from '../dish-cards/DishRow';
import { useSetPodium } from './useSetPodium';

export function EditPodiumSheet({ podium, onClose }: { podium: Podium; onClose: () => void }) {
  const { t } = useTranslation();
  const save = useWrite(useSetPodium());
  const listOtherIds = (dishId: string) => podium.map((entry) => entry.dishId).filter((id) => id !== dishId);

  function moveDish(dishId: string, toIndex: number) {
    const dishIds = listOtherIds(dishId);
    dishIds.splice(toIndex, 0, dishId);
    save.run(dishIds);
  }

  return (
    <Sheet
      title={t('podium.edit')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {podium.map(({ dish, position }, index) => (
        <DishRow
          key={dish.id}
          dish={dish}
          rank={position}
          onOpen={onClose}
          accessory={
            <Column>
              {index > 0 && (
                <IconButton
                  isPlain
                  icon="arrow-up"
                  label={t('podium.moveUp', { name: dish.name })}
                  isDisabled={save.isPending}
                  onPress={() => moveDish(dish.id, index - 1)}
                />
              )}
              <IconButton
                isPlain
                icon="trash-outline"
                label={t('podium.remove', { name: dish.name })}
                isDisabled={save.isPending}
                onPress={() => save.run(listOtherIds(dish.id))}
              />
            </Column>
          }
        />
      ))}
      {podium.length < LIMITS.podiumSize && <Text variant="caption">{t('podium.hint')}</Text>}
    </Sheet>
  );
}
