import { errorReply, field } from '@himma/contract';
import {
  routes,
  type Access,
  type Parsed,
  type PathId,
  type Reply,
  type Route,
  type RouteKey,
} from '@himma/contract/routes';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { authenticate, bearerToken, render } from '../auth/viewer';
import type { Context } from '../context';
import type { View } from '../db/view';
import { actAs, type Act } from '../db/work';
import { once } from './idempotency';
import { found } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    userId?: string;
  }
}

/** A request, as its route's schemas have read it. */
interface Call<K extends RouteKey> {
  id: PathId<K>;
  query: Parsed<K, 'query'>;
  body: Parsed<K, 'body'>;
  userId: Access<K> extends 'open' ? undefined : string;
  request: FastifyRequest;
  reply: FastifyReply;
}

type Shown<K extends RouteKey> = View<NoInfer<Reply<K>>>;

const JSON_TYPE = 'application/json; charset=utf-8';

function schemaOf(route: Route, url: string, status: number) {
  const content = route.produces && {
    content: { [route.produces]: { schema: z.string() } },
  };
  const success = route.reply ?? content;
  return {
    summary: route.summary,
    security: route.access === 'open' ? [] : [{ bearer: [] }],
    ...(url.includes(':id') && { params: field.byId }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.consumes && { consumes: [route.consumes] }),
    response: {
      ...(success ? { [status]: success } : { 204: z.undefined() }),
      '4xx': errorReply,
      503: errorReply,
    },
  };
}

/** Serves the contract's routes: their paths, access and schemas come from its table. */
export function createRouter(app: FastifyInstance, context: Context) {
  app.decorateRequest('userId');

  function add<K extends RouteKey>(
    key: K,
    answer: (call: Call<K>) => Promise<unknown>,
    { status = 200, checksOwnToken = false } = {},
  ) {
    const route: Route = routes[key];
    const [method, url] = key.split(' ');
    app.route({
      method,
      url,
      schema: schemaOf(route, url, status),
      async onRequest(request) {
        if (route.access !== 'open') {
          const token = bearerToken(request);
          request.userId = checksOwnToken
            ? undefined
            : (await authenticate(context, token, route.access)).userId;
        }
      },
      async handler(request, reply) {
        const { params, query, body, userId } = request;
        reply.code(status);
        const result = await answer({
          ...(params as object),
          query,
          body,
          userId,
          request,
          reply,
        } as unknown as Call<K>);
        if (result === undefined) {
          return reply.code(204).send();
        }
        const type = route.produces?.startsWith('text/')
          ? `${route.produces}; charset=utf-8`
          : route.produces;
        return reply.type(type ?? JSON_TYPE).send(result);
      },
    });
  }

  return {
    /** This subject's own Fastify scope, for its plugins and body parsers. */
    scope: app,

    /** A route that does its own work and returns its reply. */
    handle: add,

    /** A read. The token is checked and the reply is built in one query. */
    read<K extends RouteKey>(
      key: K,
      view: (call: Omit<Call<K>, 'userId'>) => Shown<K>,
    ) {
      const answer = async (call: Call<K>) =>
        found(
          (
            await authenticate(
              context,
              bearerToken(call.request),
              routes[key].access,
              view(call),
            )
          ).body,
        );
      add(key, answer, { checksOwnToken: true });
    },

    /** A change in one transaction. The reply is what `show` finds after it commits. */
    change<K extends RouteKey>(
      key: K,
      run: (act: Act, call: Call<K>) => Promise<unknown>,
      show: (id: PathId<K>) => Shown<K>,
    ) {
      add(key, async call => {
        await actAs(context, call.userId!, act => run(act, call));
        return render(context, call.userId!, show(call.id));
      });
    },

    /** A POST that makes something and returns its id, once per `idempotency_key`. */
    create<K extends RouteKey>(
      key: K,
      make: (act: Act, call: Call<K>) => Promise<string>,
      show: (id: string, userId: string) => Shown<K> | Promise<Shown<K>>,
    ) {
      const answer = async (call: Call<K>) => {
        const id = await actAs(context, call.userId!, act =>
          once(act, { route: key, id: call.id, ...(call.body as object) }, () =>
            make(act, call),
          ),
        );
        return render(context, call.userId!, await show(id, call.userId!));
      };
      add(key, answer, { status: 201 });
    },
  };
}

export type Router = ReturnType<typeof createRouter>;
