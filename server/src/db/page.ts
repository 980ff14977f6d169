import { PAGE_SIZE, URGENCIES, field, type Page } from '@himma/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { invalid } from '../http/refusal';
import { object, type Sql, type View } from './view';

const keyTypes = {
  timestamptz: field.moment.endsWith('Z'),
  date: field.day,
  int: z.string().regex(/^\d$/),
  urgency: z.enum(URGENCIES),
  uuid: field.id,
};

/** Sort keys by their SQL, each with its type. The row's id follows them. */
export interface Order {
  keys: Record<string, keyof typeof keyTypes>;
  descending?: boolean;
}

export const oldestFirst = (column: string): Order => ({
  keys: { [column]: 'timestamptz' },
});
export const newestFirst = (column: string): Order => ({
  ...oldestFirst(column),
  descending: true,
});

export interface Listing<T> {
  /** A table and the alias that `select` knows it by: "cases c". */
  from: `${string} ${string}`;
  select: Sql;
  present?: (item: T) => T;
}

interface Selection {
  where?: (Sql | false | '' | undefined)[];
  /** Reads one index range per value, so that a rare value is as quick as a common one. */
  among?: { column: string; values: readonly string[] };
  order: Order;
  cursor?: string;
  replan?: boolean;
}

function readCursor(cursor: string, types: (keyof typeof keyTypes)[]) {
  const values = cursor.split('_');
  if (
    values.length !== types.length ||
    types.some((type, at) => !keyTypes[type].safeParse(values[at]).success)
  ) {
    throw invalid('cursor');
  }
  return sql.join(
    values.map((value, at) => sql`${value}::${sql.raw(types[at])}`),
  );
}

/** One page of a list, on a keyset cursor that ends in the id. */
export function page<T>(
  { from, select, present }: Listing<T>,
  { where = [], among, order, cursor, replan }: Selection,
): View<Page<T>> {
  const alias = from.split(' ')[1];
  const keys = Object.entries({
    ...order.keys,
    [`${alias}.id`]: 'uuid' as const,
  });
  const columns = keys.map(([column]) => column);
  const sorted = `order by ${columns.map(column => (order.descending ? `${column} desc` : column))}`;
  const firstRows = sql.raw(`${sorted} limit ${PAGE_SIZE + 1}`);
  const nextCursor = keys.map(([column, type]) =>
    type === 'timestamptz' ? `iso(${column})` : column,
  );

  const conditions = [
    sql`true`,
    ...where,
    among && sql.raw(`${among.column} = wanted`),
    cursor &&
      sql`${sql.raw(`(${columns}) ${order.descending ? '<' : '>'}`)} (${readCursor(
        cursor,
        keys.map(([, type]) => type),
      )})`,
  ].filter(Boolean);
  const range = sql`select * from ${sql.raw(from)} where ${sql.join(conditions, sql` and `)} ${firstRows}`;
  const rows = among
    ? sql`select ${sql.raw(alias)}.* from unnest(array[${sql.join(among.values)}]::text[]) wanted,
        lateral (${range}) ${sql.raw(alias)} ${firstRows}`
    : range;

  const envelope = sql.raw(`
    '{"items":[' || coalesce(string_agg(item, ',' order by place), '') || '],"next_cursor":' ||
    case when count(*) > ${PAGE_SIZE} then '"' || max(cursor) || '"' else 'null' end || '}'`);
  return {
    query: sql`select ${envelope} from (
      select place,
        ${sql.raw(`case when place = ${PAGE_SIZE} then concat_ws('_', ${nextCursor}) end`)} as cursor,
        case when place <= ${sql.lit(PAGE_SIZE)} then ${object(sql`select ${select}`)}::text end as item
      from (
        select *, row_number() over (${sql.raw(sorted)}) as place from (${rows}) ${sql.raw(alias)}
      ) ${sql.raw(alias)}) listed`,
    present:
      present && (reply => ({ ...reply, items: reply.items.map(present) })),
    replan,
  };
}
