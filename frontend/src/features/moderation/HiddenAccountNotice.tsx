import { ERRORS } from '@platazo/contract';
import { Notice } from '../../components/Notice';
import { PageSection } from '../../components/Page';
import { useMember } from '../../data/store';
import { useLanguage } from '../../i18n/useLanguage';

/** Renders nothing unless a moderator has hidden the signed-in member. */
export function HiddenAccountNotice() {
  const language = useLanguage();
  if (!useMember()?.isHidden) return null;
  return (
    <PageSection>
      <Notice icon="eye-off-outline" message={ERRORS.account_hidden[language]} />
    </PageSection>
  );
}
