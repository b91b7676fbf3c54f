import { endpoints, LEGAL_DOCUMENT_NAMES } from '@platazo/contract';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { AppContext } from '../context';
import { PUBLIC_ROUTE_OPTIONS } from '../http/access';
import { registerEndpoint } from '../http/endpoint';
import { prepareErrorReply } from '../http/error-handler';
import { getRequestLanguage } from '../http/language';
import { STATIC_ASSETS } from '../pages/assets';
import { buildNotFoundPage, buildNoticePage, sendPage } from '../pages/layout';
import { buildLegalPage } from '../pages/legal';
import { getPageLocale } from '../pages/locale';
import { loadLegalDocument } from '../services/legal/documents';
import { registerAppLinkRoutes } from './app-links';
import { registerDeletionPages } from './deletion-pages';
import { registerSharePages } from './share-pages';

function sendErrorPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const locale = getPageLocale(request);
  const { code, message } = prepareErrorReply(error, request, reply, locale.language);
  sendPage(
    reply,
    code === 'not_found' ? buildNotFoundPage(locale) : buildNoticePage(locale.text.errorTitle, message),
  );
}

function registerLegalPages(app: FastifyInstance, context: AppContext): void {
  for (const name of LEGAL_DOCUMENT_NAMES) {
    app.get(`/${name}`, PUBLIC_ROUTE_OPTIONS, async (request, reply) => {
      const locale = getPageLocale(request);
      return sendPage(reply, buildLegalPage(await loadLegalDocument(context, name, locale.language), locale));
    });
  }
}

export function registerPageRoutes(app: FastifyInstance, context: AppContext): void {
  registerEndpoint(app, endpoints.getLegalDocument, async ({ params, request }) =>
    loadLegalDocument(context, params.name, getRequestLanguage(request)),
  );
  registerAppLinkRoutes(app, context);

  for (const { path, type, content } of STATIC_ASSETS) {
    app.get(path, PUBLIC_ROUTE_OPTIONS, async (_request, reply) =>
      reply.type(type).header('cache-control', 'public, max-age=604800').send(content),
    );
  }

  app.register(async (pageScope) => {
    pageScope.setErrorHandler(sendErrorPage);
    registerSharePages(pageScope, context);
    registerLegalPages(pageScope, context);
    await registerDeletionPages(pageScope, context);
  });
}
