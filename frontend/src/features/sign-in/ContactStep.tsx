import { emailField, endpoints, phoneField } from '@platazo/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useSchemaForm } from '../../data/forms';
import { useApiQuery } from '../../data/queries/useApiQuery';
import { hasErrorCode } from '../../data/request-error';
import { useServices } from '../../data/services';
import { useAppSelector } from '../../data/store';
import { SignInStep } from './SignInStep';

export interface Contact {
  email?: string;
  phone?: string;
}

export function ContactStep({
  initialContact,
  onCodeSent,
}: {
  initialContact: Contact;
  onCodeSent: (contact: Contact) => void;
}) {
  const { t } = useTranslation();
  const { api } = useServices();
  const hasExpired = useAppSelector((state) => state.session.hasExpired);
  const isSmsEnabled = useApiQuery(endpoints.getSignInOptions, {}).data?.isSmsEnabled;
  const [usesPhone, setUsesPhone] = useState(initialContact.phone !== undefined);

  const form = useSchemaForm({
    schema: z.object({ recipient: usesPhone ? phoneField : emailField }),
    initialValues: { recipient: initialContact.email ?? initialContact.phone ?? '' },
    async onSubmit({ recipient }) {
      const contact = usesPhone ? { phone: recipient } : { email: recipient };
      await api.call(endpoints.requestSignInCode, { body: contact }).catch((error: unknown) => {
        // The code sent a moment ago is still valid.
        if (!hasErrorCode(error, 'resend_too_soon')) throw error;
      });
      onCodeSent(contact);
    },
  });

  const fieldProps = usesPhone
    ? ({
        label: t('signIn.phone'),
        icon: 'call-outline',
        inputMode: 'tel',
        autoComplete: 'tel',
        placeholder: '+34 600 123 456',
      } as const)
    : ({
        label: t('signIn.email'),
        icon: 'mail-outline',
        inputMode: 'email',
        autoComplete: 'email',
        placeholder: t('signIn.emailExample'),
      } as const);

  return (
    <SignInStep
      title={t('signIn.contactTitle')}
      message={t('signIn.contactMessage')}
      submitButton={{ label: t('signIn.sendCode'), isBusy: form.isSubmitting, onPress: form.submitForm }}
    >
      {hasExpired && <Notice icon="time-outline" message={t('signIn.expired')} />}
      <TextField
        {...fieldProps}
        {...form.getTextProps('recipient')}
        error={form.getError('recipient') ?? form.submitError}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      {isSmsEnabled && (
        <TextButton
          label={usesPhone ? t('signIn.useEmail') : t('signIn.usePhone')}
          onPress={() => setUsesPhone(!usesPhone)}
        />
      )}
    </SignInStep>
  );
}
