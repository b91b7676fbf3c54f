import { getSharePath, idParams, type ShareTarget } from '@platazo/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { AppContext } from '../context';
import { loadListDetail } from '../db/lists';
import { ApiError, requireFound } from '../errors';
import { PUBLIC_ROUTE_OPTIONS } from '../http/access';
import { sendPage } from '../pages/layout';
import { getPageLocale, type PageLocale } from '../pages/locale';
import {
  buildDishCard,
  buildListCard,
  buildProfileCard,
  buildReviewCard,
  type PreviewCard,
} from '../pages/preview/card';
import { createPreviewRenderer } from '../pages/preview/renderer';
import { buildDishBody } from '../pages/share/dish';
import { buildListBody } from '../pages/share/list';
import { buildSharePage } from '../pages/share/page';
import type { SharePageBody } from '../pages/share/parts';
import { buildProfileBody } from '../pages/share/profile';
import { buildReviewBody } from '../pages/share/review';
import { loadSharedDish, loadSharedProfile, loadSharedReview } from '../services/sharing/content';

/** A link with a malformed id gets the same page as an unknown one. */
function getSharedId(request: FastifyRequest): string {
  return requireFound(idParams.safeParse(request.params).data).id;
}

export function registerSharePages(app: FastifyInstance, context: AppContext): void {
  const renderPreview = createPreviewRenderer(context);

  function registerTarget<Content>(
    target: ShareTarget,
    loadContent: (id: string) => Promise<Content>,
    buildBody: (content: Content, locale: PageLocale) => SharePageBody,
    buildCard: (content: Content, locale: PageLocale) => PreviewCard,
  ): void {
    const routePath = getSharePath(target, ':id');

    app.get(routePath, PUBLIC_ROUTE_OPTIONS, async (request, reply) => {
      const id = getSharedId(request);
      const locale = getPageLocale(request);
      const body = buildBody(await loadContent(id), locale);
      const address = { publicUrl: context.publicUrl, sharePath: getSharePath(target, id) };
      return sendPage(reply, buildSharePage(body, address, locale));
    });

    // The content is loaded on every request, so a cached image is never served once it is not public.
    app.get(`${routePath}/preview.jpg`, PUBLIC_ROUTE_OPTIONS, async (request, reply) => {
      const content = await loadContent(getSharedId(request));
      const image = await renderPreview(buildCard(content, getPageLocale(request)));
      return reply.type('image/jpeg').header('cache-control', 'no-store').send(image);
    });
  }

  registerTarget('dish', (id) => loadSharedDish(context, id), buildDishBody, buildDishCard);
  registerTarget('review', (id) => loadSharedReview(context, id), buildReviewBody, buildReviewCard);
  registerTarget('list', (id) => loadListDetail(context, null, id), buildListBody, buildListCard);
  registerTarget('profile', (id) => loadSharedProfile(context, id), buildProfileBody, buildProfileCard);

  app.get('/s/*', PUBLIC_ROUTE_OPTIONS, () => {
    throw new ApiError('not_found');
  });
}
