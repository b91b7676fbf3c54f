import formbody from '@fastify/formbody';
import { emailField, phoneField, sanitizeLine, signInCodeField } from '@platazo/contract';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { AppContext } from '../context';
import { PUBLIC_ROUTE_OPTIONS } from '../http/access';
import { prepareErrorReply } from '../http/error-handler';
import {
  buildRecipientPage,
  buildCodePage,
  buildConfirmationPage,
  buildDeletedPage,
  DELETION_PATHS,
  type DeletionForm,
} from '../pages/deletion';
import { sendPage, type WebPage } from '../pages/layout';
import { getPageLocale, type PageLocale } from '../pages/locale';
import { removeAccount } from '../services/accounts/removal';
import { checkSignInCode, sendSignInCode } from '../services/accounts/sign-in';

type PageBuilder = (form: DeletionForm, locale: PageLocale) => WebPage;

// Accepts anything, so that a form with an error can be shown again as it was typed.
const typedField = z.string().overwrite(sanitizeLine).catch('');
const formSchema = z.object({ recipient: typedField, code: typedField }).catch({ recipient: '', code: '' });

function sendStep(reply: FastifyReply, buildPage: PageBuilder, errorMessage?: string): FastifyReply {
  const form = { ...formSchema.parse(reply.request.body), errorMessage };
  return sendPage(reply, buildPage(form, getPageLocale(reply.request)));
}

function defineStepOptions(rateLimitBucket: 'signInCode' | 'signIn', buildRetryPage: PageBuilder) {
  return {
    ...PUBLIC_ROUTE_OPTIONS,
    config: { ...PUBLIC_ROUTE_OPTIONS.config, rateLimitBucket },
    errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
      const { message } = prepareErrorReply(error, request, reply, getPageLocale(request).language);
      sendStep(reply, buildRetryPage, message);
    },
  };
}

/** Every step answers the same whether or not the recipient has an account. */
export async function registerDeletionPages(app: FastifyInstance, context: AppContext): Promise<void> {
  await app.register(formbody);
  const isSmsEnabled = context.smsSender !== null;
  const buildFirstPage: PageBuilder = (form, locale) => buildRecipientPage(form, isSmsEnabled, locale);

  function parseContact(request: FastifyRequest) {
    const { recipient } = formSchema.parse(request.body);
    const isPhone = isSmsEnabled && !/[@\p{L}]/u.test(recipient);
    return isPhone ? { phone: phoneField.parse(recipient) } : { email: emailField.parse(recipient) };
  }

  async function verifyContact(request: FastifyRequest) {
    const contact = parseContact(request);
    const code = signInCodeField.parse(formSchema.parse(request.body).code);
    await checkSignInCode(context, { ...contact, code });
    return contact;
  }

  async function sendCode(request: FastifyRequest, reply: FastifyReply) {
    await sendSignInCode(context, parseContact(request), getPageLocale(request).language);
    return sendStep(reply, buildCodePage);
  }

  // The language link of a later step requests that step's path, which starts the flow again.
  for (const path of Object.values(DELETION_PATHS)) {
    app.get(path, PUBLIC_ROUTE_OPTIONS, async (_request, reply) => sendStep(reply, buildFirstPage));
  }

  app.post(DELETION_PATHS.recipient, defineStepOptions('signInCode', buildFirstPage), sendCode);
  app.post(DELETION_PATHS.resend, defineStepOptions('signInCode', buildCodePage), sendCode);

  app.post(DELETION_PATHS.code, defineStepOptions('signIn', buildCodePage), async (request, reply) => {
    await verifyContact(request);
    return sendStep(reply, buildConfirmationPage);
  });

  app.post(
    DELETION_PATHS.confirmation,
    defineStepOptions('signIn', buildCodePage),
    async (request, reply) => {
      const contact = await verifyContact(request);
      const user = await context.db
        .selectFrom('users')
        .select('id')
        .where((builder) => builder.and(contact))
        .executeTakeFirst();
      if (user) await removeAccount(context, user.id);
      return sendStep(reply, buildDeletedPage);
    },
  );
}
