import type { FastifyReply, FastifyRequest } from 'fastify';

/**
 * An error's kind and place, without its message. PostgreSQL and vendors' libraries
 * quote phone numbers, addresses and keys in theirs.
 */
export function describeError(
  error: Error & { code?: string; constraint?: string },
) {
  return {
    type: error.name,
    message: '',
    code: error.code,
    constraint: error.constraint,
    stack:
      error.stack
        ?.replace(error.message, '')
        .match(/^ +at .+/gm)
        ?.join('\n') ?? '',
  };
}

/** One line per request. It names the route's pattern, never the address asked for. */
export function logRequest(
  request: FastifyRequest,
  reply: FastifyReply,
  done: () => void,
) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    },
    'request',
  );
  done();
}
