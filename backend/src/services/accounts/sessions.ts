import { hash, randomBytes } from 'node:crypto';
import { sql } from 'kysely';
import type { Viewer } from '../../context';
import { queryPrepared, type Connection, type Database } from '../../db/connection';

const SESSION_EXPIRY = sql<Date>`now() + interval '90 days'`;

const hashToken = (token: string) => hash('sha256', token);

/** Returns a new token. Only its hash is stored. */
export async function createSession(db: Database, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: hashToken(token), user_id: userId, expires_at: SESSION_EXPIRY })
    .execute();
  return token;
}

/** Returns the user of a valid token, and extends the token's expiry at most once a week. */
export async function findViewer(connection: Connection, token: string): Promise<Viewer | null> {
  const tokenHash = hashToken(token);
  const [session] = await queryPrepared(
    connection,
    sql<Omit<Viewer, 'tokenHash'> & { isRenewalDue: boolean }>`
    select users.id, role, language, is_hidden as "isHidden",
      handle is not null and terms_accepted_at is not null as "hasCompletedProfile",
      expires_at < ${SESSION_EXPIRY} - interval '7 days' as "isRenewalDue"
    from sessions join users on users.id = sessions.user_id
    where token_hash = ${tokenHash} and expires_at > now()`,
  );
  if (!session) return null;

  const { isRenewalDue, ...viewer } = session;
  if (isRenewalDue) {
    await connection.db
      .updateTable('sessions')
      .set({ expires_at: SESSION_EXPIRY })
      .where('token_hash', '=', tokenHash)
      .execute();
  }
  return { ...viewer, tokenHash };
}
