import { joinDetails } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '../../components/Layout';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { VerdictBadge } from '../../components/Verdict';
import { formatTimeAgo } from '../../i18n/formatting';
import { useLanguage } from '../../i18n/useLanguage';
import { DraftActions, type DraftProps } from './DraftActions';
import { DraftPhoto } from './DraftPhoto';
import { DraftStatus } from './DraftStatus';

export function DraftCard({ draft, isInComposer }: DraftProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mediaId, dishName, place, verdict } = draft.values;
  return (
    <Panel testID="draft-card" isFeatured={draft.status === 'failed'}>
      <Row gap="md">
        <DraftPhoto mediaId={mediaId} width={64} />
        <Column fill gap="xs">
          <Text variant="strong" numberOfLines={2}>
            {dishName || t('drafts.untitled')}
          </Text>
          <Text variant="caption">{joinDetails(place?.name, formatTimeAgo(draft.updatedAt, language))}</Text>
          <Row>{verdict && <VerdictBadge verdict={verdict} />}</Row>
        </Column>
      </Row>
      <DraftStatus draft={draft} />
      {draft.status !== 'uploading' && <DraftActions draft={draft} isInComposer={isInComposer} />}
    </Panel>
  );
}
