import { VERDICT_LABELS, VERDICTS } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BADGE_TONES } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { FieldError, fieldStyles } from '../../components/TextField';
import { colors, radius, space } from '../../components/tokens';
import { Touchable } from '../../components/Touchable';
import { VERDICT_APPEARANCES } from '../../components/Verdict';
import { useLanguage } from '../../i18n/useLanguage';
import type { FieldProps } from './review-values';

// Beyond this, "Perfecto" breaks in the middle of the word on a narrow phone.
const MAX_LABEL_SCALE = 1.2;

export function VerdictField({ values, errors, onChange }: FieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Column gap="xs">
      <SectionHeading title={t('post.verdict')} />
      <Row role="radiogroup" style={styles.options}>
        {VERDICTS.map((verdict) => {
          const { icon, color, tone } = VERDICT_APPEARANCES[verdict];
          const { fill, content } = BADGE_TONES[tone];
          const isSelected = values.verdict === verdict;
          const contentColor = isSelected ? content : color;
          return (
            <Touchable
              key={verdict}
              hasHaptic
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange({ verdict })}
              style={[
                styles.option,
                errors.verdict !== undefined && fieldStyles.invalid,
                isSelected && { backgroundColor: colors[fill], borderColor: colors.title },
              ]}
            >
              <Icon name={icon} size={26} color={contentColor} />
              <Text variant="button" color={contentColor} isCentered maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {VERDICT_LABELS[verdict][language]}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <FieldError message={errors.verdict} />
    </Column>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  option: {
    flex: 1,
    minHeight: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panelTop,
  },
});
