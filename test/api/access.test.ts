import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@himma/contract/routes';
import {
  CALLERS,
  documentedRoutes,
  everyRoute,
  gatherCast,
  sendCall,
  validCall,
} from '../support/every-route';
import { startWorld } from '../support/world';

const world = await startWorld();
after(world.stop);
const readers = await gatherCast(world);

test('the access table, the contract and the running server have the same routes', async () => {
  const listed = new Set(Object.keys(everyRoute));
  assert.deepEqual(new Set((await documentedRoutes(world)).keys()), listed);
  assert.deepEqual(new Set(Object.keys(routes)), listed);
});

for (const [route, [expected]] of Object.entries(everyRoute)) {
  test(`who may ${route}`, async () => {
    const reads = route.startsWith('GET');
    const cast = reads ? readers : await gatherCast(world);
    const answers = {};
    let call;
    for (const caller of CALLERS) {
      call ??= await validCall(cast, route);
      const { status } = await sendCall(cast[caller], call);
      answers[caller] = status < 300 ? 200 : status;
      if (status < 300 && !reads) {
        call = undefined;
      }
    }
    assert.deepEqual(
      answers,
      Object.fromEntries(CALLERS.map((caller, at) => [caller, expected[at]])),
    );
  });
}
