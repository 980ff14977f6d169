import { createWriteStream } from 'node:fs';
import { resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import {
  dayRange,
  formatsFor,
  parsePhone,
  type ExportName,
} from '@himma/contract';
import { subjectOf } from '../auth/sessions';
import { runCommand } from '../command';
import { connect, type Database } from '../db/connect';
import { migrate } from '../db/migrate';
import { forgetLimits } from '../http/limits';
import { checkBooks } from '../ledger/checks';
import { exportCsv } from '../ledger/exports';
import { SetupError, databaseSettings, readSettings } from '../settings';
import { deleteAccountOf } from './delete-account';
import { addStaff, listStaff, removeStaff } from './staff';

const USAGE = `Usage: npm run admin -- COMMAND

  staff add PHONE                  make this number staff
  staff remove PHONE               end its staff role
  staff list
  unlock PHONE                     clear its sign-in limits
  delete-account PHONE             for someone who asked and cannot use the app
  check                            recompute every total and status from the rows
  export donations FROM TO FILE    write CSV for two Baghdad dates, both included
  export deliveries FROM TO FILE`;

type Command = (
  db: Database,
  words: string[],
  databaseUrl: string,
) => Promise<void>;

function phoneIn(words: string[]) {
  const phone = parsePhone(words.join(' '));
  if (!phone) {
    throw new SetupError(`"${words.join(' ')}" is not an Iraqi mobile number.`);
  }
  return phone;
}

const exporter =
  (name: ExportName): Command =>
  async (db, [from, to, file]) => {
    const range = dayRange.safeParse({ from, to });
    if (!range.success || !file) {
      throw new SetupError(
        'Give two dates as YYYY-MM-DD, the earlier one first, and then a file to write.',
      );
    }
    await pipeline(exportCsv(db, name, range.data), createWriteStream(file));
    console.log(`Wrote ${resolve(file)}`);
  };

const commands: Record<string, Command> = {
  async 'staff add'(db, words) {
    const phone = phoneIn(words);
    await addStaff(db, phone, new Date());
    console.log(`${phone} is staff.`);
  },
  async 'staff remove'(db, words) {
    const phone = phoneIn(words);
    const held = await removeStaff(db, phone, new Date());
    console.log(`${phone} is no longer staff.`);
    if (held > 0) {
      console.log(
        `They still hold ${formatsFor('en').money(held)}. Record its return under Manage, Cash held.`,
      );
    }
  },
  async 'staff list'(db) {
    for (const member of await listStaff(db)) {
      console.log(
        [member.phone, member.id, member.name ?? '(no name yet)'].join('\t'),
      );
    }
  },
  async unlock(db, words) {
    const phone = phoneIn(words);
    await forgetLimits(db, subjectOf(phone));
    console.log(`${phone} can ask for a code again.`);
  },
  async 'delete-account'(db, words, databaseUrl) {
    const phone = phoneIn(words);
    await deleteAccountOf(db, databaseUrl, phone);
    console.log(`The account of ${phone} is deleted.`);
  },
  async check(db) {
    const faults = await checkBooks(db);
    if (faults.length) {
      throw new SetupError(
        faults
          .map(({ rule, ids }) => `Broken: ${rule}\n  ${ids.join('\n  ')}`)
          .join('\n'),
      );
    }
    console.log('The books balance.');
  },
  'export donations': exporter('donations'),
  'export deliveries': exporter('deliveries'),
};

await runCommand(async () => {
  const words = process.argv.slice(2);
  const name = Object.keys(commands).find(command =>
    `${words.join(' ')} `.startsWith(`${command} `),
  );
  if (!name) {
    throw new SetupError(USAGE);
  }
  const { DATABASE_URL } = readSettings(databaseSettings, process.env);
  const { db } = connect(DATABASE_URL, 2);
  await migrate(db);
  await commands[name](db, words.slice(name.split(' ').length), DATABASE_URL);
  await db.destroy();
});
