import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useHaptics } from '../../components/haptics';
import { Column, Row, ScrollingRow } from '../../components/Layout';
import { Page, PageScroll } from '../../components/Page';
import type { PhotoSource } from '../../components/Photo';
import type { Action } from '../../components/SectionHeading';
import { TextField } from '../../components/TextField';
import type { ReviewValues } from '../../data/store/drafts';
import { useLanguage } from '../../i18n/useLanguage';
import { OptionalFields } from './OptionalFields';
import { PhotoField } from './PhotoField';
import { PlaceField } from './PlaceField';
import { PriceField } from './PriceField';
import { getDishValues, VALIDATED_FIELDS, validateReviewValues, type ValidatedField } from './review-values';
import { useDishSuggestions } from './useDishSuggestions';
import { VerdictField } from './VerdictField';

interface ReviewFormProps {
  header: ReactNode;
  /** The caller owns the values, so that a draft that is open on two pages has one copy. */
  values: ReviewValues;
  /** The photo of the review being edited. */
  publishedPhoto?: PhotoSource;
  submitLabel: string;
  isSubmitting?: boolean;
  secondaryAction?: Action;
  onChange: (changes: Partial<ReviewValues>) => void;
  onSubmit: (values: ReviewValues) => void;
}

/** The page on which a review is written or edited. */
export function ReviewForm({
  header,
  values: enteredValues,
  publishedPhoto,
  submitLabel,
  isSubmitting,
  secondaryAction,
  onChange,
  onSubmit,
}: ReviewFormProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const playHaptic = useHaptics();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsets = useRef<Partial<Record<ValidatedField, number>>>({});

  const [showsErrors, setShowsErrors] = useState(false);
  const { dishes, existingDish, suggestedCuisine } = useDishSuggestions(enteredValues);
  const values = { ...enteredValues, cuisine: enteredValues.cuisine ?? suggestedCuisine };
  const errors = validateReviewValues(values, {
    hasPhoto: Boolean(values.mediaId ?? publishedPhoto),
    t,
    language,
  });

  function submitForm() {
    Keyboard.dismiss();
    const invalidField = VALIDATED_FIELDS.find((field) => errors[field]);
    if (!invalidField) return onSubmit(values);
    setShowsErrors(true);
    playHaptic('error');
    AccessibilityInfo.announceForAccessibility(errors[invalidField] ?? '');
    scrollRef.current?.scrollTo({ y: fieldOffsets.current[invalidField] ?? 0 });
  }

  function recordOffset(field: ValidatedField, event: LayoutChangeEvent) {
    fieldOffsets.current[field] = event.nativeEvent.layout.y;
  }

  const fieldProps = { values, errors: showsErrors ? errors : {}, onChange };
  const footer = (
    <Row>
      {secondaryAction && <Button variant="secondary" {...secondaryAction} style={styles.secondaryButton} />}
      <Button label={submitLabel} isBusy={isSubmitting} onPress={submitForm} style={styles.submitButton} />
    </Row>
  );
  return (
    <Page footer={footer}>
      {header}
      <PageScroll ref={scrollRef}>
        <Row gap="md" style={styles.identity}>
          <PhotoField {...fieldProps} publishedPhoto={publishedPhoto} />
          <Column fill gap="xs">
            <PlaceField {...fieldProps} />
            <TextField
              label={t('post.dish')}
              placeholder={t('post.dishPrompt')}
              value={values.dishName}
              error={fieldProps.errors.dishName}
              onChangeText={(dishName) => onChange({ dishName })}
            />
          </Column>
        </Row>
        {dishes.length > 0 && (
          <ScrollingRow>
            {dishes.map((dish) => (
              <Chip
                key={dish.id}
                label={dish.name}
                isSelected={dish === existingDish}
                onPress={() => onChange(getDishValues(dish))}
              />
            ))}
          </ScrollingRow>
        )}
        <View onLayout={(event) => recordOffset('verdict', event)}>
          <VerdictField {...fieldProps} />
        </View>
        <View onLayout={(event) => recordOffset('priceText', event)}>
          <PriceField {...fieldProps} existingDish={existingDish} />
        </View>
        <View onLayout={(event) => recordOffset('note', event)}>
          <OptionalFields {...fieldProps} existingDish={existingDish} />
        </View>
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'flex-start' },
  secondaryButton: { flexShrink: 1 },
  submitButton: { flexGrow: 1 },
});
