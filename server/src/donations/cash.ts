import { randomInt } from 'node:crypto';
import type { DonationChange } from '@himma/contract';
import { refuseOwnCase } from '../cases/lookup';
import type { Row } from '../db/tables';
import {
  expectMover,
  expectVersion,
  lock,
  justMadeIt,
  moverOf,
  revise,
} from '../db/versions';
import type { Act } from '../db/work';
import { required } from '../http/refusal';
import { notify } from '../notices/notify';
import type { FollowUp } from '../team/follow-up';
import { logAction } from '../team/log';
import { moveDonation } from './moves';

type Gift = Row<'donations'>;

/** What the collector says at the door. It never repeats the one before it. */
function newDoorCode(previous: string | null): string {
  const code = String(randomInt(1000, 10_000));
  return code === previous ? newDoorCode(previous) : code;
}

/** Whether the actor has just made this very change, and its reply was lost. */
function isRepeat(act: Act, gift: Gift, change: DonationChange) {
  if (!justMadeIt(act, gift, change.status)) {
    return false;
  }
  if (change.status === 'collection_scheduled') {
    return gift.collection_at?.getTime() === Date.parse(change.collection_at);
  }
  return (
    change.status === 'cancelled' || gift.received_iqd === change.received_iqd
  );
}

export async function changePickUp(
  act: Act,
  id: string,
  change: DonationChange,
) {
  const gift = await lock(act, 'donations', id);
  const mover = moverOf(act, gift.user_id);
  expectMover('donation', change.status, mover, act);
  if (isRepeat(act, gift, change)) {
    return;
  }
  await expectVersion(act, gift, change.version);

  let changes: Partial<Gift> = {};
  if (change.status === 'collection_scheduled') {
    changes = {
      collection_at: new Date(change.collection_at),
      assignee_id: gift.assignee_id ?? act.actor.id,
      door_code:
        (gift.assignee_id && gift.door_code) || newDoorCode(gift.door_code),
    };
    await logAction(act, 'scheduled', 'donation', id);
  } else if (change.status === 'received') {
    await refuseOwnCase(act, gift.case_id);
    if (gift.status === 'cancelled') {
      required('reason', change.reason);
    }
    // Whoever records the cash has it in hand, whoever was to collect it.
    changes = { received_iqd: change.received_iqd, assignee_id: act.actor.id };
    await logAction(act, 'received', 'donation', id, change.received_iqd);
  } else if (mover === 'staff') {
    await logAction(act, 'cancelled', 'donation', id);
  }
  await moveDonation(act, gift, change.status, mover, {
    changes,
    reason: change.reason,
  });
}

export async function pickUpFollowUp(act: Act, id: string): Promise<FollowUp> {
  const row = await lock(act, 'donations', id);
  return {
    subject: 'donation',
    row,
    async giveTo(assigneeId) {
      if (assigneeId) {
        await refuseOwnCase(act, row.case_id, assigneeId);
      }
      const announced = row.status === 'collection_scheduled';
      await revise(act, 'donations', id, {
        assignee_id: assigneeId,
        door_code: announced ? newDoorCode(row.door_code) : null,
      });
      if (announced && assigneeId) {
        await notify(act, row.user_id, 'collector_changed', {
          donation_id: id,
        });
      }
    },
  };
}
