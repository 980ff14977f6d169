import { randomBytes } from 'node:crypto';
import type { Language } from '@himma/contract';
import type { Database } from '../db/connect';
import { digest } from '../http/signing';

/** The sign-in identity of an E.164 number. Codes and limits are kept under it. */
export const subjectOf = (phone: string) => digest(`phone ${phone}`);

/** The id of a phone's account, which is made if there is none. */
export async function accountOf(
  db: Database,
  phone: string,
  now: Date,
  language?: Language,
) {
  const user = await db
    .insertInto('users')
    .values({
      auth_subject: subjectOf(phone),
      phone,
      language,
      created_at: now,
    })
    .onConflict(conflict =>
      conflict.column('auth_subject').doUpdateSet({ phone }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return user.id;
}

export async function openSession(db: Database, userId: string, now: Date) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), user_id: userId, last_used_at: now })
    .execute();
  return token;
}
