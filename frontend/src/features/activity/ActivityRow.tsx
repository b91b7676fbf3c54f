import { joinDetails, type ActivityGroup } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { MIN_TOUCH_SIZE, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useMember } from '../../data/store';
import { formatTimeAgo } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import { PAGE_BY_TARGET_TYPE } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { FollowButton } from '../follows/FollowButton';

export function ActivityRow({ group }: { group: ActivityGroup }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const member = useMember();
  const { type, actorCount, target } = group;
  const [actor] = group.actors;
  const who =
    actorCount > 1
      ? t('activity.andOthers', { name: actor?.displayName, count: actorCount - 1 })
      : actor?.displayName;

  function openSubject() {
    if (type === 'hidden') navigation.openPage('Legal', { name: 'contact' });
    else if (target) navigation.openPage(PAGE_BY_TARGET_TYPE[target.type], { id: target.id });
    else if (actor && actorCount === 1) navigation.openPage('Profile', { id: actor.id });
    else if (member) navigation.openPage('Followers', { id: member.id });
  }

  return (
    <Panel layout="row" isFeatured={group.isUnread}>
      <Touchable onPress={openSubject} style={styles.button}>
        {actor ? <Avatar user={actor} /> : <Icon name="shield-half" size={40} />}
        <Column fill>
          <Text color="title">{t(`activity.${type}`, { who, title: target?.title, count: actorCount })}</Text>
          <Text variant="caption" color={group.isUnread ? 'gold' : 'muted'}>
            {joinDetails(group.isUnread && t('activity.unread'), formatTimeAgo(group.createdAt, language))}
          </Text>
        </Column>
        {target?.photo && <Photo source={target.photo} width={44} borderRadius={space.sm} />}
      </Touchable>
      {type === 'follow' && actor && actorCount === 1 && <FollowButton user={actor} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
