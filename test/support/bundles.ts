import { mkdir, readFile, stat } from 'node:fs/promises';
import { root, run } from './processes';

const hermesc = `node_modules/hermes-compiler/hermesc/${{ linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform]}-bin/hermesc`;

export async function metro(platform, apiUrl) {
  const file = `${root}artifacts/bundles/${platform}.js`;
  await mkdir(`${root}artifacts/bundles`, { recursive: true });
  const flags =
    `--platform ${platform} --dev false --minify false --entry-file index.js`.split(
      ' ',
    );
  const result = await run(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      ...flags,
      '--bundle-output',
      file,
      '--sourcemap-output',
      `${file}.map`,
    ],
    { env: { ...process.env, HIMMA_API_URL: apiUrl } },
  );
  return { ...result, file };
}

function succeeded(result) {
  if (result.code) {
    throw new Error(result.stdout + result.stderr);
  }
  return result;
}

/** Builds a release bundle as the phone builds do: Metro, then Hermes' compiler. */
export async function releaseBundle(platform, apiUrl) {
  const { file } = succeeded(await metro(platform, apiUrl));
  succeeded(
    await run(hermesc, [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      '-out',
      `${file}.hbc`,
      file,
    ]),
  );
  return {
    code: await readFile(file, 'utf8'),
    sources: JSON.parse(await readFile(`${file}.map`, 'utf8')).sources.map(
      source => source.replace(root, ''),
    ),
    bytecodeBytes: (await stat(`${file}.hbc`)).size,
  };
}
