import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  LANGUAGES,
  cleanText,
  directionOfText,
  field,
  foldSpelling,
  formatPhone,
  formatsFor,
  giftRange,
  parsePhone,
  parseWhole,
} from '@himma/contract';
import * as fc from 'fast-check';
import { typedAmounts, typedCodes, typedPhones } from '../support/typed-inputs';

fc.configureGlobal({ seed: 964, numRuns: 500 });

for (const [kind, schema, samples] of [
  ['phones', field.phone, typedPhones],
  ['codes', field.signInCode, typedCodes],
  ['amounts', field.typedWhole(giftRange), typedAmounts],
]) {
  test(`${kind} are read as people type them`, () => {
    for (const [typed, expected] of samples) {
      assert.equal(schema.safeParse(typed).data ?? null, expected, typed);
    }
  });
}

test('a refused amount names its cause', () => {
  const cause = typed =>
    field.typedWhole(giftRange).safeParse(typed).error.issues[0].message;
  assert.deepEqual(
    ['', '25000.50', '999', '50,000,001', '9'.repeat(30)].map(cause),
    [
      'required',
      'not_whole',
      'too_small:1000',
      'too_big:50000000',
      'too_big:50000000',
    ],
  );
});

test('any amount that Himma prints can be pasted back', async () => {
  await fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e11 }),
      fc.constantFrom(...LANGUAGES),
      (amount, language) => {
        assert.equal(parseWhole(formatsFor(language).money(amount)), amount);
      },
    ),
  );
});

test('a phone is the same in any digits and with any prefix', async () => {
  const parts = [
    fc.constantFrom('750', '770', '780', '790'),
    fc.stringMatching(/^\d{7}$/),
    fc.constantFrom('', '0', '+964 ', '00964', '+964 0'),
    fc.constantFrom(...LANGUAGES),
  ];
  await fc.assert(
    fc.property(...parts, (network, rest, prefix, language) => {
      const phone = `+964${network}${rest}`;
      assert.equal(
        parsePhone(formatsFor(language).digits(`${prefix}${network} ${rest}`)),
        phone,
      );
      assert.equal(parsePhone(formatPhone(phone)), phone);
    }),
  );
});

test('cleaning keeps line breaks and the non-joiner, and nothing that hides or reorders', async () => {
  assert.equal(cleanText(' a\u202eb\u0000c\r\nده\u200cست '), 'abc\nده\u200cست');
  assert.equal(cleanText('\u200c \u200f'), '');
  const anyUnits = fc
    .array(
      fc.oneof(
        fc.nat(0xffff),
        fc.nat(0x9f),
        fc.integer({ min: 0x2000, max: 0x206f }),
      ),
    )
    .map(units => String.fromCharCode(...units));
  await fc.assert(
    fc.property(anyUnits, typed => {
      const clean = cleanText(typed);
      assert.ok(clean.isWellFormed());
      assert.doesNotMatch(
        clean.replaceAll('\n', ''),
        /\p{Cc}|\p{Bidi_Control}/u,
      );
      assert.equal(cleanText(clean), clean);
    }),
  );
});

test('a length counts characters, not UTF-16 units', () => {
  assert.ok(field.line(3).safeParse('🙂🙂🙂').success);
  assert.equal(
    field.line(3).safeParse('abcd').error.issues[0].message,
    'too_long:3',
  );
});

test('text takes the direction of its first letter', () => {
  assert.deepEqual(
    ['3 أطفال in need', '«Roof» سقف', '١٢٣'].map(directionOfText),
    ['rtl', 'ltr', undefined],
  );
});

test('Arabic and Kurdish keyboards spell a word alike', () => {
  assert.equal(foldSpelling('سڕینەوە'), foldSpelling('سرينهوه'));
  assert.equal(foldSpelling('إحْذِف'), foldSpelling('احذف'));
  assert.notEqual(foldSpelling('حذف'), foldSpelling('حدف'));
});
