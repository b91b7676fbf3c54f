import { hash } from 'node:crypto';
import { endpoints } from '@platazo/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { AppContext } from '../context';
import { ApiError } from '../errors';

type Bucket = 'read' | 'write' | 'upload' | 'translation' | 'signInCode' | 'signIn';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `read` for GET and to `write` for other methods. */
    rateLimitBucket?: Bucket;
  }
}

interface RateLimit {
  perAddress: number;
  perMember?: number;
  windowMinutes: number;
}

export type RateLimits = Record<Bucket, RateLimit>;

/** Sized for a table of twenty on one Wi-Fi, each posting a ten-dish meal. */
export const DEFAULT_RATE_LIMITS: RateLimits = {
  read: { perAddress: 12_000, windowMinutes: 1 },
  write: { perAddress: 4000, perMember: 600, windowMinutes: 10 },
  upload: { perAddress: 500, perMember: 60, windowMinutes: 10 },
  translation: { perAddress: 600, perMember: 120, windowMinutes: 10 },
  signInCode: { perAddress: 60, windowMinutes: 10 },
  signIn: { perAddress: 150, windowMinutes: 10 },
};

const BUCKET_BY_PATH: Record<string, Bucket> = {
  [endpoints.uploadMedia.path]: 'upload',
  [endpoints.translateReview.path]: 'translation',
  [endpoints.requestSignInCode.path]: 'signInCode',
  [endpoints.createSession.path]: 'signIn',
};

function getBucket({ method, routeOptions }: FastifyRequest): Bucket {
  if (routeOptions.config.rateLimitBucket) return routeOptions.config.rateLimitBucket;
  if (method === 'GET' || method === 'HEAD') return 'read';
  return BUCKET_BY_PATH[routeOptions.url ?? ''] ?? 'write';
}

async function consumePoint(limiter: RateLimiterAbstract, subject: string): Promise<void> {
  try {
    // Hashed, so that the table holds no IP address or user id.
    await limiter.consume(hash('sha256', subject));
  } catch (result) {
    if (!(result instanceof RateLimiterRes)) throw result;
    const retryAfterSeconds = Math.max(1, Math.ceil(result.msBeforeNext / 1000));
    throw new ApiError('rate_limited', {
      limit: limiter.points,
      windowMinutes: limiter.duration / 60,
      retryAfterSeconds,
      retryAfterMinutes: Math.ceil(retryAfterSeconds / 60),
    });
  }
}

export function registerRateLimits(app: FastifyInstance, { pool }: AppContext, limits: RateLimits): void {
  function createLimiter(bucket: string, points: number, windowMinutes: number): RateLimiterAbstract {
    const options = { keyPrefix: bucket, points, duration: windowMinutes * 60 };
    // Reads are counted per server, because a shared counter would add a database write to every read.
    if (bucket === 'read') return new RateLimiterMemory(options);
    return new RateLimiterPostgres({
      ...options,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  const limitersByBucket = new Map(
    Object.entries(limits).map(([bucket, { perAddress, perMember, windowMinutes }]) => [
      bucket,
      {
        address: createLimiter(bucket, perAddress, windowMinutes),
        member: perMember ? createLimiter(bucket, perMember, windowMinutes) : null,
      },
    ]),
  );

  app.addHook('onRequest', async (request) => {
    const limiters = limitersByBucket.get(getBucket(request));
    if (!limiters || request.is404) return;
    // The member's limit comes first, so that one member cannot use up the limit of a shared address.
    if (limiters.member && request.viewer) await consumePoint(limiters.member, request.viewer.id);
    await consumePoint(limiters.address, request.ip);
  });
}
