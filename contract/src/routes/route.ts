import type { z } from 'zod';

export interface Route {
  summary: string;
  /** The least that a caller must be. Whose a thing is, the route decides itself. */
  access: 'open' | 'user' | 'staff';
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body's media type, where it is not JSON. */
  consumes?: string;
  /** The JSON reply. With neither this nor `produces`, the reply is 204. */
  reply?: z.ZodType;
  /** The reply's media type, where it is not JSON. */
  produces?: string;
}

/** Routes by "METHOD /path". The one path parameter is `:id`. */
export type RouteTable = Record<
  `${'GET' | 'POST' | 'PATCH' | 'PUT' | 'DELETE'} /${string}`,
  Route
>;
