import {
  canEverMove,
  canMove,
  type Mover,
  type Status,
  type Subject,
} from '@himma/contract';
import { sql } from 'kysely';
import { Refusal, found } from '../http/refusal';
import type { Row } from './tables';
import type { Act, Work } from './work';

type Table =
  'posters' | 'cases' | 'donations' | 'blood_requests' | 'blood_volunteers';

interface Changeable<S = string> {
  status: S;
  version: number;
  updated_by: string | null;
}

/** Reads a row and holds it until the transaction ends. */
export async function lock<T extends Table | 'hand_ins'>(
  { tx }: Work,
  table: T,
  id: string,
) {
  const { rows } = await sql<
    Row<T>
  >`select * from ${sql.table(table)} where id = ${id} for no key update`.execute(
    tx,
  );
  return found(rows[0]);
}

/** The times of a new row. */
export const newborn = ({ now }: Work) => ({
  created_at: now,
  updated_at: now,
});

/** Changes a row as its next version, and records who did. */
export async function revise<T extends Table>(
  work: Work,
  table: T,
  id: string,
  changes: Partial<Row<T>>,
) {
  const columns = Object.entries({
    ...changes,
    updated_by: work.actor?.id ?? null,
    updated_at: work.now,
  })
    .filter(([, value]) => value !== undefined)
    .map(([column, value]) => sql`${sql.ref(column)} = ${value}`);
  const { rows } = await sql<Row<T>>`
    update ${sql.table(table)} set ${sql.join(columns)}, version = version + 1
    where id = ${id} returning *`.execute(work.tx);
  return rows[0];
}

/** The fields of an edit that differ from what stands. */
export function differences<T extends object>(
  edit: Partial<T>,
  standing: T,
): Partial<T> | undefined {
  const changed = Object.entries(edit).filter(
    ([name, value]) =>
      value !== undefined &&
      JSON.stringify(value) !== JSON.stringify(standing[name as keyof T]),
  );
  return changed.length
    ? (Object.fromEntries(changed) as Partial<T>)
    : undefined;
}

/** A colleague's name, which only staff are told. */
export async function colleagueName(
  { tx, actor }: Work,
  userId: string | null,
) {
  if (actor?.role !== 'staff' || !userId) {
    return undefined;
  }
  const user = await tx
    .selectFrom('users')
    .select('name')
    .where('id', '=', userId)
    .where('role', '=', 'staff')
    .executeTakeFirst();
  return user?.name ?? undefined;
}

/** Tells the slower of two people what the row has become. */
export const changedMeanwhile = async (
  work: Work,
  row: Omit<Changeable, 'version'>,
) =>
  new Refusal('changed', {
    status: row.status,
    by: await colleagueName(work, row.updated_by),
  });

/** Whether the actor's own last change gave the row this status, as when a reply was lost. */
export const justMadeIt = ({ actor }: Act, row: Changeable, status: string) =>
  row.status === status && row.updated_by === actor.id;

/** Refuses a request that was made from an older version. */
export async function expectVersion(
  work: Work,
  row: Changeable,
  version: number | undefined,
) {
  if (version !== undefined && version !== row.version) {
    throw await changedMeanwhile(work, row);
  }
}

export function expectMover<S extends Subject>(
  subject: S,
  to: Status<S>,
  mover: Mover,
  { actor }: Work,
) {
  if (!canEverMove(subject, to, mover)) {
    throw new Refusal(actor?.role === 'staff' ? 'own_item' : 'forbidden');
  }
}

/** Holds a move to the table of moves. */
export async function expectMove<S extends Subject>(
  work: Work,
  subject: S,
  row: Changeable<Status<S>>,
  to: Status<S>,
  mover: Mover,
) {
  expectMover(subject, to, mover, work);
  if (!canMove(subject, row.status, to, mover)) {
    throw await changedMeanwhile(work, row);
  }
}

/** What the actor is to a row. With their own things, staff are only owners. */
export function moverOf(
  { actor }: Act,
  ownerId: string | null,
  isPublic = false,
): Mover {
  if (actor.id === ownerId) {
    return 'owner';
  }
  if (actor.role === 'staff') {
    return 'staff';
  }
  throw new Refusal(isPublic ? 'forbidden' : 'not_found');
}
