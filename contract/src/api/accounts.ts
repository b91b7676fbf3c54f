import { z } from 'zod';
import {
  defineIssueMessage,
  defineLineField,
  defineMultilineField,
  dietTagField,
  dietTagsField,
  idField,
  languageField,
} from '../fields';
import { LIMITS, SIGN_IN_CODE } from '../limits';
import { timestampSchema } from '../models';
import { sanitizeLine } from '../rules/text';
import type { Endpoint, ErrorDefinition } from './definition';

const emailFormat = z.email().max(254);

export const emailField = z
  .string()
  .overwrite((email) => sanitizeLine(email).toLowerCase())
  .refine(
    (email) => emailFormat.safeParse(email).success,
    defineIssueMessage({
      en: 'Enter an email address such as name@example.com.',
      es: 'Escribe un correo como nombre@example.com.',
    }),
  );

export const phoneField = z
  .string()
  .overwrite((phone) =>
    sanitizeLine(phone)
      .replace(/[\s().\p{Pd}]/gu, '')
      .replace(/^00/, '+'),
  )
  .refine(
    (phone) => /^\+[1-9]\d{6,14}$/.test(phone),
    defineIssueMessage({
      en: 'Enter the phone number with its country code, such as +34 600 123 456.',
      es: 'Escribe el teléfono con el prefijo del país, como +34 600 123 456.',
    }),
  );

export const signInCodeField = z
  .string()
  .overwrite((code) =>
    sanitizeLine(code)
      .normalize('NFKC')
      .replace(/[\s\p{Pd}]/gu, ''),
  )
  .refine(
    (code) => code.length === SIGN_IN_CODE.digitCount && /^\d+$/.test(code),
    defineIssueMessage({
      en: `The code has ${SIGN_IN_CODE.digitCount} digits.`,
      es: `El código tiene ${SIGN_IN_CODE.digitCount} dígitos.`,
    }),
  );

const { min: minHandleLength, max: maxHandleLength } = LIMITS.handleLength;

const handleField = z
  .string()
  .overwrite((handle) => sanitizeLine(handle).replace(/^@/, '').toLowerCase())
  .refine(
    (handle) =>
      handle.length >= minHandleLength && handle.length <= maxHandleLength && /^[a-z0-9_]+$/.test(handle),
    defineIssueMessage({
      en: `A handle has ${minHandleLength} to ${maxHandleLength} characters: a–z, 0–9 and _.`,
      es: `El nombre de usuario lleva de ${minHandleLength} a ${maxHandleLength} caracteres: a–z, 0–9 y _.`,
    }),
  );

const displayNameField = defineLineField(LIMITS.displayNameLength);
const bioField = defineMultilineField(LIMITS.bioLength);

const recipientSchema = z.object({ email: emailField.optional(), phone: phoneField.optional() }).refine(
  ({ email, phone }) => (email === undefined) !== (phone === undefined),
  defineIssueMessage({
    en: 'Give either an email address or a phone number.',
    es: 'Indica un correo o un teléfono, solo uno de los dos.',
  }),
);

