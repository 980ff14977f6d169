import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BLOOD_TYPES, canGiveTo } from '@himma/contract';

test('of all 64 pairs, the 27 allowed bring the patient no antigen that they lack', () => {
  const antigens = type => type.match(/[AB+]/g) ?? [];
  const pairs = BLOOD_TYPES.flatMap(donor =>
    BLOOD_TYPES.map(patient => [donor, patient]),
  );
  for (const [donor, patient] of pairs) {
    assert.equal(
      canGiveTo(donor, patient),
      antigens(donor).every(antigen => antigens(patient).includes(antigen)),
      `${donor} to ${patient}`,
    );
  }
  assert.equal(pairs.filter(pair => canGiveTo(...pair)).length, 27);
});
