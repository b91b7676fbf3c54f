import findLast from 'lodash/findLast';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../src/components/Chip';
import { Page, PageScroll } from '../../src/components/Page';
import { PageHeader } from '../../src/components/PageHeader';
import { selectOwnDrafts, useAppSelector, useMember } from '../../src/data/store';
import { Composer } from '../../src/features/posting/Composer';
import { SignInPrompt } from '../../src/features/sign-in/SignInPrompt';
import { useAppNavigation } from '../../src/navigation/useAppNavigation';
import { useIsTabSelected } from '../../src/navigation/useIsTabSelected';

export function PostPage() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isMember = useMember() !== null;
  const isTabSelected = useIsTabSelected('Post');
  const draftCount = useAppSelector((state) => selectOwnDrafts(state).length);
  const openDraftId = useAppSelector((state) => findLast(selectOwnDrafts(state), 'isOpen')?.id);

  const header = (
    <PageHeader isTab title={t('post.tabTitle')}>
      {draftCount > 0 && (
        <Chip label={t('drafts.count', { draftCount })} onPress={() => navigation.openPage('Drafts')} />
      )}
    </PageHeader>
  );
  if (isMember)
    return <Composer header={header} initialDraftId={openDraftId} isInBackground={!isTabSelected} />;
  return (
    <Page>
      {header}
      <PageScroll>
        <SignInPrompt icon="camera" title={t('post.guestTitle')} message={t('post.guestMessage')} />
      </PageScroll>
    </Page>
  );
}
