import { endpoints, LIMITS, type Dish, type Podium } from '@platazo/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Chip } from '../../components/Chip';
import { useFeedback } from '../../components/Feedback';
import { Sheet } from '../../components/Sheet';
import { useDisclosure } from '../../components/useDisclosure';
import { useWrite } from '../../components/useWrite';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useServices } from '../../data/services';
import { useMember } from '../../data/store';
import { DishRow } from '../dish-cards/DishRow';
import { useMemberAction } from '../sign-in/useMemberAction';
import { EditPodiumSheet } from './EditPodiumSheet';
import { useSetPodium } from './useSetPodium';

export function AddToPodiumButton({ dish, style }: { dish: Dish; style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const { showToast } = useFeedback();
  const runAsMember = useMemberAction();
  const setPodium = useSetPodium();
  const ownPodium = useApiQuery(endpoints.getPodium, useMember() && {}).data?.podium ?? [];
  const [fullPodium, setFullPodium] = useState<Podium | null>(null);
  const editSheet = useDisclosure();
  const isOnPodium = ownPodium.some((entry) => entry.dishId === dish.id);

  const save = useWrite(async (dishIds: string[]) => {
    await setPodium(dishIds);
    setFullPodium(null);
    showToast({ message: t('podium.added', { position: dishIds.indexOf(dish.id) + 1 }) });
  });

  // Reads the Podium again, so that a stale copy cannot drop a dish added on another device.
  const add = useWrite(async () => {
    const { podium } = await api.call(endpoints.getPodium, {});
    const dishIds = [...new Set([...podium.map((entry) => entry.dishId), dish.id])];
    if (dishIds.length > LIMITS.podiumSize) setFullPodium(podium);
    else save.run(dishIds);
  });

  return (
    <>
      <Chip
        icon={isOnPodium ? 'podium' : 'podium-outline'}
        label={isOnPodium ? t('podium.onPodium') : t('podium.add')}
        isSelected={isOnPodium}
        onPress={() => runAsMember(isOnPodium ? editSheet.open : add.run)}
        style={style}
      />
      {editSheet.isOpen && <EditPodiumSheet podium={ownPodium} onClose={editSheet.close} />}
      {fullPodium && (
        <Sheet
          title={t('podium.fullTitle')}
          subtitle={t('podium.fullMessage', { name: dish.name })}
          onClose={() => setFullPodium(null)}
        >
          {fullPodium.map((replaced) => (
            <DishRow
              key={replaced.dishId}
              dish={replaced.dish}
              rank={replaced.position}
              onPress={() =>
                save.run(fullPodium.map((entry) => (entry === replaced ? dish.id : entry.dishId)))
              }
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
