import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../components/ActionMenu';
import { useDisclosure } from '../../components/useDisclosure';
import { useMemberAction } from '../sign-in/useMemberAction';
import { ReportSheet, type ReportTarget } from './ReportSheet';

type ContentMenuProps = ComponentProps<typeof ActionMenu> & ReportTarget;

/** The "more" menu of someone else's content: the given actions, then Report. */
export function ContentMenu({ targetType, targetId, actions, ...menuProps }: ContentMenuProps) {
  const { t } = useTranslation();
  const reportSheet = useDisclosure();
  const runAsMember = useMemberAction();
  const reportAction = {
    icon: 'flag-outline',
    label: t('report.action'),
    onPress: () => runAsMember(reportSheet.open),
  } as const;
  return (
    <>
      <ActionMenu {...menuProps} actions={[...actions, reportAction]} />
      {reportSheet.isOpen && <ReportSheet target={{ targetType, targetId }} onClose={reportSheet.close} />}
    </>
  );
}
