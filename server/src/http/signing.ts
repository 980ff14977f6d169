import { createHmac, hash, timingSafeEqual } from 'node:crypto';
import { MINUTE } from '@himma/contract';
import type { Context } from '../context';

export const digest = (data: string | Uint8Array) =>
  hash('sha256', data, 'base64url');

export const keyedHash = ({ settings }: Context, text: string) =>
  createHmac('sha256', settings.SECRET).update(text).digest('base64url');

export const sameSecret = (a: string, b: string) =>
  timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

// A pass lasts one to two steps. Within a step it stays the same, so pictures do not reload.
const PASS_STEP = 5 * MINUTE;

const passUntil = (context: Context, subject: string, step: number) =>
  `${step}.${keyedHash(context, `pass ${subject} ${step}`)}`;

/** A short-lived proof, for an address that is fetched without a token. */
export const passFor = (context: Context, subject: string) =>
  passUntil(
    context,
    subject,
    Math.floor(context.clock.now().getTime() / PASS_STEP) + 2,
  );

export function isPassFor(context: Context, subject: string, pass = '') {
  const step = Number.parseInt(pass, 10);
  return (
    step * PASS_STEP > context.clock.now().getTime() &&
    sameSecret(pass, passUntil(context, subject, step))
  );
}
