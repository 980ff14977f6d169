import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  baghdadClock,
  daysAfter,
  formatsFor,
  fromBaghdadClock,
  locales,
} from '@himma/contract';
import * as fc from 'fast-check';

process.env.TZ = 'America/Chicago';

test("the fixed offset agrees with the zone database's Baghdad", async () => {
  const zone = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Baghdad',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  await fc.assert(
    fc.property(
      fc.date({
        min: new Date('2009-01-01'),
        max: new Date('2099-01-01'),
        noInvalidDate: true,
      }),
      moment => {
        const clock = baghdadClock(moment);
        assert.equal(clock, zone.format(moment).replace(' ', 'T'));
        assert.equal(baghdadClock(fromBaghdadClock(clock)), clock);
      },
    ),
    { seed: 964, numRuns: 1000 },
  );
});

test('a Baghdad time that the local zone skips still reads as in Baghdad', () => {
  assert.equal(
    formatsFor('en').dateTime('2027-03-13T23:30:00Z'),
    '14 March 2027, 2:30\u00a0am',
  );
});

test('a calendar date never shifts', () => {
  assert.equal(formatsFor('en').day('2027-01-01'), '1 January 2027');
  assert.equal(daysAfter('2027-01-01', 90), '2027-04-01');
});

test('Arabic and Kurdish use their own digits and the Iraqi months', () => {
  assert.equal(formatsFor('ar').day('2027-01-07'), '٧ كانون الثاني ٢٠٢٧');
  assert.equal(formatsFor('ku').day('2027-01-07'), '٧ کانوونی دووەم ٢٠٢٧');
  for (const language of ['ar', 'ku']) {
    assert.equal(formatsFor(language).money(25000), '٢٥٬٠٠٠\u00a0د.ع.');
    assert.equal(
      formatsFor(language).number(1234567890),
      (1234567890).toLocaleString(locales[language].tag),
    );
  }
});
