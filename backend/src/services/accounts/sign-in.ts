import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { SIGN_IN_CODE, type ErrorCode, type Language } from '@platazo/contract';
import type { AppContext } from '../../context';
import { runTransaction, type Database, type Transaction } from '../../db/connection';
import type { Row } from '../../db/tables';
import { ApiError, requireFound } from '../../errors';
import { createSession } from './sessions';
import { buildSignInMessage } from './sign-in-message';

/** The contract guarantees that exactly one field is set. */
interface Contact {
  email?: string;
  phone?: string;
}

const SECONDS_PER_DAY = 86_400;

const getRecipient = ({ email, phone }: Contact) => email ?? phone ?? '';
const getElapsedSeconds = (since: Date) => (Date.now() - since.getTime()) / 1000;

// A slow hash, because a six-digit code has only a million candidates.
async function hashCode(code: string, salt: string): Promise<string> {
  const key = (await promisify(scrypt)(code, salt, 32)) as Buffer;
  return key.toString('hex');
}

/** Returns the recipient's locked row. Its failure window starts at the first wrong code and lasts a day. */
async function lockCodeRow(
  transaction: Transaction,
  recipient: string,
): Promise<Row<'sign_in_codes'> | null> {
  const row = await transaction
    .selectFrom('sign_in_codes')
    .selectAll()
    .where('recipient', '=', recipient)
    .forUpdate()
    .executeTakeFirst();
  if (!row) return null;
  if (row.daily_failure_count === 0 || getElapsedSeconds(row.failure_window_started_at) > SECONDS_PER_DAY) {
    return { ...row, daily_failure_count: 0, failure_window_started_at: new Date() };
  }
  if (row.daily_failure_count >= SIGN_IN_CODE.maxDailyFailures) throw new ApiError('too_many_wrong_codes');
  return row;
}

async function updateCodeRow(
  db: Database,
  row: Partial<Row<'sign_in_codes'>> & { recipient: string },
): Promise<void> {
  await db.updateTable('sign_in_codes').set(row).where('recipient', '=', row.recipient).execute();
}

function assertResendAllowed(sentAt: Date): void {
  const retryAfterSeconds = Math.ceil(SIGN_IN_CODE.resendDelaySeconds - getElapsedSeconds(sentAt));
  if (retryAfterSeconds > 0) throw new ApiError('resend_too_soon', { retryAfterSeconds });
}

async function issueCode(db: Database, recipient: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE.digitCount)).padStart(SIGN_IN_CODE.digitCount, '0');
  const salt = randomBytes(16).toString('hex');
  const codeHash = await hashCode(code, salt);
  await runTransaction(db, async (transaction) => {
    await transaction
      .insertInto('sign_in_codes')
      .values({ recipient })
      .onConflict((conflict) => conflict.column('recipient').doUpdateSet({ recipient }))
      .execute();
    const row = await lockCodeRow(transaction, recipient);
    if (row?.code_hash) assertResendAllowed(row.sent_at);
    await updateCodeRow(transaction, {
      recipient,
      code_hash: codeHash,
      code_salt: salt,
      sent_at: new Date(),
      attempt_count: 0,
    });
  });
  return code;
}

export async function sendSignInCode(
  context: AppContext,
  contact: Contact,
  language: Language,
): Promise<void> {
  const sender = contact.email ? context.mailSender : requireFound(context.smsSender, 'sms_not_configured');
  const recipient = getRecipient(contact);
  const code = await issueCode(context.db, recipient);
  try {
    const result = await sender.send({ to: recipient, ...buildSignInMessage(code, language) });
    if (result === 'recipient_rejected') throw new ApiError('recipient_rejected');
  } catch (error) {
    // An undelivered code must not start the resend delay.
    await updateCodeRow(context.db, { recipient, code_hash: null });
    throw error instanceof ApiError
      ? error
      : new ApiError('delivery_unavailable', undefined, { cause: error });
  }
}

/** Returns an error code instead of throwing, so that the failure counts are committed. */
async function findCodeError(
  transaction: Transaction,
  recipient: string,
  code: string,
): Promise<ErrorCode | null> {
  const row = await lockCodeRow(transaction, recipient);
  if (!row?.code_hash || !row.code_salt) return 'expired_code';
  const isExpired = getElapsedSeconds(row.sent_at) > SIGN_IN_CODE.lifetimeMinutes * 60;
  if (isExpired || row.attempt_count >= SIGN_IN_CODE.maxAttempts) return 'expired_code';

  if ((await hashCode(code, row.code_salt)) !== row.code_hash) {
    await updateCodeRow(transaction, {
      ...row,
      attempt_count: row.attempt_count + 1,
      daily_failure_count: row.daily_failure_count + 1,
    });
    return 'wrong_code';
  }
  return null;
}

/** Fails and counts attempts like `signIn`, but leaves a correct code usable and creates no account. */
export async function checkSignInCode(
  { db }: AppContext,
  { code, ...contact }: Contact & { code: string },
): Promise<void> {
  const errorCode = await runTransaction(db, (transaction) =>
    findCodeError(transaction, getRecipient(contact), code),
  );
  if (errorCode) throw new ApiError(errorCode);
}

export async function signIn(
  { db }: AppContext,
  { code, ...contact }: Contact & { code: string },
  language: Language,
): Promise<{ token: string; userId: string }> {
  const recipient = getRecipient(contact);
  const errorCode = await runTransaction(db, async (transaction) => {
    const codeError = await findCodeError(transaction, recipient, code);
    if (!codeError) await updateCodeRow(transaction, { recipient, code_hash: null });
    return codeError;
  });
  if (errorCode) throw new ApiError(errorCode);

  const user = await db
    .insertInto('users')
    .values({ ...contact, language })
    .onConflict((conflict) => conflict.column(contact.email ? 'email' : 'phone').doUpdateSet(contact))
    .returning('id')
    .executeTakeFirstOrThrow();
  return { token: await createSession(db, user.id), userId: user.id };
}
