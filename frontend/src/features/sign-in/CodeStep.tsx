import { endpoints, SIGN_IN_CODE, signInCodeField } from '@platazo/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useFeedback } from '../../components/Feedback';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { space } from '../../components/tokens';
import { useWrite } from '../../components/useWrite';
import { useSchemaForm } from '../../data/forms';
import { useServices } from '../../data/services';
import { startSession } from '../../data/store/session';
import type { Contact } from './ContactStep';
import { SignInStep } from './SignInStep';

const codeFormSchema = z.object({ code: signInCodeField });

/** Counts against the clock, because timers pause while the user is in the mail app. */
function useResendCountdown() {
  const [sentAt, setSentAt] = useState(Date.now);
  const [now, setNow] = useState(sentAt);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const elapsedSeconds = Math.floor(Math.max(0, now - sentAt) / 1000);
  return {
    remainingSeconds: SIGN_IN_CODE.resendDelaySeconds - elapsedSeconds,
    restartCountdown: () => setSentAt(Date.now()),
  };
}

export function CodeStep({ contact, onChangeContact }: { contact: Contact; onChangeContact: () => void }) {
  const { t } = useTranslation();
  const { api, store } = useServices();
  const { showToast } = useFeedback();
  const { remainingSeconds, restartCountdown } = useResendCountdown();

  // The code is never submitted automatically, so correcting a digit costs no attempt.
  const form = useSchemaForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    onSubmit: async ({ code }) =>
      store.dispatch(startSession(await api.call(endpoints.createSession, { body: { ...contact, code } }))),
  });

  const resend = useWrite(async () => {
    await api.call(endpoints.requestSignInCode, { body: contact });
    restartCountdown();
    showToast({ message: t('signIn.codeResent') });
  });

  return (
    <SignInStep
      title={t('signIn.codeTitle')}
      message={t('signIn.codeMessage', {
        recipient: contact.email ?? contact.phone,
        minutes: SIGN_IN_CODE.lifetimeMinutes,
      })}
      submitButton={{ label: t('common.continue'), isBusy: form.isSubmitting, onPress: form.submitForm }}
    >
      <TextField
        {...form.getTextProps('code')}
        error={form.getError('code') ?? form.submitError}
        label={t('signIn.code')}
        isFigure
        autoFocus
        placeholder={'·'.repeat(SIGN_IN_CODE.digitCount)}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={form.submitForm}
        style={styles.code}
      />
      {remainingSeconds > 0 ? (
        <Text variant="caption" isCentered>
          {t('signIn.resendIn', { seconds: remainingSeconds })}
        </Text>
      ) : (
        <TextButton label={t('signIn.resend')} disabled={resend.isPending} onPress={resend.run} />
      )}
      <TextButton color="secondary" label={t('signIn.changeContact')} onPress={onChangeContact} />
    </SignInStep>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: space.sm, textAlign: 'center' } });
