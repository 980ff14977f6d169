import { accountOf, subjectOf } from '../auth/sessions';
import type { Database } from '../db/connect';
import { cashHeldBy } from '../ledger/books';
import { SetupError } from '../settings';
import { releaseAssignments } from '../team/follow-up';
import { logAction } from '../team/log';

/** Makes a phone's account staff, before or after its first sign-in. */
export const addStaff = (db: Database, phone: string, now: Date) =>
  db.transaction().execute(async tx => {
    const id = await accountOf(tx, phone, now);
    const promoted = await tx
      .updateTable('users')
      .set({ role: 'staff' })
      .where('id', '=', id)
      .where('role', '!=', 'staff')
      .returning('id')
      .executeTakeFirst();
    if (promoted) {
      await logAction({ tx, now }, 'staff_added', 'user', id);
    }
  });

/** Ends a staff role at once, and returns the cash that the person still holds. */
export const removeStaff = (db: Database, phone: string, now: Date) =>
  db.transaction().execute(async tx => {
    const member = await tx
      .selectFrom('users as u')
      .leftJoin('posters as p', 'p.owner_user_id', 'u.id')
      .select(['u.id', 'p.verified'])
      .where('u.auth_subject', '=', subjectOf(phone))
      .where('u.role', '=', 'staff')
      .executeTakeFirst();
    if (!member) {
      throw new SetupError(`${phone} is not staff.`);
    }
    await tx
      .updateTable('users')
      .set({ role: member.verified ? 'poster' : 'donor' })
      .where('id', '=', member.id)
      .execute();
    await releaseAssignments(tx, member.id);
    await logAction({ tx, now }, 'staff_removed', 'user', member.id);
    return cashHeldBy(tx, member.id);
  });

export const listStaff = (db: Database) =>
  db
    .selectFrom('users')
    .select(['id', 'phone', 'name'])
    .where('role', '=', 'staff')
    .orderBy('created_at')
    .execute();
