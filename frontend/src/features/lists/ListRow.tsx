import { joinDetails, type ListSummary } from '@platazo/contract';
import range from 'lodash/range';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Column, Row, useContentWidth } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Photo } from '../../components/Photo';
import { Text } from '../../components/Text';
import { space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { useIsOwnUser } from '../../data/store';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const NARROW_WIDTH = 360;

export const VISIBILITY_ICONS = { public: 'earth', private: 'lock-closed' } as const;

export function ListRow({ list }: { list: ListSummary }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOwner = useIsOwnUser(list.ownerId);
  const coverCount = useContentWidth() < NARROW_WIDTH ? 2 : 3;
  const details = joinDetails(
    !isOwner && `@${list.owner.handle}`,
    t('common.dishCount', { count: list.itemCount }),
    list.visibility === 'private'
      ? t('lists.private')
      : list.saveCount > 0 && t('lists.saveCount', { count: list.saveCount }),
  );
  return (
    <Touchable onPress={() => navigation.openPage('List', { id: list.id })}>
      <Panel layout="row">
        <Row gap="xs">
          {range(coverCount).map((index) => (
            <Photo
              key={index}
              source={list.coverPhotos[index] ?? { photoUrl: null }}
              width={36}
              height={48}
              borderRadius={space.sm}
            />
          ))}
        </Row>
        <Column fill>
          <Text variant="label" color="title" numberOfLines={2}>
            {list.title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {details}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="edgeFocused" />
      </Panel>
    </Touchable>
  );
}
