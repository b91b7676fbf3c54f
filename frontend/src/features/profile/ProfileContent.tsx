import { endpoints, type Profile } from '@platazo/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GRID_COLUMN_COUNT } from '../../components/Layout';
import { PagedList } from '../../components/PagedList';
import { SectionHeading } from '../../components/SectionHeading';
import { space } from '../../components/tokens';
import { invalidateEndpoints } from '../../data/queries/cache';
import { usePagedQuery } from '../../data/queries/usePagedQuery';
import { useServices } from '../../data/services';
import { useIsOwnUser } from '../../data/store';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PodiumSection } from '../podium/PodiumSection';
import { IdentityCard } from './IdentityCard';
import { ProfileLists } from './ProfileLists';
import { ReviewTile } from './ReviewTile';
import { SharedDishes } from './SharedDishes';

const HEADER_ENDPOINTS = [
  endpoints.getProfile,
  endpoints.listUserLists,
  endpoints.listSharedDishes,
  endpoints.countOpenReports,
];

/** `children` follow the identity card. */
export function ProfileContent({ profile, children }: { profile: Profile; children?: ReactNode }) {
  const { t } = useTranslation();
  const { queryClient } = useServices();
  const navigation = useAppNavigation();
  const isOwn = useIsOwnUser(profile.id);
  const reviews = usePagedQuery(endpoints.listUserReviews, { params: { id: profile.id }, query: {} });
  return (
    <PagedList
      query={reviews}
      skeleton="tiles"
      numColumns={GRID_COLUMN_COUNT}
      columnWrapperStyle={styles.gridRow}
      initialNumToRender={2}
      onRefresh={() => invalidateEndpoints(queryClient, HEADER_ENDPOINTS)}
      renderItem={({ item }) => <ReviewTile review={item} />}
      header={
        <>
          <IdentityCard profile={profile} isOwn={isOwn} />
          {children}
          <PodiumSection podium={profile.podium} isOwn={isOwn} />
          {!isOwn && <SharedDishes profile={profile} />}
          <ProfileLists userId={profile.id} isOwn={isOwn} />
          <SectionHeading title={t('profile.reviewsTitle')} />
        </>
      }
      empty={
        <EmptyState icon="camera-outline" title={t('dish.noReviews')}>
          {isOwn && <Button label={t('post.first')} onPress={() => navigation.openTab('Post')} />}
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({ gridRow: { gap: space.sm } });
