import type { Profile } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { FigureTile } from '../../components/FigureTile';
import { Column, Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FollowButton } from '../follows/FollowButton';

export function IdentityCard({ profile, isOwn }: { profile: Profile; isOwn: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, reviewCount, followerCount, followingCount } = profile;
  return (
    <Panel>
      <Row wrap gap="md">
        <Avatar user={profile} size="large" />
        <Column gap="xs" style={styles.names}>
          <Text variant="name" numberOfLines={3}>
            {profile.displayName}
          </Text>
          <Text variant="caption" color="gold" numberOfLines={1}>{`@${profile.handle}`}</Text>
          {profile.followsViewer && (
            <Row>
              <Badge label={t('profile.followsYou')} />
            </Row>
          )}
        </Column>
        <Column style={styles.action}>
          {isOwn ? (
            <Chip
              label={t('common.edit')}
              aria-label={t('profile.edit')}
              onPress={() => navigation.openPage('EditProfile')}
            />
          ) : (
            <FollowButton user={profile} />
          )}
        </Column>
      </Row>
      {profile.bio !== '' && <Text>{profile.bio}</Text>}
      <Row>
        <FigureTile figure={reviewCount} label={t('profile.reviews', { count: reviewCount })} />
        <FigureTile
          figure={followerCount}
          label={t('profile.followerCount', { count: followerCount })}
          onPress={() => navigation.openPage('Followers', { id })}
        />
        <FigureTile
          figure={followingCount}
          label={t('follow.following')}
          onPress={() => navigation.openPage('Following', { id })}
        />
      </Row>
    </Panel>
  );
}

// On a narrow phone the button wraps onto a line of its own and fills it.
const styles = StyleSheet.create({ names: { flexGrow: 100, flexBasis: 135 }, action: { flexGrow: 1 } });
