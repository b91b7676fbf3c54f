import {
  endpoints,
  joinDetails,
  PHOTO_ASPECT_RATIO,
  type ReportGroup,
  type ReportPreview,
} from '@platazo/contract';
import { Image } from 'expo-image';
import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { useFeedback } from '../../components/Feedback';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { radius } from '../../components/tokens';
import { useWrite } from '../../components/useWrite';
import { useServices } from '../../data/services';
import { formatTimeAgo } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import { PAGE_BY_TARGET_TYPE } from '../../navigation/routes';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const ENDPOINT_BY_OUTCOME = {
  hidden: endpoints.hideReportTarget,
  dismissed: endpoints.dismissReport,
  restored: endpoints.restoreReportTarget,
};

function Preview({ preview }: { preview: ReportPreview }) {
  return (
    <Row gap="md" style={styles.preview}>
      {preview.photoUrl && <Image aria-hidden source={preview.photoUrl} style={styles.photo} />}
      <Column fill gap="xs">
        <Text variant="strong">{preview.title}</Text>
        <Text variant="caption">
          {joinDetails(preview.subtitle, preview.authorHandle && `@${preview.authorHandle}`)}
        </Text>
        {Boolean(preview.text) && <Text>{preview.text}</Text>}
      </Column>
    </Row>
  );
}

export function ReportCard({ group }: { group: ReportGroup }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { api, queryClient } = useServices();
  const { showToast } = useFeedback();

  const resolve = useWrite(async (outcome: keyof typeof ENDPOINT_BY_OUTCOME) => {
    await api.call(ENDPOINT_BY_OUTCOME[outcome], { params: { id: group.id } });
    showToast({ message: t(`reportOutcome.${outcome}`) });
    await queryClient.invalidateQueries();
  });

  // Reporters may have seen different versions of an edited target.
  const previews = uniqWith([group.preview, ...group.reports.map((report) => report.preview)], isEqual);
  const isOpen = group.status === 'open';
  return (
    <Panel testID="report-card">
      <Row>
        <Row wrap fill gap="xs">
          <Badge tone="gold" label={t(`reportTarget.${group.targetType}`)} />
          <Badge label={t('moderation.reportCount', { count: group.reportCount })} />
          {(!isOpen || group.targetState !== 'visible') && (
            <Badge
              tone={group.targetState === 'visible' ? 'neutral' : 'danger'}
              label={t(`reportTargetState.${group.targetState}`)}
            />
          )}
        </Row>
        {group.targetState === 'visible' && (
          <TextButton
            label={t('moderation.view')}
            onPress={() => navigation.openPage(PAGE_BY_TARGET_TYPE[group.targetType], { id: group.targetId })}
          />
        )}
      </Row>
      {previews.map((preview, index) => (
        <Preview key={index} preview={preview} />
      ))}
      <Column gap="xs">
        {group.reports.map((report) => (
          <Notice
            key={report.id}
            icon="flag-outline"
            message={joinDetails(
              t(`reportReason.${report.reason}`),
              formatTimeAgo(report.createdAt, language),
              report.comment,
            )}
          />
        ))}
      </Column>
      {isOpen && (
        <Row>
          <Button
            variant="secondary"
            label={t('moderation.dismiss')}
            isBusy={resolve.isPending}
            onPress={() => resolve.run('dismissed')}
            style={styles.action}
          />
          {group.targetState !== 'deleted' && (
            <Button
              variant="danger"
              label={t('moderation.hide')}
              isBusy={resolve.isPending}
              onPress={() => resolve.run('hidden')}
              style={styles.action}
            />
          )}
        </Row>
      )}
      {!isOpen && group.targetState === 'hidden' && (
        <Button
          variant="secondary"
          label={t('moderation.restore')}
          isBusy={resolve.isPending}
          onPress={() => resolve.run('restored')}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'flex-start' },
  photo: { width: 96, aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: radius.photo },
  action: { flex: 1 },
});
