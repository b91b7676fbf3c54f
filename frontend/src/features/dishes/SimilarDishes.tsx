import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { ScrollingRow } from '../../components/Layout';
import { Section } from '../../components/SectionHeading';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { DishTile } from '../dish-cards/DishTile';

export function SimilarDishes({ dishId }: { dishId: string }) {
  const { t } = useTranslation();
  const dishes = useApiQuery(endpoints.listSimilarDishes, { params: { id: dishId } }).data?.items;
  if (!dishes?.length) return null;
  return (
    <Section title={t('dish.elsewhere')}>
      <ScrollingRow>
        {dishes.map((dish) => (
          <DishTile key={dish.id} dish={dish} />
        ))}
      </ScrollingRow>
    </Section>
  );
}
