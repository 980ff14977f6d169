import { randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_RESEND_SECONDS,
  DAY,
  HOUR,
  MINUTE,
  after,
  type Language,
} from '@himma/contract';
import type { Context } from '../context';
import {
  createLimit,
  refund,
  refuseIfSpent,
  spend,
  type Use,
} from '../http/limits';
import { Refusal } from '../http/refusal';
import { keyedHash, sameSecret } from '../http/signing';
import { subjectOf } from './sessions';

const CODE_LIFE = 10 * MINUTE;
const TRIES_PER_CODE = 5;
/** The rest of the day's codes is kept for people who have an account. */
const NEWCOMERS_SHARE = 0.8;

/** Sends and checks one-time codes, within their limits. */
export function createCodes(context: Context) {
  const { db, settings, clock } = context;
  const limits = {
    minute: createLimit(context, 'code-minute', 1, CODE_RESEND_SECONDS * 1000),
    hour: createLimit(context, 'code-hour', 5, HOUR),
    address: createLimit(
      context,
      'code-address',
      settings.CODES_PER_ADDRESS_PER_HOUR,
      HOUR,
    ),
    total: createLimit(context, 'code-total', settings.CODES_PER_DAY, DAY),
    newcomers: createLimit(
      context,
      'code-newcomers',
      Math.ceil(settings.CODES_PER_DAY * NEWCOMERS_SHARE),
      DAY,
    ),
    wrongTries: createLimit(context, 'wrong-tries', 15, DAY),
  };
  const total: Use = [limits.total, 'all'];
  const newcomers: Use = [limits.newcomers, 'all'];
  const hashOf = (subject: string, code: string) =>
    keyedHash(context, `code ${subject} ${code}`);

  async function hasRoomForNewcomer() {
    const { consumedPoints } = await limits.newcomers.penalty(newcomers[1]);
    return consumedPoints <= limits.newcomers.points;
  }

  async function send(phone: string, address: string, chosen?: Language) {
    const subject = subjectOf(phone);
    const uses: Use[] = [
      [limits.hour, subject],
      [limits.minute, subject],
      [limits.address, keyedHash(context, address)],
      total,
    ];
    await spend(uses);

    const user = await db
      .selectFrom('users')
      .select('language')
      .where('auth_subject', '=', subject)
      .executeTakeFirst();
    const language = chosen ?? user?.language ?? 'ar';
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    const fresh = {
      code_hash: hashOf(subject, code),
      language,
      tries: 0,
      expires_at: after(clock.now(), CODE_LIFE),
    };
    await db
      .insertInto('sign_in_codes')
      .values({ auth_subject: subject, ...fresh })
      .onConflict(conflict =>
        conflict.column('auth_subject').doUpdateSet(fresh),
      )
      .execute();

    if (!user && !(await hasRoomForNewcomer())) {
      // A refusal here would show that the number has no account.
      context.log.warn("the day's codes for new numbers are spent");
      await refund([total, newcomers]);
      return;
    }
    try {
      await context.codeSender.send(phone, code, language);
    } catch (err) {
      context.log.error({ err }, 'CodeSender failed');
      await refund(user ? uses : [...uses, newcomers]);
      throw new Refusal('code_not_sent');
    }
  }

  /** Uses a code up, and returns the language in which it was asked for. */
  async function redeem(phone: string, code: string) {
    const subject = subjectOf(phone);
    const wrongTry: Use = [limits.wrongTries, subject];
    await refuseIfSpent(wrongTry);

    // A try is counted before it is judged, so tries that arrive together cannot pass a limit.
    const sent = await db
      .updateTable('sign_in_codes')
      .set(eb => ({ tries: eb('tries', '+', 1) }))
      .where('auth_subject', '=', subject)
      .where('tries', '<', TRIES_PER_CODE)
      .where('expires_at', '>', clock.now())
      .returning('code_hash')
      .executeTakeFirst();
    if (!sent) {
      throw new Refusal('code_ended');
    }
    await spend([wrongTry]);
    if (!sameSecret(sent.code_hash, hashOf(subject, code))) {
      throw new Refusal('wrong_code');
    }
    await refund([wrongTry]);

    const used = await db
      .deleteFrom('sign_in_codes')
      .where('auth_subject', '=', subject)
      .where('code_hash', '=', sent.code_hash)
      .returning('language')
      .executeTakeFirst();
    if (!used) {
      throw new Refusal('code_ended');
    }
    return used.language;
  }

  return { send, redeem };
}
