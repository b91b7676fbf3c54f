import type { Place } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { useDisclosure } from '../../components/useDisclosure';
import { useMember } from '../../data/store';
import { ContentMenu } from '../reporting/ContentMenu';
import { MergeSheet } from './MergeSheet';
import { RenameSheet, type CatalogEntry } from './RenameSheet';

/** The "more" menu of a dish or place: Report for everyone, Rename and Merge for moderators. */
export function CatalogMenu({ entry, place }: { entry: CatalogEntry; place: Place }) {
  const { t } = useTranslation();
  const isModerator = useMember()?.role === 'moderator';
  const renameSheet = useDisclosure();
  const mergeSheet = useDisclosure();
  return (
    <>
      <ContentMenu
        title={entry.name}
        targetType={entry.type}
        targetId={entry.id}
        actions={[
          isModerator && { icon: 'create-outline', label: t('moderation.rename'), onPress: renameSheet.open },
          isModerator && {
            icon: 'git-merge-outline',
            label: t('moderation.merge'),
            onPress: mergeSheet.open,
          },
        ]}
      />
      {renameSheet.isOpen && <RenameSheet entry={entry} onClose={renameSheet.close} />}
      {mergeSheet.isOpen && <MergeSheet entry={entry} place={place} onClose={mergeSheet.close} />}
    </>
  );
}
