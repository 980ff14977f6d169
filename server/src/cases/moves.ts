import { OPEN_PICK_UP, type Mover, type Status } from '@himma/contract';
import type { Row } from '../db/tables';
import { expectMove, revise } from '../db/versions';
import type { Act, Work } from '../db/work';
import { notify, notifyPoster } from '../notices/notify';
import { logAction } from '../team/log';

/** What a case's status depends on. */
export const STANDING = [
  'id',
  'poster_id',
  'status',
  'version',
  'updated_by',
  'raised_iqd',
  'target_iqd',
] as const;
type Standing = Pick<Row<'cases'>, (typeof STANDING)[number]>;

export const dropRevision = ({ tx }: Work, caseId: string) =>
  tx
    .deleteFrom('case_revisions')
    .where('case_id', '=', caseId)
    .returning([
      'title',
      'description',
      'category_id',
      'governorate_code',
      'target_iqd',
      'photos',
    ])
    .executeTakeFirst();

/** Every change of a case's status. Any edit that was waiting is dropped with it. */
export async function moveCase(
  work: Work,
  item: Standing,
  to: Status<'case'>,
  mover: Mover,
  changes: Partial<Row<'cases'>> = {},
) {
  await expectMove(work, 'case', item, to, mover);
  await dropRevision(work, item.id);
  await revise(work, 'cases', item.id, {
    status: to,
    submitted_at: null,
    reject_reason: null,
    ...changes,
  });
}

/** Funds or reopens a case whose total has just moved. */
export async function followTotal(work: Work, item: Standing) {
  const reached = item.raised_iqd >= item.target_iqd;
  if (item.status === (reached ? 'open' : 'funded')) {
    await moveCase(work, item, reached ? 'funded' : 'open', 'system');
    await notifyPoster(
      work,
      item.poster_id,
      reached ? 'case_funded' : 'case_reopened',
      { case_id: item.id },
    );
  }
}

export async function closeCase(
  act: Act,
  item: Standing,
  mover: Mover,
  reason?: string,
) {
  await moveCase(act, item, 'closed', mover, {
    closed_at: act.now,
    reject_reason: reason ?? null,
  });
  await logAction(act, 'closed', 'case', item.id);
  await notifyPoster(act, item.poster_id, 'case_closed', { case_id: item.id });

  const waiting = await act.tx
    .selectFrom('donations')
    .select(['id', 'user_id'])
    .where('case_id', '=', item.id)
    .where('status', 'in', OPEN_PICK_UP)
    .execute();
  for (const pledge of waiting) {
    await notify(act, pledge.user_id, 'gift_case_closed', {
      donation_id: pledge.id,
    });
  }
}
