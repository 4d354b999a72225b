import {createHmac, randomInt} from 'node:crypto';
import {createId, DomainError, type Language} from '@trajin/domain';
import {consumeRateLimit, type RateLimit} from '../http/rateLimit.ts';
import {MAIL_TEXTS} from '../mail/mailTexts.ts';
import {sendMail} from '../mail/sendMail.ts';
import {deriveKey} from '../secrets.ts';
import {addSeconds, DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS} from '../time.ts';
import {findAccountByEmail} from './accounts.ts';
import type {AuthContext} from './context.ts';

const CODE_LENGTH = 6;
const CODE_LIFETIME_MINUTES = 15;

const CODES_PER_EMAIL: RateLimit = {name: 'codesPerEmail', limit: 5, windowSeconds: HOUR_SECONDS};
const GUESSES_PER_CODE: RateLimit = {
  name: 'guessesPerCode',
  limit: 5,
  windowSeconds: CODE_LIFETIME_MINUTES * MINUTE_SECONDS,
};
const GUESSES_PER_EMAIL: RateLimit = {name: 'guessesPerEmail', limit: 20, windowSeconds: DAY_SECONDS};

/** A code that was emailed to prove that the user owns `email`. */
export interface EmailChallenge {
  id: string;
  email: string;
  /** Null if the email held an explanation in place of a code. */
  codeHash: string | null;
  expiresAt: string;
}

/**
 * Sends one email whether or not `email` has an account, so that only its owner learns which is the case.
 * It holds a code unless the address signs up twice or resets a password that does not exist.
 */
export async function sendChallenge(
  context: AuthContext,
  purpose: 'signUp' | 'reset',
  email: string,
  language: Language,
): Promise<EmailChallenge> {
  await consumeRateLimit(context, CODES_PER_EMAIL, email);
  const hasAccount = (await findAccountByEmail(context, email)) !== null;
  const isEligible = purpose === 'reset' ? hasAccount : !hasAccount;
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const texts = MAIL_TEXTS[language][purpose];
  await sendMail(context, {
    to: email,
    ...(isEligible ? texts.formatCode(code, CODE_LIFETIME_MINUTES) : texts.ineligible),
  });

  const id = createId();
  const expiresAt = addSeconds(context.clock.getCurrentTime(), CODE_LIFETIME_MINUTES * MINUTE_SECONDS);
  return {id, email, codeHash: isEligible ? hashCode(context, id, code) : null, expiresAt: expiresAt.toISOString()};
}

/** Throws DomainError `codeExpired`, `rateLimited` or `wrongCode` unless `code` answers `challenge`. */
export async function verifyChallenge(context: AuthContext, challenge: EmailChallenge, code: string): Promise<void> {
  if (new Date(challenge.expiresAt) <= context.clock.getCurrentTime()) {
    throw new DomainError('codeExpired', `code expired at ${challenge.expiresAt}`, {field: 'code'});
  }
  await consumeRateLimit(context, GUESSES_PER_CODE, challenge.id);
  await consumeRateLimit(context, GUESSES_PER_EMAIL, challenge.email);
  if (hashCode(context, challenge.id, code) !== challenge.codeHash) {
    throw new DomainError('wrongCode', `code does not match challenge ${challenge.id}`, {field: 'code'});
  }
}

function hashCode({secretKey}: AuthContext, challengeId: string, code: string): string {
  return createHmac('sha256', deriveKey(secretKey, 'emailCodes')).update(`${challengeId}:${code}`).digest('base64url');
}
