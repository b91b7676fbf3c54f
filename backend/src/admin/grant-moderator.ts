import { emailField } from '@platazo/contract';
import type { Database } from '../db/connection';

export async function grantModerator(db: Database, emailArgument: string): Promise<void> {
  const { data: email } = emailField.safeParse(emailArgument);
  if (!email) throw new Error(`${JSON.stringify(emailArgument)} is not an email address.`);
  const user = await db
    .updateTable('users')
    .set({ role: 'moderator' })
    .where('email', '=', email)
    .returning('id')
    .executeTakeFirst();
  if (!user)
    throw new Error(`No account has the address ${email}. Sign in with it once, then run this again.`);
  console.log(`${email} is a moderator.`);
}
