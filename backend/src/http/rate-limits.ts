import { hash } from 'node:crypto';
import { endpoints } from '@platazo/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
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
  // A read, but one that loads every row of an account.
  [endpoints.exportAccountData.path]: 'upload',
  [endpoints.translateReview.path]: 'translation',
  [endpoints.requestSignInCode.path]: 'signInCode',
  [endpoints.createSession.path]: 'signIn',
};

// A 429 would make a load balancer remove a healthy server.
const UNLIMITED_PATHS: string[] = [endpoints.checkLiveness.path, endpoints.checkReadiness.path];

function getBucket({ method, routeOptions: { config, url = '' } }: FastifyRequest): Bucket {
  const isRead = method === 'GET' || method === 'HEAD';
  return config.rateLimitBucket ?? BUCKET_BY_PATH[url] ?? (isRead ? 'read' : 'write');
}

/** An IPv6 client controls a whole /64 network, so the network is its key. */
function getAddressKey({ ip = '' }: FastifyRequest): string {
  if (!ipaddr.IPv6.isValid(ip)) return ip;
  const address = ipaddr.IPv6.parse(ip);
  return address.isIPv4MappedAddress()
    ? address.toIPv4Address().toString()
    : address.parts.slice(0, 4).join(':');
}

async function consumePoint(limiter: RateLimiterAbstract, subject: string): Promise<void> {
  try {
    // Hashed, so that the table holds no IP address or user id in clear.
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

/** Must be registered before access control. */
export function registerRateLimits(app: FastifyInstance, { pool }: AppContext, limits: RateLimits): void {
  function createSharedLimiter(bucket: string, points: number, windowMinutes: number): RateLimiterAbstract {
    return new RateLimiterPostgres({
      keyPrefix: bucket,
      points,
      duration: windowMinutes * 60,
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  const { read, ...sharedLimits } = limits;
  // Counted per server, because a shared counter would add a database write to every read.
  const readLimiter = new RateLimiterMemory({ points: read.perAddress, duration: read.windowMinutes * 60 });
  const sharedLimitersByBucket = new Map(
    Object.entries(sharedLimits).map(([bucket, { perAddress, perMember, windowMinutes }]) => [
      bucket,
      {
        address: createSharedLimiter(bucket, perAddress, windowMinutes),
        member: perMember ? createSharedLimiter(bucket, perMember, windowMinutes) : null,
      },
    ]),
  );

  // Every request counts as a read before its token is looked up, which also bounds invalid tokens.
  app.addHook('onRequest', async (request) => {
    if (UNLIMITED_PATHS.includes(request.routeOptions.url ?? '')) return;
    await consumePoint(readLimiter, getAddressKey(request));
  });

  app.addHook('preParsing', async (request) => {
    const limiters = sharedLimitersByBucket.get(getBucket(request));
    if (!limiters || request.is404) return;
    // The member's limit comes first, so that one member cannot use up the limit of a shared address.
    if (limiters.member && request.viewer) await consumePoint(limiters.member, request.viewer.id);
    await consumePoint(limiters.address, getAddressKey(request));
  });
}
