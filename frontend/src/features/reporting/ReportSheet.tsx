import {
  endpoints,
  LIMITS,
  REPORT_REASONS_BY_TARGET,
  type ReportReason,
  type ReportTargetType,
} from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/Feedback';
import { OptionList } from '../../components/OptionSheet';
import { Sheet } from '../../components/Sheet';
import { FieldError, TextField } from '../../components/TextField';
import { useDiscardConfirmation } from '../../components/useDiscardGuard';
import { useSchemaForm } from '../../data/forms';
import { invalidateEndpoints } from '../../data/queries/cache';
import { useServices } from '../../data/services';

export interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose: () => void }) {
  const { t } = useTranslation();
  const { api, queryClient } = useServices();
  const { showToast } = useFeedback();
  const form = useSchemaForm({
    schema: endpoints.createReport.body,
    initialValues: { ...target, reason: null as ReportReason | null, comment: '' },
    async onSubmit(body) {
      await api.call(endpoints.createReport, { body });
      void invalidateEndpoints(queryClient, [endpoints.listReports, endpoints.countOpenReports]);
      showToast({ message: t('report.sent') });
      onClose();
    },
  });
  const confirmDiscard = useDiscardConfirmation(form.values.comment !== '');
  const reasons = REPORT_REASONS_BY_TARGET[target.targetType].map((reason) => ({
    value: reason,
    label: t(`reportReason.${reason}`),
  }));

  const footer = (
    <>
      <FieldError message={form.getError('reason') ? t('report.reasonRequired') : form.submitError} />
      <Button label={t('report.send')} isBusy={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
  return (
    <Sheet
      title={t('report.title')}
      subtitle={t('report.privacy')}
      footer={footer}
      onClose={() => confirmDiscard(onClose)}
    >
      <OptionList<ReportReason | null>
        options={reasons}
        value={form.values.reason}
        onChange={(reason) => form.setValues({ reason })}
      />
      <TextField
        {...form.getTextProps('comment')}
        label={t('report.comment')}
        multiline
        characterLimit={LIMITS.reportCommentLength.max}
      />
    </Sheet>
  );
}
