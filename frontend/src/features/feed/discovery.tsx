import { endpoints } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { ScrollingRow } from '../../components/Layout';
import { Section } from '../../components/SectionHeading';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCoarseAreaQuery } from '../area/useArea';
import { DishTile } from '../dish-cards/DishTile';
import { SuggestedUserRow, useSuggestedUsers } from '../follows/suggestions';

const SHOWN_SUGGESTION_COUNT = 3;

export function TrendingDishes() {
  const { t } = useTranslation();
  const dishes = useApiQuery(endpoints.listTrendingDishes, { query: useCoarseAreaQuery() }).data?.items;
  if (!dishes?.length) return null;
  return (
    <Section title={t('feed.trending')}>
      <ScrollingRow>
        {dishes.map((dish) => (
          <DishTile
            key={dish.id}
            dish={dish}
            badge={t('dish.reviewCount', { count: dish.recentReviewCount })}
          />
        ))}
      </ScrollingRow>
    </Section>
  );
}

export function PeopleToFollow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const users = useSuggestedUsers().data?.items;
  if (!users?.length) return null;
  return (
    <Section
      title={t('people.suggested')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.openPage('FindPeople') }}
    >
      {users.slice(0, SHOWN_SUGGESTION_COUNT).map((user) => (
        <SuggestedUserRow key={user.id} user={user} />
      ))}
    </Section>
  );
}
