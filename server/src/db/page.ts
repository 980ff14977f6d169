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
  searches?: boolean;
}

type Key = [column: string, type: keyof typeof keyTypes];

function readCursor(cursor: string, keys: Key[]) {
  const values = cursor.split('_');
  if (
    values.length !== keys.length ||
    keys.some(([, type], at) => !keyTypes[type].safeParse(values[at]).success)
  ) {
    throw invalid('cursor');
  }
  return sql.join(
    keys.map(([, type], at) => sql`${values[at]}::${sql.raw(type)}`),
  );
}

/** The last item's keys as a JSON string, or null on the last page. */
function nextCursor(keys: Key[]) {
  const last = keys.map(
    ([column, type]) =>
      `${type === 'timestamptz' ? 'iso' : ''}((array_agg(${column}))[${PAGE_SIZE}])`,
  );
  return sql.raw(
    `case when count(*) > ${PAGE_SIZE} then to_json(concat_ws('_', ${last})) else 'null' end`,
  );
}

/** The page's rows, and one more to show whether another page follows. */
function rowsOf(
  from: string,
  keys: Key[],
  { where = [], among, order, cursor }: Selection,
) {
  const alias = sql.raw(from.split(' ')[1]);
  const columns = keys.map(([column]) => column);
  const first = sql.raw(
    `order by ${columns.map(column => (order.descending ? `${column} desc` : column))} limit ${PAGE_SIZE + 1}`,
  );
  const only = among?.values.length === 1 ? among.values[0] : undefined;

  const conditions = [
    sql`true`,
    ...where,
    among && sql`${sql.raw(among.column)} = ${only ?? sql`wanted`}`,
    cursor &&
      sql`${sql.raw(`(${columns}) ${order.descending ? '<' : '>'}`)} (${readCursor(cursor, keys)})`,
  ].filter(Boolean);
  const range = sql`select * from ${sql.raw(from)} where ${sql.join(conditions, sql` and `)} ${first}`;
  return among && only === undefined
    ? sql`select ${alias}.* from unnest(array[${sql.join(among.values)}]::text[]) wanted,
        lateral (${range}) ${alias} ${first}`
    : range;
}

/** One page of a list, on a keyset cursor that ends in the id. */
export function page<T>(
  { from, select, present }: Listing<T>,
  selection: Selection,
): View<Page<T>> {
  const alias = from.split(' ')[1];
  const keys: Key[] = [
    ...Object.entries(selection.order.keys),
    [`${alias}.id`, 'uuid'],
  ];
  // The aggregates read the sorted rows directly, so they keep their order.
  const items = sql`(array_agg(${object(sql`select ${select}`)}::text))[:${sql.lit(PAGE_SIZE)}]`;
  return {
    query: sql`select concat('{"items":[', array_to_string(${items}, ','), '],"next_cursor":', ${nextCursor(keys)}, '}')
      from (${rowsOf(from, keys, selection)}) ${sql.raw(alias)}`,
    present:
      present && (reply => ({ ...reply, items: reply.items.map(present) })),
    searches: selection.searches,
  };
}
