import { addStaff } from '../../server/src/admin/staff';
import { accountOf, openSession } from '../../server/src/auth/sessions';
import type { Context } from '../../server/src/context';

/** A session for a phone, with no code asked for. */
export async function signInDirectly(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  phone: string,
  asStaff = false,
) {
  if (asStaff) {
    await addStaff(db, phone, clock.now());
  }
  const id = await accountOf(db, phone, clock.now());
  return { id, token: await openSession(db, id, clock.now()) };
}
