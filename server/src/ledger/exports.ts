import { Readable } from 'node:stream';
import {
  daysAfter,
  startOfBaghdadDay,
  type DayRange,
  type ExportName,
} from '@himma/contract';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { actAs } from '../db/work';
import { Refusal } from '../http/refusal';
import type { Router } from '../http/router';
import { isPassFor, passFor } from '../http/signing';
import { logAction } from '../team/log';

const BATCH = 2000;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

interface Report {
  /** A table, known as `e`, with a time `at`, a `case_id` and this key. */
  table: string;
  key: string;
  joins: string;
  /** The SQL of each column, by its heading. None names a donor. */
  columns: Record<string, string>;
}

const when = {
  date: `to_char(e.at at time zone 'Asia/Baghdad', 'YYYY-MM-DD')`,
  time: `to_char(e.at at time zone 'Asia/Baghdad', 'HH24:MI:SS')`,
};

const reports: Record<ExportName, Report> = {
  donations: {
    table: 'receipts',
    key: 'donation_id',
    joins: 'join donations d on d.id = e.donation_id',
    columns: {
      ...when,
      donation_id: 'd.id',
      case_id: 'c.id',
      case_title: 'c.title',
      receipt_number: 'e.number',
      method: 'd.method',
      amount_iqd: 'coalesce(d.received_iqd, d.amount_iqd)',
      corrected_from_iqd:
        '(select from_iqd from corrections where donation_id = d.id order by position limit 1)',
      collector_id: 'd.assignee_id',
    },
  },
  deliveries: {
    table: 'deliveries',
    key: 'id',
    joins: '',
    columns: {
      ...when,
      delivery_id: 'e.id',
      case_id: 'c.id',
      case_title: 'c.title',
      amount_iqd: 'e.amount_iqd',
      note: 'e.note',
      reverses_id: 'e.reverses_id',
      recorded_by_id: 'e.by_user_id',
    },
  },
};

// The byte order mark tells Excel that this is UTF-8, and an escaped formula stays text.
const toCsv = (rows: unknown[][], bom = false) =>
  stringify(rows, {
    bom,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
  });

async function* chunks(db: Database, name: ExportName, { from, to }: DayRange) {
  const { table, key, joins, columns } = reports[name];
  const order = sql.raw(`e.at, e.${key}`);
  const end = startOfBaghdadDay(daysAfter(to, 1));
  yield toCsv([Object.keys(columns)], true);

  // Each batch is its own query, so a slow reader holds no connection.
  let last: { at: string; key: string } | undefined = {
    at: startOfBaghdadDay(from).toISOString(),
    key: FIRST_ID,
  };
  while (last) {
    const { rows }: { rows: { at: string; key: string; cells: unknown[] }[] } =
      await sql<never>`
      select iso(e.at) as at, ${sql.raw(`e.${key} as key, json_build_array(${Object.values(columns)}) as cells`)}
      from (select * from ${sql.table(table)} e
            where (${order}) > (${last.at}, ${last.key}) and e.at < ${end}
            order by ${order} limit ${BATCH}) e
      join cases c on c.id = e.case_id ${sql.raw(joins)}
      order by ${order}`.execute(db);
    yield toCsv(rows.map(row => row.cells));
    last = rows[BATCH - 1];
  }
}

/** A report for a range of Baghdad dates, both included. */
export const exportCsv = (db: Database, name: ExportName, range: DayRange) =>
  Readable.from(chunks(db, name, range), { objectMode: false });

export function exportRoutes(api: Router, context: Context) {
  const passSubject = (
    userId: string,
    report: ExportName,
    { from, to }: DayRange,
  ) => `report ${userId} ${report} ${from} ${to}`;

  async function download(
    userId: string,
    report: ExportName,
    {
      query,
      reply,
    }: {
      query: DayRange;
      reply: { header(name: string, value: string): unknown };
    },
  ) {
    await actAs(context, userId, async act => {
      if (act.actor.role !== 'staff') {
        throw new Refusal('forbidden');
      }
      await logAction(act, 'exported', 'user', userId);
    });
    reply.header(
      'content-disposition',
      `attachment; filename="himma-${report}-${query.from}-to-${query.to}.csv"`,
    );
    return exportCsv(context.db, report, query);
  }

  api.handle('GET /staff/reports/donations.csv', call =>
    download(call.userId, 'donations', call),
  );
  api.handle('GET /staff/reports/deliveries.csv', call =>
    download(call.userId, 'deliveries', call),
  );

  api.handle('POST /staff/reports/links', async ({ userId, body }) => ({
    url: `/downloads/report?${new URLSearchParams({ ...body, by: userId, pass: passFor(context, passSubject(userId, body.report, body)) })}`,
  }));

  api.handle('GET /downloads/report', async call => {
    const { by, report, pass } = call.query;
    if (!isPassFor(context, passSubject(by, report, call.query), pass)) {
      throw new Refusal('not_found');
    }
    return download(by, report, call);
  });
}
