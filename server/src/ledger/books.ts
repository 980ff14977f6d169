import { randomInt } from 'node:crypto';
import { baghdadDay } from '@himma/contract';
import type { QueryCreator } from 'kysely';
import { STANDING, followTotal } from '../cases/moves';
import type { Database } from '../db/connect';
import type { Row, Tables } from '../db/tables';
import type { Work } from '../db/work';

const TALLY_SLOTS = 16;

/** Adds to a day's sum for the overview. */
export async function tally(
  { tx, now }: Work,
  measure: Row<'tallies'>['measure'],
  amount: number,
  on = now,
) {
  // Only card gifts arrive fast enough to contend for a row.
  const slot = measure === 'card' ? randomInt(TALLY_SLOTS) : 0;
  await tx
    .insertInto('tallies')
    .values({ day: baghdadDay(on), measure, slot, amount })
    .onConflict(conflict =>
      conflict
        .columns(['day', 'measure', 'slot'])
        .doUpdateSet(eb => ({ amount: eb('tallies.amount', '+', amount) })),
    )
    .execute();
}

export async function moveCustody(
  { tx }: Work,
  userId: string,
  amount: number,
) {
  await tx
    .insertInto('custody')
    .values({ user_id: userId, held_iqd: amount })
    .onConflict(conflict =>
      conflict
        .column('user_id')
        .doUpdateSet(eb => ({ held_iqd: eb('custody.held_iqd', '+', amount) })),
    )
    .execute();
}

/** A collector's balance, held until the transaction ends. */
export async function cashHeldBy(tx: Database, userId: string) {
  const custody = await tx
    .selectFrom('custody')
    .select('held_iqd')
    .where('user_id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return custody?.held_iqd ?? 0;
}

const raise = (
  db: QueryCreator<Tables>,
  caseId: string,
  amount: number,
  receipts: number,
) =>
  db
    .updateTable('cases')
    .set(eb => ({
      raised_iqd: eb('raised_iqd', '+', amount),
      receipts_issued: eb('receipts_issued', '+', receipts),
    }))
    .where('id', '=', caseId)
    .returning([...STANDING, 'receipts_issued']);

async function book(
  work: Work,
  gift: Row<'donations'>,
  amount: number,
  settledAt: Date,
) {
  if (gift.method === 'cash') {
    await moveCustody(work, gift.assignee_id!, amount);
  }
  await tally(work, gift.method, amount, settledAt);
}

/**
 * Counts a gift that was just paid or received. The total and the receipt's number come
 * from one last statement, so a busy case's row is held for as short a time as can be.
 */
export async function countGift(
  work: Work,
  gift: Row<'donations'>,
  amount: number,
) {
  await book(work, gift, amount, work.now);
  const item = await work.tx
    .with('raised', db => raise(db, gift.case_id, amount, 1))
    .with('receipt', db =>
      db.insertInto('receipts').values({
        donation_id: gift.id,
        case_id: gift.case_id,
        number: db.selectFrom('raised').select('receipts_issued'),
        at: work.now,
      }),
    )
    .selectFrom('raised')
    .selectAll()
    .executeTakeFirstOrThrow();
  await followTotal(work, item);
}

/** Moves the books by the change in a counted gift, on the day that it was first counted. */
export async function recountGift(
  work: Work,
  gift: Row<'donations'>,
  difference: number,
) {
  const receipt = await work.tx
    .selectFrom('receipts')
    .select('at')
    .where('donation_id', '=', gift.id)
    .executeTakeFirstOrThrow();
  await book(work, gift, difference, receipt.at);
  await followTotal(
    work,
    await raise(work.tx, gift.case_id, difference, 0).executeTakeFirstOrThrow(),
  );
}
