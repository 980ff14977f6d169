import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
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

const ID = '00000000-0000-4000-8000-000000000000';
// prettier-ignore
const awkward = [
  null, true, [], {}, [[]], [null], [ID], ID, '', ' ', '\0', 'a\0b', '\ud800', '%', "'", '\\', 'x'.repeat(5000), 'ﷺ'.repeat(30), 'IQ-XX',
  0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308,
  '2027-02-30', '0000-01-01', '9999-12-31', '2099-12-31', '2027-01-01T25:00:00Z', '0000-01-01T00:00:00Z', '2027-01-01T00:00:00+23:59',
  `2027-02-30T00:00:00.000Z_${ID}`, `2027-01-01T00:00:00.${'1'.repeat(130)}Z_${ID}`, `9_none_2027-01-01_${ID}`, `1_critical_0000-01-01_${ID}`, '___',
];
const brokenBodies = [
  '{',
  'null',
  '[]',
  '"text"',
  '{"__proto__":{"role":"staff"}}',
  '{"amount_iqd":1e999}',
  `${'['.repeat(30_000)}${']'.repeat(30_000)}`,
  `{"name":${'{"a":'.repeat(9000)}1${'}'.repeat(9001)}`,
];
const brokenTypes = [
  'text/plain',
  'application/xml',
  'multipart/form-data',
  'multipart/form-data; boundary=x',
  ';',
];
const brokenForm =
  '--x\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nnever ends';

function inputNames({ parameters = [], requestBody }) {
  const schema = requestBody?.content['application/json']?.schema ?? {};
  const fields = (schema.oneOf ?? schema.anyOf ?? [schema]).flatMap(shape =>
    Object.keys(shape.properties ?? {}),
  );
  return [
    ...new Set([
      ...fields,
      ...parameters
        .filter(parameter => parameter.in === 'query')
        .map(({ name }) => name),
    ]),
  ];
}

const readers = await gatherCast(world);

for (const [route, operation] of await documentedRoutes(world)) {
  test(`bad input to ${route} is never a server error`, async () => {
    const cast = route.startsWith('GET') ? readers : await gatherCast(world);
    const client = cast[CALLERS[everyRoute[route][0].indexOf(200)] ?? 'nobody'];
    const call = await validCall(cast, route);
    const { method, path } = call;
    const attempts = [];

    for (const name of inputNames(operation)) {
      const generated = await fc.sample(
        fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })),
        { seed: 964 + attempts.length, numRuns: 6 },
      );
      for (const value of [...awkward, ...generated]) {
        const input = {
          ...call.input,
          idempotency_key: `key-${attempts.length}`,
          [name]: value,
        };
        attempts.push([
          { [name]: value },
          () => sendCall(client, { ...call, input }),
        ]);
      }
    }
    for (const id of route.includes(':id')
      ? [ID, 'x', '%00', '%ff', '1'.repeat(500)]
      : []) {
      attempts.push([
        id,
        () =>
          sendCall(client, {
            ...call,
            path: route.split(' ')[1].replace(':id', id),
          }),
      ]);
    }
    if (method !== 'GET') {
      attempts.push(
        ...brokenBodies.map(body => [
          body.slice(0, 30),
          () => client.send(method, path, body),
        ]),
      );
      attempts.push(
        ...brokenTypes.map(type => [
          type,
          () => client.send(method, path, brokenForm, { 'content-type': type }),
        ]),
      );
    }
    attempts.push([
      'repeated parameters',
      () => client.send(method, `${path}?cursor=a&cursor=b&q=a&q=b&%ff=%`),
    ]);

    for (const [input, attempt] of attempts) {
      assert.ok((await attempt()).status < 500, JSON.stringify(input));
    }
  });
}
