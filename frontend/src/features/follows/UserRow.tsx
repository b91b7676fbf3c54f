import type { UserSummary } from '@platazo/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FollowButton } from './FollowButton';

interface UserLinkProps {
  user: UserSummary;
  /** Replaces the handle under the name. */
  detail?: string;
}

export function UserLink({ user, detail }: UserLinkProps) {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.openPage('Profile', { id: user.id })} style={styles.link}>
      <Avatar user={user} />
      <Column fill>
        <Text variant="label" color="title" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {detail ?? `@${user.handle}`}
        </Text>
      </Column>
    </Touchable>
  );
}

export function UserRow({ accessory, ...linkProps }: UserLinkProps & { accessory?: ReactNode }) {
  return (
    <Panel layout="row">
      <UserLink {...linkProps} />
      {accessory ?? <FollowButton user={linkProps.user} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  link: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
