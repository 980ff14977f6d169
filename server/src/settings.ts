import { readFileSync } from 'node:fs';
import { parsePhone } from '@himma/contract';
import semver from 'semver';
import { z } from 'zod';

const text = (expected: string) => z.string(`is not set: give ${expected}`);
const count = (fallback: number, max = 1e9) => {
  const expected = `must be a whole number from 1 to ${max}`;
  return z.coerce
    .number(expected)
    .int(expected)
    .min(1, expected)
    .max(max, expected)
    .default(fallback);
};
const address = (protocol: RegExp, example: string) =>
  text(`an address like ${example}`).pipe(
    z.url({ protocol, error: `must be an address like ${example}` }),
  );

const fileContents = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch {
    context.addIssue({ code: 'custom', message: `cannot be read at ${path}` });
    return z.NEVER;
  }
});

const network = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list IP addresses or CIDR ranges',
);

export const databaseSettings = z.object({
  DATABASE_URL: text('a postgres:// address').regex(
    /^postgres(ql)?:\/\//,
    'must start with postgres://',
  ),
});

export const serverSettings = databaseSettings.extend({
  SECRET: text('32 or more random characters').min(
    32,
    'must have 32 or more characters',
  ),
  PUBLIC_URL: address(/^https?$/, 'https://api.example.org').transform(url =>
    url.replace(/\/+$/, ''),
  ),
  TEAM_PHONE: text("the team's Iraqi mobile number")
    .transform(parsePhone)
    .pipe(z.string('must be an Iraqi mobile number')),
  HOST: z.string().optional(),
  PORT: count(3000, 65535),
  TLS_CERT_FILE: fileContents.optional(),
  TLS_KEY_FILE: fileContents.optional(),
  TLS_PROXY: z
    .string()
    .transform(list => list.split(',').map(part => part.trim()))
    .pipe(z.array(network))
    .optional(),
  MIN_APP_VERSION: z
    .string()
    .refine(version => semver.valid(version), 'must be a version like 1.2.0')
    .optional(),
  BLOOD_REST_DAYS: count(90, 365),
  CODES_PER_DAY: count(5_000),
  CODES_PER_ADDRESS_PER_HOUR: count(500),
  ADAPTER_TIMEOUT_MS: count(10_000, 30_000),
  DATABASE_POOL_SIZE: count(10, 200),
  LOG_LEVEL: z
    .enum(
      ['silent', 'error', 'warn', 'info'],
      'must be silent, error, warn or info',
    )
    .default('info'),
});
export type Settings = z.infer<typeof serverSettings>;

// Zod would otherwise skip these while any other setting is wrong.
const always = { when: () => true };

export const productionSettings = serverSettings
  .extend({ ADAPTERS_MODULE: text('the path of your adapters module') })
  .refine(env => !String(env.PUBLIC_URL).startsWith('http:'), {
    path: ['PUBLIC_URL'],
    error: 'must start with https://',
    ...always,
  })
  .refine(env => !env.TLS_CERT_FILE === !env.TLS_KEY_FILE, {
    path: ['TLS_KEY_FILE'],
    error: 'and TLS_CERT_FILE must be set together',
    ...always,
  })
  .refine(env => env.TLS_CERT_FILE || env.TLS_PROXY, {
    path: ['TLS_CERT_FILE'],
    error:
      'is not set: give a certificate and TLS_KEY_FILE, or the address of the proxy that ends TLS as TLS_PROXY',
    ...always,
  });

/** A fault that the operator mends, told without a stack trace. */
export class SetupError extends Error {}

/** Reads settings from the environment, and names each one that is wrong. */
export function readSettings<T>(
  schema: z.ZodType<T>,
  env: Record<string, unknown>,
): T {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')),
  );
  if (!result.success) {
    throw new SetupError(
      result.error.issues
        .map(issue => `${String(issue.path[0])} ${issue.message}`)
        .join('\n'),
    );
  }
  return result.data;
}
