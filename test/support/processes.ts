import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import getPort from 'get-port';

export const root = fileURLToPath(new URL('../..', import.meta.url));

const { scripts } = JSON.parse(readFileSync(`${root}package.json`, 'utf8'));
/** Node with the arguments of an npm script, or else those that run a file. */
const node = entry => [
  process.execPath,
  scripts[entry]?.split(' ').slice(1) ?? ['--import', 'tsx', entry],
];
const cleanEnv = env => ({
  PATH: process.env.PATH,
  PGUSER: process.env.PGUSER,
  PGPASSWORD: process.env.PGPASSWORD,
  ...env,
});

/** Runs a program to its end, and returns its exit code and output. */
export const run = (program, args, options = {}) =>
  promisify(execFile)(program, args, {
    cwd: root,
    maxBuffer: 2 ** 28,
    ...options,
  }).then(
    output => ({ code: 0, ...output }),
    failure => failure,
  );

export function admin(databaseUrl, ...words) {
  const [program, args] = node('admin');
  return run(program, [...args, ...words], {
    env: cleanEnv({ DATABASE_URL: databaseUrl }),
  });
}

export const productionEnv = databaseUrl => ({
  DATABASE_URL: databaseUrl,
  ADAPTERS_MODULE: 'test/support/adapters.ts',
  SECRET: 'a secret that only these tests ever use',
  PUBLIC_URL: 'https://himma.example',
  TEAM_PHONE: '07700000000',
  TLS_PROXY: '127.0.0.1',
  HOST: '127.0.0.1',
});

/** Runs the production entry where it is expected to refuse. */
export const failToStart = env =>
  run(...node('server'), { env: cleanEnv(env), timeout: 60_000 });

/** Starts a server in a process of its own, and waits until it listens. */
export async function startProcess(
  env,
  { entry = 'server', keepLog = true } = {},
) {
  const port = env.PORT ?? (await getPort({ host: '127.0.0.1' }));
  const child = spawn(...node(entry), {
    cwd: root,
    env: cleanEnv({ ...env, PORT: port }),
    stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
  });
  const exited = once(child, 'exit');
  const server = {
    child,
    port,
    exited,
    url: `http://127.0.0.1:${port}`,
    log: '',
    /** What the adapters were asked to send. */
    sent: [],
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
  child.on('message', message => server.sent.push(message));

  await new Promise((resolve, reject) => {
    let listening = false;
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', data => {
        if (keepLog || !listening) {
          server.log += data;
          listening ||= server.log.includes('listening');
        }
        if (listening) {
          resolve();
        }
      });
    }
    exited.then(() => reject(new Error(`The server stopped:\n${server.log}`)));
  });
  return server;
}
