import { useMember } from '../../src/data/store';
import { ProfileForm } from '../../src/features/profile/ProfileForm';

export function EditProfilePage() {
  const member = useMember();
  return member && <ProfileForm account={member} />;
}
