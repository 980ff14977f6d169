import { QUEUE_COUNT_CAP } from '@himma/contract';
import { sql, type RawBuilder } from 'kysely';

export type Sql = RawBuilder<unknown>;

/**
 * A reply that PostgreSQL builds as JSON text, or null for "not found". Its query may
 * name the caller: `viewer.id`, `viewer.staff`, `viewer.language` and `viewer.poster_id`.
 */
export interface View<T> {
  query: Sql;
  /** Adds what SQL cannot, such as signed addresses. */
  present?: (reply: T) => T;
  /** A search is planned for its own words each time, and no other read waits behind it. */
  searches?: boolean;
}

/** The one row of a query, as a JSON object. */
export const object = (query: Sql) =>
  sql`(select row_to_json(shaped) from (${query}) shaped)`;

/** The rows of a query, as a JSON array. */
export const array = (query: Sql) =>
  sql`(select coalesce(json_agg(shaped), '[]') from (${query}) shaped)`;

export const one = <T>(query: Sql, present?: View<T>['present']): View<T> => ({
  query: sql`${object(query)}::text`,
  present,
});

/** The id and name of the user in a column. */
export const person = (column: string) =>
  object(
    sql.raw(`select who.id, who.name from users who where who.id = ${column}`),
  );

/** For staff: the id, name and phone of the user in a column. */
export const contact = (column: string) =>
  object(
    sql.raw(
      `select who.id, who.name, who.phone from users who where viewer.staff and who.id = ${column}`,
    ),
  );

/** A view that is "not found" unless there are such rows, given as "table where …". */
export const onlyIf = <T>(rows: Sql, view: View<T>): View<T> => ({
  ...view,
  query: sql`select (${view.query}) where exists (select from ${rows})`,
});

/** How many such rows there are, without reading more than the cap. */
export const cappedCount = (rows: Sql) =>
  sql`(select count(*) from (select from ${rows} limit ${sql.lit(QUEUE_COUNT_CAP)}) first)`;

/** Our own constants as a list for `in`, written out so that partial indexes apply. */
export const literals = (values: readonly string[]) =>
  sql`(${sql.join(values.map(value => sql.lit(value)))})`;
