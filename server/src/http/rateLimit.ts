import {createHmac} from 'node:crypto';
import {DomainError} from '@trajin/domain';
import type {Request} from 'express';
import {ipKeyGenerator} from 'express-rate-limit';
import {QueryTypes} from 'sequelize';
import type {ServerContext} from '../dependencies.ts';
import {deriveKey} from '../secrets.ts';
import {addSeconds} from '../time.ts';

export interface RateLimit {
  name: string;
  limit: number;
  windowSeconds: number;
}

const CONSUME_SQL = `
  INSERT INTO rate_limits AS stored VALUES ($keyHash, 1, $expiresAt)
  ON CONFLICT (key_hash) DO UPDATE SET
    attempt_count = CASE WHEN stored.expires_at > $now THEN stored.attempt_count + 1 ELSE 1 END,
    expires_at = CASE WHEN stored.expires_at > $now THEN stored.expires_at ELSE excluded.expires_at END
  RETURNING attempt_count AS "attemptCount", expires_at AS "expiresAt"`;

/** Counts an attempt for `key` across all server processes. Throws DomainError `rateLimited` past the limit. */
export async function consumeRateLimit(context: ServerContext, rateLimit: RateLimit, key: string): Promise<void> {
  const {name, limit, windowSeconds} = rateLimit;
  const now = context.clock.getCurrentTime();
  const [counter] = await context.database.sequelize.query<{attemptCount: number; expiresAt: Date}>(CONSUME_SQL, {
    bind: {keyHash: hashKey(context, rateLimit, key), now, expiresAt: addSeconds(now, windowSeconds)},
    type: QueryTypes.SELECT,
  });
  if (counter.attemptCount > limit) {
    throw new DomainError('rateLimited', `${name} allows ${limit} attempts in ${windowSeconds} s`, {
      retryAfterSeconds: Math.ceil((counter.expiresAt.getTime() - now.getTime()) / 1000),
    });
  }
}

/** Takes back one attempt, for limits that count only failures. */
export async function refundRateLimit(context: ServerContext, rateLimit: RateLimit, key: string): Promise<void> {
  await context.database.sequelize.query(
    'UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key_hash = $1',
    {
      bind: [hashKey(context, rateLimit, key)],
    },
  );
}

/** Returns the client's IPv4 address or IPv6 subnet. */
export function getClientAddress(request: Request): string {
  return ipKeyGenerator(request.ip ?? '');
}

// Keys are email and IP addresses, also of people who have no account.
function hashKey({secretKey}: ServerContext, {name}: RateLimit, key: string): string {
  return createHmac('sha256', deriveKey(secretKey, 'rateLimits')).update(`${name}:${key}`).digest('base64url');
}
