import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Page, PageScroll } from '../../components/Page';
import type { Draft, DraftPlace, PublishResult } from '../../data/store/drafts';
import { DraftCard } from '../outbox/DraftCard';
import { useShare } from '../sharing/useShare';
import { Celebration } from './Celebration';

interface PublishOutcomeProps {
  header: ReactNode;
  /** Present until the review is published. */
  draft: Draft | undefined;
  result: PublishResult | undefined;
  onAddAnother: (place: DraftPlace | null) => void;
  onDone: () => void;
}

/** What follows Publish: the upload, a question, the wait for a connection, or the published review. */
export function PublishOutcome({ header, draft, result, onAddAnother, onDone }: PublishOutcomeProps) {
  const { t } = useTranslation();
  const { shareReview } = useShare();
  const needsAnswer = draft !== undefined && !draft.isQueued;
  const footer = (
    <>
      {!needsAnswer && (
        <Button
          icon="add"
          label={t('post.addAnother')}
          onPress={() => onAddAnother(result?.dish.place ?? draft?.values.place ?? null)}
        />
      )}
      <Row>
        {result && (
          <Button
            variant="secondary"
            icon="share-social-outline"
            label={t('share.action')}
            onPress={() => shareReview(result.review)}
            style={styles.action}
          />
        )}
        <Button
          variant="secondary"
          label={needsAnswer ? t('post.later') : t('common.done')}
          onPress={onDone}
          style={styles.action}
        />
      </Row>
    </>
  );
  return (
    <Page footer={footer}>
      {header}
      <PageScroll>
        {result && <Celebration result={result} />}
        {draft && <DraftCard draft={draft} isInComposer />}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
