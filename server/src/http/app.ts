import { randomUUID } from 'node:crypto';
import compress from '@fastify/compress';
import etag from '@fastify/etag';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import pino from 'pino';
import semver from 'semver';
import type { Settings } from '../settings';
import { sendError } from './errors';
import { describeError, logRequest } from './logging';
import { Refusal } from './refusal';

// Fastify's own plugin would build these again for every request.
const securityHeaders = helmet({
  // These speak only to browsers and plug-ins that are gone, and every byte counts on 3G.
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'none'"],
      imgSrc: ["'self'", 'data:'],
      styleSrc: ["'unsafe-inline'"],
    },
  },
});

function isTooOld(header: unknown, oldest: string | undefined) {
  const version = oldest && typeof header === 'string' && semver.valid(header);
  return version && semver.lt(version, oldest);
}

/** Fastify with everything that all routes share. */
export async function createApp(settings: Settings): Promise<FastifyInstance> {
  const app = Fastify({
    https: settings.TLS_CERT_FILE
      ? { cert: settings.TLS_CERT_FILE, key: settings.TLS_KEY_FILE }
      : null,
    trustProxy: settings.TLS_PROXY,
    bodyLimit: 64 * 1024,
    requestTimeout: 300_000,
    genReqId: () => randomUUID(),
    logger: {
      level: settings.LOG_LEVEL,
      stream: pino.destination({ minLength: 8192, periodicFlush: 200 }),
      serializers: { err: describeError, req: ({ method }) => ({ method }) },
    },
    logController: new LogController({ disableRequestLogging: true }),
    frameworkErrors: sendError,
    return503OnClosing: false,
  });

  app.setValidatorCompiler(validatorCompiler);
  // Reply schemas document the API, and the tests hold every reply to them.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });

  // Clients often name JSON on a DELETE or POST that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body ? parseJson(request, body, done) : done(null),
  );

  await app.register(etag, { weak: true });
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: 32 * 1024,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Himma API', version: '1.0.0' },
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
  });

  app.addHook('onRequest', (request, reply, done) =>
    securityHeaders(request.raw, reply.raw, () => done()),
  );
  app.addHook('onRequest', (request, reply, done) => {
    reply
      .header('x-request-id', request.id)
      .header('cache-control', 'no-store');
    done(
      isTooOld(request.headers['x-app-version'], settings.MIN_APP_VERSION)
        ? new Refusal('update_required')
        : undefined,
    );
  });
  app.addHook('onResponse', logRequest);
  // A connection that is busy at shutdown ends with its reply, in place of idling on.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  return app;
}
