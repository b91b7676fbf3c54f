import multipart from '@fastify/multipart';
import { endpoints, idParams, LIMITS, PHOTO_SIZES } from '@platazo/contract';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { AppContext } from '../context';
import { buildPhotoUrl } from '../db/users';
import { ApiError, requireFound } from '../errors';
import { registerEndpoint } from '../http/endpoint';
import { encodePhoto } from '../services/photos/encoding';
import { findVisibleStorageKey, readPhotoFile, storePhoto } from '../services/photos/media';

// Private, so that no shared cache keeps serving a photo after it is hidden or deleted.
const PHOTO_CACHE_CONTROL = 'private, max-age=604800, immutable';

/** Streams the upload to a temporary file, so that waiting uploads use no memory. The plugin deletes it. */
async function saveUploadedFile(request: FastifyRequest): Promise<string> {
  if (!request.isMultipart()) throw new ApiError('photo_missing');
  // The margin covers multipart headers and boundaries.
  if (Number(request.headers['content-length']) > LIMITS.maxPhotoBytes + LIMITS.maxJsonBytes)
    throw new ApiError('photo_too_large');
  const { files } = await request.saveRequestFiles().catch((error: FastifyError) => {
    if (error.code === 'ENOSPC') throw error;
    throw new ApiError(error.code === 'FST_REQ_FILE_TOO_LARGE' ? 'photo_too_large' : 'photo_missing');
  });
  return requireFound(
    files.find((file) => file.fieldname === 'file'),
    'photo_missing',
  ).filepath;
}

export function registerMediaRoutes(app: FastifyInstance, context: AppContext): void {
  app.register(async (uploadScope) => {
    await uploadScope.register(multipart, {
      limits: { fileSize: LIMITS.maxPhotoBytes, files: 1, fields: 5, fieldSize: 1024 },
    });
    registerEndpoint(uploadScope, endpoints.uploadMedia, async ({ viewer, query, request }) => {
      const photo = await encodePhoto(await saveUploadedFile(request));
      const id = await storePhoto(context, viewer.id, photo, query.id);
      return { id, url: buildPhotoUrl(context, id) };
    });
  });

  app.withTypeProvider<ZodTypeProvider>().get(
    '/media/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Serves a photo as WebP',
        params: idParams,
        querystring: z.object({ size: z.enum(PHOTO_SIZES).default('large') }),
      },
    },
    async ({ viewer, params, query, headers }, reply) => {
      const storageKey = requireFound(await findVisibleStorageKey(context, viewer?.id ?? null, params.id));
      const etag = `"${storageKey}-${query.size}"`;
      const cacheHeaders = { etag, 'cache-control': PHOTO_CACHE_CONTROL };
      // The header can list several tags, and a proxy can mark them as weak.
      if (headers['if-none-match']?.includes(etag)) return reply.code(304).headers(cacheHeaders).send();
      const content = requireFound(await readPhotoFile(context, storageKey, query.size));
      return reply.type('image/webp').headers(cacheHeaders).send(content);
    },
  );
}
