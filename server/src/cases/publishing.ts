import type { CaseChange, CaseContent } from '@himma/contract';
import type { Row } from '../db/tables';
import {
  changedMeanwhile,
  differences,
  expectMover,
  expectVersion,
  lock,
  justMadeIt,
  moverOf,
  newborn,
  revise,
} from '../db/versions';
import type { Act } from '../db/work';
import { Refusal, required } from '../http/refusal';
import { notifyPoster } from '../notices/notify';
import { expectOwnUploads } from '../photos/store';
import { posterById, publisher, searchableCase } from '../posters/posters';
import { logAction } from '../team/log';
import { closeCase, dropRevision, moveCase } from './moves';

type Case = Row<'cases'>;

const contentOf = ({
  title,
  description,
  category_id,
  governorate_code,
  target_iqd,
  photos,
}: CaseContent) => ({
  title,
  description,
  category_id,
  governorate_code,
  target_iqd,
  photos,
});

function expectRoom(item: Case, { target_iqd }: CaseContent) {
  if (target_iqd <= item.raised_iqd) {
    throw new Refusal('target_too_low', { amount_iqd: item.raised_iqd });
  }
}

export async function submitCase(act: Act, content: CaseContent) {
  const poster = await publisher(act);
  await expectOwnUploads(act, 'photos', content.photos);
  const { id } = await act.tx
    .insertInto('cases')
    .values({
      ...contentOf(content),
      ...newborn(act),
      poster_id: poster.id,
      poster_verified: true,
      status: 'pending_review',
      submitted_at: act.now,
      search: searchableCase(content, poster),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await logAction(act, 'submitted', 'case', id);
  return id;
}

/** Keeps an edit of an open case beside the approved content, which stays live. */
async function proposeRevision(act: Act, item: Case, content: CaseContent) {
  expectRoom(item, content);
  await dropRevision(act, item.id);
  const differs = differences(content, item);
  if (differs) {
    await act.tx
      .insertInto('case_revisions')
      .values({ case_id: item.id, ...content })
      .execute();
  }
  await revise(act, 'cases', item.id, {
    reject_reason: null,
    submitted_at: differs ? (item.submitted_at ?? act.now) : null,
  });
}

async function edit(
  act: Act,
  item: Case,
  poster: Row<'posters'>,
  fields: Partial<CaseContent>,
) {
  const revision = await act.tx
    .selectFrom('case_revisions')
    .selectAll()
    .where('case_id', '=', item.id)
    .executeTakeFirst();
  const standing = contentOf(revision ?? item);
  const changes = differences(fields, standing);
  if (!changes && item.status !== 'rejected') {
    return;
  }
  const content = { ...standing, ...changes };
  await expectOwnUploads(act, 'photos', content.photos);

  const inPlace = { ...content, search: searchableCase(content, poster) };
  if (item.status === 'open') {
    await proposeRevision(act, item, content);
  } else if (item.status === 'pending_review') {
    await revise(act, 'cases', item.id, inPlace);
  } else {
    await moveCase(act, item, 'pending_review', 'owner', {
      ...inPlace,
      submitted_at: act.now,
    });
  }
  await logAction(act, 'edited', 'case', item.id);
}

/** Decides a new case, or an open one's revision. A reason makes it a rejection. */
async function review(
  act: Act,
  item: Case,
  poster: Row<'posters'>,
  rejection: string | null,
) {
  const outcome = rejection ? 'rejected' : 'approved';
  if (item.status === 'open') {
    const revision = await dropRevision(act, item.id);
    if (!revision) {
      throw await changedMeanwhile(act, item);
    }
    if (!rejection) {
      expectRoom(item, revision);
    }
    const content = rejection
      ? {}
      : { ...revision, search: searchableCase(revision, poster) };
    await revise(act, 'cases', item.id, {
      ...content,
      submitted_at: null,
      reject_reason: rejection,
    });
  } else if (rejection) {
    await moveCase(act, item, 'rejected', 'staff', {
      reject_reason: rejection,
    });
  } else {
    await moveCase(act, item, 'open', 'staff', { approved_at: act.now });
  }
  await logAction(act, outcome, 'case', item.id);
  await notifyPoster(
    act,
    poster.id,
    `${item.status === 'open' ? 'revision' : 'case'}_${outcome}`,
    { case_id: item.id },
  );
}

export async function changeCase(
  act: Act,
  id: string,
  { status, reject_reason, version, ...fields }: CaseChange,
) {
  const item = await lock(act, 'cases', id);
  const poster = await posterById(act, item.poster_id);
  const mover = moverOf(
    act,
    poster.owner_user_id,
    item.approved_at !== null && poster.verified,
  );
  const edits = Object.keys(fields).length > 0;
  if (status) {
    expectMover('case', status, mover, act);
  }
  if (edits && (status || mover !== 'owner')) {
    throw new Refusal('forbidden');
  }
  if (status === 'closed' && justMadeIt(act, item, status)) {
    return;
  }
  await expectVersion(
    act,
    item,
    status === 'open' ? required('version', version) : version,
  );

  if (edits) {
    await edit(act, item, poster, fields);
  } else if (status === 'closed') {
    await closeCase(act, item, mover, reject_reason);
  } else if (status) {
    await review(
      act,
      item,
      poster,
      status === 'open' ? null : required('reject_reason', reject_reason),
    );
  }
}