/** The signed-in user's own record. It is never sent to anyone else. */
const accountSchema = z.object({
  id: z.string(),
  /** Null until the handle step is complete. */
  handle: z.string().nullable(),
  displayName: z.string(),
  bio: z.string(),
  avatarUrl: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  language: languageField,
  dietPrefs: z.array(dietTagField),
  role: z.enum(['member', 'moderator']),
  hasAcceptedTerms: z.boolean(),
  isHidden: z.boolean(),
  followingCount: z.number(),
  createdAt: timestampSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const accountEndpoints = {
  getSignInOptions: {
    method: 'GET',
    path: '/auth/options',
    summary: 'Tells whether codes can be sent by SMS',
    access: 'public',
    response: z.object({ isSmsEnabled: z.boolean() }),
  },
  requestSignInCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Sends a sign-in code',
    access: 'public',
    body: recipientSchema,
  },
  createSession: {
    method: 'POST',
    path: '/auth/session',
    summary: 'Exchanges a code for a token, creating the account if needed',
    access: 'public',
    body: recipientSchema.safeExtend({ code: signInCodeField }),
    response: z.object({ token: z.string(), user: accountSchema }),
  },
  deleteSession: {
    method: 'DELETE',
    path: '/auth/session',
    summary: 'Revokes this token',
    access: 'authenticated',
  },
  deleteAllSessions: {
    method: 'DELETE',
    path: '/auth/sessions',
    summary: 'Revokes every token of the account',
    access: 'authenticated',
  },
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'Returns the own account',
    access: 'authenticated',
    response: accountSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/me',
    summary: 'Updates the own account',
    access: 'authenticated',
    body: z
      .object({
        handle: handleField,
        acceptTerms: z.boolean().refine(
          (isAccepted) => isAccepted,
          defineIssueMessage({
            en: 'Accept the terms to continue.',
            es: 'Acepta las condiciones para continuar.',
          }),
        ),
        displayName: displayNameField,
        bio: bioField,
        language: languageField,
        dietPrefs: dietTagsField,
        /** An id from `POST /media`; null removes the avatar. */
        avatarMediaId: idField.nullable(),
      })
      .partial(),
    response: accountSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Erases the own account and returns it as it was',
    access: 'authenticated',
    response: accountSchema.extend({ deleted: z.literal(true) }),
  },
  exportAccountData: {
    method: 'GET',
    path: '/me/export',
    summary: 'Returns all data stored about the own account',
    access: 'authenticated',
    response: z.record(z.string(), z.unknown()),
  },
} as const satisfies Record<string, Endpoint>;

export const accountErrors = {
  wrong_code: {
    status: 400,
    en: 'That code is not right. Check it and try again.',
    es: 'Ese código no es correcto. Revísalo y vuelve a intentarlo.',
  },
  expired_code: {
    status: 400,
    en: 'That code is no longer valid. Ask for a new one.',
    es: 'Ese código ya no es válido. Pide uno nuevo.',
  },
  sms_not_configured: {
    status: 400,
    en: 'Sign-in by phone is not available. Use your email.',
    es: 'El acceso por teléfono no está disponible. Usa tu correo.',
  },
  recipient_rejected: {
    status: 400,
    en: 'A code cannot be delivered there. Check what you typed.',
    es: 'No se puede enviar un código ahí. Revisa lo que has escrito.',
  },
  unauthenticated: { status: 401, en: 'Sign in to continue.', es: 'Inicia sesión para continuar.' },
  forbidden: {
    status: 403,
    en: 'You do not have permission to do this.',
    es: 'No tienes permiso para hacer esto.',
  },
  profile_incomplete: {
    status: 403,
    en: 'Choose a handle and accept the terms first.',
    es: 'Antes, elige un nombre de usuario y acepta las condiciones.',
  },
  account_hidden: {
    status: 403,
    en: 'A moderator has hidden your account. You can still browse or delete it.',
    es: 'Moderación ha ocultado tu cuenta. Puedes seguir explorando o eliminarla.',
  },
  handle_taken: {
    status: 409,
    en: 'That handle is not available. Try another.',
    es: 'Ese nombre de usuario no está disponible. Prueba con otro.',
  },
  resend_too_soon: {
    status: 429,
    en: 'We have just sent a code. You can ask for another in {retryAfterSeconds} s.',
    es: 'Acabamos de enviar un código. Puedes pedir otro en {retryAfterSeconds} s.',
  },
  too_many_wrong_codes: {
    status: 429,
    en: `The limit is ${SIGN_IN_CODE.maxDailyFailures} wrong codes a day. Try again tomorrow.`,
    es: `El límite es de ${SIGN_IN_CODE.maxDailyFailures} códigos erróneos al día. Inténtalo mañana.`,
  },
  delivery_unavailable: {
    status: 503,
    en: 'We could not send the code. Try again in a moment.',
    es: 'No hemos podido enviar el código. Inténtalo en un momento.',
  },
} as const satisfies Record<string, ErrorDefinition>;
