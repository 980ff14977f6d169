import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { test } from 'node:test';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import { root, run } from '../support/processes';

const ANDROID = 'android/app/src/main';
const read = path =>
  readFileSync(path.startsWith('/') ? path : root + path, 'utf8');
const xml = path =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: name => name === 'uses-permission',
  }).parse(read(path), true);
const cli = (...args) =>
  run(process.execPath, ['node_modules/react-native/cli.js', ...args]);

const linked = JSON.parse((await cli('config')).stdout);
const { manifest } = xml(`${ANDROID}/AndroidManifest.xml`);
const info = plist.parse(read('ios/Himma/Info.plist'));
const project = xcode
  .project(`${root}ios/Himma.xcodeproj/project.pbxproj`)
  .parseSync();
const iosResources = project
  .pbxResourcesBuildPhaseObj()
  .files.map(file => file.comment.replace(' in Resources', ''));

test('every native library is autolinked on both platforms', () => {
  const onBoth = Object.values(linked.dependencies).filter(
    ({ platforms }) => platforms.android && platforms.ios,
  );
  assert.deepEqual(
    onBoth.map(({ name }) => name.replace(/^(@.+\/|react-native-)/, '')).sort(),
    [
      'async-storage',
      'date-picker',
      'gesture-handler',
      'image-picker',
      'netinfo',
      'reanimated',
      'safe-area-context',
      'screens',
      'svg',
      'webview',
      'worklets',
    ],
  );
  assert.equal(linked.project.android.applicationId, 'org.himma.app');
});

test('all eight fonts are linked on both platforms', () => {
  const fonts = readdirSync(`${root}assets/fonts`).filter(file =>
    file.endsWith('.ttf'),
  );
  assert.equal(fonts.length, 8);
  assert.deepEqual(info.UIAppFonts.toSorted(), fonts);
  for (const font of fonts) {
    assert.ok(iosResources.includes(font), font);
    assert.ok(
      read(`${ANDROID}/assets/fonts/${font}`) === read(`assets/fonts/${font}`),
      font,
    );
  }
});

test('Android ends up with only the two network permissions', () => {
  const libraries = Object.values(linked.dependencies)
    .map(
      ({ platforms }) =>
        `${platforms.android.sourceDir}/src/main/AndroidManifest.xml`,
    )
    .filter(existsSync);
  const asked = [
    manifest,
    ...libraries.map(path => xml(path).manifest),
  ].flatMap(each => each['uses-permission'] ?? []);
  const removed = asked
    .filter(({ node }) => node === 'remove')
    .map(({ name }) => name);
  assert.deepEqual(
    [...new Set(asked.map(({ name }) => name))].filter(
      name => !removed.includes(name),
    ),
    ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'],
  );
});

test('Android backs nothing up, mirrors, and sends no cleartext in a release', () => {
  assert.partialDeepStrictEqual(manifest.application, {
    allowBackup: 'false',
    supportsRtl: 'true',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
  assert.match(
    read(
      'node_modules/@react-native/gradle-plugin/react-native-gradle-plugin/src/main/kotlin/com/facebook/react/utils/AgpConfiguratorUtils.kt',
    ),
    /getByName\("release"\)\.apply \{\s+manifestPlaceholders\["usesCleartextTraffic"\] = "false"/,
  );
  assert.ok(
    xml(`${ANDROID}/res/xml/data_extraction_rules.xml`)[
      'data-extraction-rules'
    ]['device-transfer'].exclude.some(rule => rule.domain === 'database'),
  );
});

test('every Android resource is well formed, and each one that is named exists', () => {
  const files = readdirSync(`${root}${ANDROID}/res`, {
    recursive: true,
  }).filter(file => file.includes('.'));
  const documents = [
    `${ANDROID}/AndroidManifest.xml`,
    ...files
      .filter(file => file.endsWith('.xml'))
      .map(file => `${ANDROID}/res/${file}`),
  ];
  const all = JSON.stringify(documents.map(xml));
  for (const [reference, kind, name] of all.matchAll(/@(\w+)\/(\w+)/g)) {
    assert.ok(
      files.some(file => new RegExp(`^${kind}[^/]*/${name}\\.`).test(file)) ||
        all.includes(`"name":"${name}"`),
      reference,
    );
  }
});

test('iOS keeps transport security on, and ships its icon, privacy manifest and version', async () => {
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  assert.partialDeepStrictEqual(
    await sharp(
      `${root}ios/Himma/Images.xcassets/AppIcon.appiconset/icon.png`,
    ).metadata(),
    { width: 1024, hasAlpha: false },
  );
  assert.ok(iosResources.includes('PrivacyInfo.xcprivacy'));
  assert.ok(
    plist.parse(read('ios/Himma/PrivacyInfo.xcprivacy'))
      .NSPrivacyCollectedDataTypes.length > 0,
  );
  assert.equal(
    project.getBuildProperty('MARKETING_VERSION', 'Release'),
    JSON.parse(read('package.json')).version,
  );
});

test('both platforms open himma:// links, and have their name and permission texts in three languages', () => {
  assert.deepEqual(
    [
      info.CFBundleURLTypes[0].CFBundleURLSchemes[0],
      manifest.application.activity['intent-filter'][1].data.scheme,
    ],
    ['himma', 'himma'],
  );
  assert.ok(iosResources.includes('InfoPlist.strings'));
  const shown = Object.keys(info).filter(key =>
    /DisplayName|UsageDescription/.test(key),
  );
  for (const [language, folder, name] of [
    ['en', 'values', 'Himma'],
    ['ar', 'values-ar', 'همّة'],
    ['ckb', 'values-b+ckb', 'هیممەت'],
  ]) {
    const strings = read(`ios/Himma/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(strings.match(/(?<=^")\w+/gm).sort(), shown.sort());
    assert.ok(strings.includes(name));
    assert.equal(
      xml(`${ANDROID}/res/${folder}/strings.xml`).resources.string['#text'],
      name,
    );
  }
});

// React Native stops an iOS app at launch when a listed provider lacks getTurboModule.
// The date picker lists one that does, and a patch takes it off the list.
test('every iOS module provider can provide a module', () => {
  const providers = Object.values(linked.dependencies).flatMap(library => {
    const names = Object.values(
      JSON.parse(read(`${library.root}/package.json`)).codegenConfig?.ios
        ?.modulesProvider ?? {},
    );
    const sources = readdirSync(library.root, { recursive: true })
      .filter(file => file.endsWith('.mm'))
      .map(file => read(`${library.root}/${file}`));
    return names.map(name => ({
      name,
      source: sources.find(source =>
        new RegExp(`@implementation ${name}\\b`).test(source),
      ),
    }));
  });
  assert.ok(providers.length > 0);
  assert.deepEqual(
    providers
      .filter(({ source }) => !source?.includes('getTurboModule'))
      .map(({ name }) => name),
    [],
  );
});
