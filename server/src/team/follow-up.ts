import {
  ACTIVE_VOLUNTEER,
  OPEN_PICK_UP,
  type Assignment,
  type NewCall,
} from '@himma/contract';
import { sql } from 'kysely';
import type { Database } from '../db/connect';
import type { Row } from '../db/tables';
import { changedMeanwhile, colleagueName, expectVersion } from '../db/versions';
import { array, object, person } from '../db/view';
import type { Act } from '../db/work';
import { Refusal, invalid } from '../http/refusal';
import { notify } from '../notices/notify';
import { logAction } from './log';

/** A pick-up or a volunteer, locked. One staff member at a time rings the person. */
export interface FollowUp {
  subject: 'donation' | 'volunteer';
  row: Row<'donations'> | Row<'blood_volunteers'>;
  /** Stores who has it now. */
  giveTo(assigneeId: string | null): Promise<unknown>;
}

const UNDER_WAY = [...OPEN_PICK_UP, ...ACTIVE_VOLUNTEER];

async function expectUnderWay(act: Act, { row }: FollowUp) {
  if (row.user_id === act.actor.id) {
    throw new Refusal('own_item');
  }
  if (!UNDER_WAY.includes(row.status)) {
    throw await changedMeanwhile(act, row);
  }
}

async function refuseIfTaken(act: Act, { row }: FollowUp) {
  if (row.assignee_id && row.assignee_id !== act.actor.id) {
    throw new Refusal('taken', {
      by: await colleagueName(act, row.assignee_id),
    });
  }
}

export async function assign(
  act: Act,
  followUp: FollowUp,
  { assignee_id: assigneeId, version }: Assignment,
) {
  const { row, subject } = followUp;
  await expectUnderWay(act, followUp);
  if (row.assignee_id === assigneeId) {
    return;
  }
  if (version !== row.version) {
    await refuseIfTaken(act, followUp);
  }
  await expectVersion(act, row, version);

  if (assigneeId && assigneeId !== act.actor.id) {
    if (assigneeId === row.user_id) {
      throw new Refusal('own_item');
    }
    if (
      !(await act.tx
        .selectFrom('users')
        .select('id')
        .where('id', '=', assigneeId)
        .where('role', '=', 'staff')
        .forShare()
        .executeTakeFirst())
    ) {
      throw invalid('assignee_id');
    }
    await notify(
      act,
      assigneeId,
      subject === 'donation'
        ? 'team_pick_up_assigned'
        : 'team_volunteer_assigned',
      { [`${subject}_id`]: row.id },
    );
  }
  await followUp.giveTo(assigneeId);
  await logAction(act, 'assigned', subject, row.id);
}

/** Records a call. Ringing someone whom nobody has taken takes them. */
export async function logCall(
  act: Act,
  followUp: FollowUp,
  { outcome, note }: NewCall,
) {
  const { row, subject } = followUp;
  await expectUnderWay(act, followUp);
  await refuseIfTaken(act, followUp);
  if (!row.assignee_id) {
    await followUp.giveTo(act.actor.id);
  }
  await act.tx
    .insertInto('calls')
    .values({
      about_id: row.id,
      outcome,
      note,
      by_user_id: act.actor.id,
      at: act.now,
    })
    .execute();
  await logAction(act, 'called', subject, row.id);
  return row.id;
}

/** Returns a leaving member's open work to the queues. */
export async function releaseAssignments(tx: Database, userId: string) {
  for (const table of ['donations', 'blood_volunteers'] as const) {
    await tx
      .updateTable(table)
      .set(eb => ({ assignee_id: null, version: eb('version', '+', 1) }))
      .where('assignee_id', '=', userId)
      .where('status', 'in', UNDER_WAY)
      .execute();
  }
}

const latestCalls = (alias: string, most: number) => sql`
  select k.id, k.outcome, k.note, ${person('k.by_user_id')} as by, iso(k.at) as at
  from calls k
  where viewer.staff and ${sql.raw(`k.about_id = ${alias}.id order by k.position desc limit ${most}`)}`;

export const lastCallAbout = (alias: string) => object(latestCalls(alias, 1));
export const callsAbout = (alias: string) => array(latestCalls(alias, 20));
