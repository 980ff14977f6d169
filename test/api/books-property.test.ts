import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { checkBooks } from '../../server/src/ledger/checks';
import { allOf } from '../support/client';
import { startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);
const auditor = await world.staff();

/** Each step calls the API and, once it succeeds, does its own sums in `books`. */
const steps = {
  async card(books, { donor, item, amount }) {
    await world.paidGift(donor, item, amount);
    item.raised += amount;
  },
  async cash(books, { donor, item, staff, amount }) {
    const { id } = await world.receivedGift(donor, item, staff, amount, 1000);
    books.cash.push({ id, item, staff, amount });
    item.raised += amount;
    staff.held += amount;
  },
  async correct(books, { pick, amount }) {
    const gift = pick(books.cash);
    const corrected = amount - 1000;
    await auditor.post(`/donations/${gift?.id}/corrections`, {
      received_iqd: corrected,
      reason: 'Recounted',
    });
    gift.item.raised += corrected - gift.amount;
    gift.staff.held += corrected - gift.amount;
    gift.amount = corrected;
  },
  async handIn(books, { staff, amount }) {
    const { id } = await staff.post('/staff/hand-ins', { amount_iqd: amount });
    await auditor.patch(`/staff/hand-ins/${id}`, { confirmed: true });
    assert.ok(amount <= staff.held);
    staff.held -= amount;
  },
  async deliver(books, { item, staff, amount }) {
    const { id } = await staff.post(`/cases/${item.id}/deliveries`, {
      amount_iqd: amount,
      note: 'Handed over',
    });
    books.deliveries.push({ id, item, amount });
    item.delivered += amount;
    assert.ok(item.delivered <= item.raised);
  },
  async reverse(books, { pick, staff }) {
    const delivery = pick(books.deliveries);
    await staff.post(`/deliveries/${delivery?.id}/reversal`, {
      reason: 'A mistake',
    });
    delivery.item.delivered -= delivery.amount;
  },
  async deleteDonor(books, { donor }) {
    await donor.delete('/me');
    books.donors[books.donors.indexOf(donor)] = await world.donor();
  },
  async deleteStaff(books, { staff }) {
    await staff.delete('/me');
    assert.ok(staff.held <= 0);
    books.departed.push(staff);
    books.staff[books.staff.indexOf(staff)] = await collector();
  },
};

const collector = async () => ({ ...(await world.staff()), held: 0 });
const tracked = async target_iqd => ({
  ...(await world.openCase({ target_iqd })),
  raised: 0,
  delivered: 0,
});

async function expectBalanced(books) {
  for (const item of books.cases) {
    assert.partialDeepStrictEqual(await auditor.get(`/cases/${item.id}`), {
      raised_iqd: item.raised,
      delivered_iqd: item.delivered,
      status: item.raised >= item.target_iqd ? 'funded' : 'open',
    });
  }
  const members = await allOf(auditor, '/staff/members');
  for (const staff of [...books.staff, ...books.departed]) {
    assert.equal(
      members.find(member => member.id === staff.id)?.held_iqd ?? 0,
      staff.held,
    );
  }
  assert.deepEqual(await checkBooks(world.context.db), []);
}

test('the books balance after every random step', async () => {
  const succeeded = new Set();
  const step = fc.tuple(
    fc.constantFrom('cash', 'cash', ...Object.keys(steps)),
    fc.nat(100),
    fc.nat(100),
    fc.integer({ min: 1, max: 60 }),
  );

  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 30, maxLength: 40 }),
      async story => {
        const books = {
          cases: [await tracked(100_000), await tracked(400_000)],
          donors: [await world.donor(), await world.donor()],
          staff: [await collector(), await collector()],
          departed: [],
          cash: [],
          deliveries: [],
        };
        for (const [name, who, which, thousands] of story) {
          const pick = list => list[which % list.length];
          try {
            await steps[name](books, {
              pick,
              item: pick(books.cases),
              donor: books.donors[who % 2],
              staff: books.staff[who % 2],
              amount: thousands * 1000,
            });
            succeeded.add(name);
          } catch (error) {
            assert.ok([400, 409].includes(error.reply?.status), error);
          }
          await expectBalanced(books);
        }
      },
    ),
    { seed: 964, numRuns: 8, endOnFailure: true },
  );
  assert.deepEqual([...succeeded].sort(), Object.keys(steps).sort());
});
