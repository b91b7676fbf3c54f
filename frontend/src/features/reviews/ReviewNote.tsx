import type { Review } from '@platazo/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { FieldError } from '../../components/TextField';
import { space } from '../../components/tokens';
import { useNoteTranslation } from '../../data/queries/useNoteTranslation';
import { useLanguage } from '../../i18n/useLanguage';

interface ReviewNoteProps {
  review: Review;
  numberOfLines?: number;
}

function TranslatableNote({ review, numberOfLines }: ReviewNoteProps) {
  const { t } = useTranslation();
  const [isRequested, setIsRequested] = useState(false);
  const translation = useNoteTranslation(review, useLanguage());
  const translatedText = isRequested ? translation.text : undefined;

  function requestTranslation() {
    setIsRequested(true);
    translation.load();
  }

  return (
    <Column>
      <Text numberOfLines={numberOfLines}>{translatedText ?? review.note}</Text>
      <Row wrap style={styles.controls}>
        {translatedText === undefined ? (
          <>
            <TextButton
              icon="language"
              label={translation.isLoading ? t('translation.loading') : t('translation.action')}
              onPress={requestTranslation}
            />
            {isRequested && translation.hasFailed && <FieldError message={t('translation.unavailable')} />}
          </>
        ) : (
          <>
            <TextButton
              icon="language"
              label={t('translation.showOriginal')}
              onPress={() => setIsRequested(false)}
            />
            <Text variant="caption">{t('translation.automatic')}</Text>
          </>
        )}
      </Row>
    </Column>
  );
}

export function ReviewNote({ review, numberOfLines }: ReviewNoteProps) {
  const language = useLanguage();
  if (!review.note) return null;
  const hasLetters = /\p{L}/u.test(review.note);
  if (review.lang === language || !hasLetters)
    return <Text numberOfLines={numberOfLines}>{review.note}</Text>;
  return <TranslatableNote review={review} numberOfLines={numberOfLines} />;
}

const styles = StyleSheet.create({ controls: { marginTop: -space.sm, marginBottom: -space.xs, rowGap: 0 } });
