import assert from 'node:assert/strict';
import { test } from 'node:test';
import { minifySync } from 'vite';
import { metro, releaseBundle } from '../support/bundles';

const API_HOST = 'api.himma.example';

// Libraries name these in error messages and as XML or JSON namespaces. None is fetched.
const ONLY_NAMED = [
  'dev.to',
  'docs.swmansion.com',
  'github.com',
  'json-schema.org',
  'react.dev',
  'reactnavigation.org',
  'www.w3.org',
];
// NetInfo's default probe. test/app shows that it is replaced before its first use.
const REPLACED = ['clients3.google.com'];

function hostsIn(code) {
  const withoutComments = minifySync('bundle.js', code, {
    compress: false,
    mangle: false,
  }).code;
  return [
    ...new Set(
      withoutComments.match(/(?<=(https?|wss?):\/\/)[\w-]+(\.[\w-]+)+/g),
    ),
  ];
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle`, async t => {
    const { code, sources, bytecodeBytes } = await releaseBundle(
      platform,
      `https://${API_HOST}`,
    );

    await t.test('holds nothing from dev, test, bench or the server', () => {
      assert.ok(sources.includes('App.tsx'));
      assert.deepEqual(
        sources.filter(source =>
          /^(dev|test|bench|server)\/|react-native-web\//.test(source),
        ),
        [],
      );
      assert.doesNotMatch(
        code,
        /\/dev\/(codes|payments)|\+9647700000001|localhost:3000/,
      );
    });
    await t.test('calls no host but ours', () => {
      assert.deepEqual(
        hostsIn(code).filter(
          host => ![...ONLY_NAMED, ...REPLACED].includes(host),
        ),
        [API_HOST],
      );
    });
    await t.test(`is at most 6 MB of bytecode (${bytecodeBytes} bytes)`, () => {
      assert.ok(bytecodeBytes <= 6_000_000);
    });
  });
}

test('a release build refuses an address that is not HTTPS', async () => {
  const { code, stdout, stderr } = await metro('android', `http://${API_HOST}`);
  assert.notEqual(code, 0);
  assert.match(stdout + stderr, /needs HIMMA_API_URL/);
});
