import { useAppNavigation } from '../../navigation/useAppNavigation';

export function useOpenDish(dishId: string, onOpen?: () => void) {
  const navigation = useAppNavigation();
  return function openDish(): void {
    onOpen?.();
    navigation.openPage('Dish', { id: dishId });
  };
}
