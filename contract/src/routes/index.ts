import type { z } from 'zod';
import { accountRoutes } from './account';
import { bloodRoutes } from './blood';
import { caseRoutes } from './cases';
import { moneyRoutes } from './money';
import { siteRoutes } from './site';
import { teamRoutes } from './team';

export type { Route } from './route';

/** The whole API. The server validates and documents from it; the app takes its types. */
export const routes = {
  ...siteRoutes,
  ...accountRoutes,
  ...caseRoutes,
  ...moneyRoutes,
  ...bloodRoutes,
  ...teamRoutes,
};

type Routes = typeof routes;
export type RouteKey = keyof Routes;

type Part = 'query' | 'body' | 'reply';
/** A part of a route as the caller writes it. */
export type Sent<K extends RouteKey, P extends Part> =
  Routes[K] extends Record<P, infer S extends z.ZodType>
    ? z.input<S>
    : undefined;
/** A part of a route once its schema has read it. */
export type Parsed<K extends RouteKey, P extends Part> =
  Routes[K] extends Record<P, infer S extends z.ZodType>
    ? z.output<S>
    : undefined;
export type Reply<K extends RouteKey> = Parsed<K, 'reply'>;
export type Access<K extends RouteKey> = Routes[K]['access'];
export type PathId<K extends RouteKey> = K extends `${string}:id${string}`
  ? string
  : undefined;
