import { endpoints, type DietTag } from '@platazo/contract';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/Chip';
import { DietChips } from '../../components/DietChips';
import { Column } from '../../components/Layout';
import { CheckRow } from '../../components/MenuRow';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { FieldError, TextField } from '../../components/TextField';
import { useSchemaForm } from '../../data/forms';
import { LegalLinks } from './LegalLinks';
import { SignInStep } from './SignInStep';
import { useAccountActions } from './useAccountActions';

const handleStepSchema = endpoints.updateAccount.body.pick({
  handle: true,
  acceptTerms: true,
  dietPrefs: true,
});

export function HandleStep() {
  const { t } = useTranslation();
  const { updateAccount, signOut } = useAccountActions();
  const form = useSchemaForm({
    schema: handleStepSchema,
    initialValues: { handle: '', acceptTerms: false, dietPrefs: [] as DietTag[] },
    onSubmit: updateAccount,
  });

  return (
    <SignInStep
      title={t('signIn.handleTitle')}
      message={t('signIn.handleMessage')}
      submitButton={{ label: t('signIn.finish'), isBusy: form.isSubmitting, onPress: form.submitForm }}
    >
      <TextField
        {...form.getTextProps('handle')}
        error={form.getError('handle') ?? form.submitError}
        label={t('profile.handle')}
        hint={t('profile.handleHint')}
        icon="at"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Column gap="xs">
        <SectionHeading title={t('settings.diet')} note={t('common.optional')} />
        <ChipGroup>
          <DietChips value={form.values.dietPrefs} onChange={(tags) => form.setValues({ dietPrefs: tags })} />
        </ChipGroup>
        <Text variant="caption">{t('settings.dietHint')}</Text>
      </Column>
      <Column>
        <CheckRow
          role="checkbox"
          label={t('signIn.acceptTerms')}
          isChecked={form.values.acceptTerms}
          onPress={() => form.setValues({ acceptTerms: !form.values.acceptTerms })}
        />
        <FieldError message={form.getError('acceptTerms')} />
        <LegalLinks />
        <TextButton color="secondary" label={t('signIn.useAnotherAccount')} onPress={signOut} />
      </Column>
    </SignInStep>
  );
}
