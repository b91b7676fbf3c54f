import type { Profile } from '@platazo/contract';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useBlockAction } from '../follows/useBlockAction';
import { ContentMenu } from '../reporting/ContentMenu';

export function ProfileMenu({ profile }: { profile: Profile }) {
  const blockAction = useBlockAction(profile, useAppNavigation().goBack);
  return (
    <ContentMenu
      title={profile.displayName}
      targetType="user"
      targetId={profile.id}
      actions={[blockAction]}
    />
  );
}
