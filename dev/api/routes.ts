import { field, language, parsePhone } from '@himma/contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { found } from '../../server/src/http/refusal';
import { checkoutPage } from './checkout-page';
import { referenceOf, signedWebhook } from './gateway';
import type { StandIns } from './start';

/** Windows into the stand-ins. */
export function addDevRoutes(
  server: FastifyInstance,
  { codeSender, pushSender, paymentGateway }: StandIns,
) {
  const app = server.withTypeProvider<ZodTypeProvider>();
  const hide = true;

  app.get('/dev/codes', { schema: { hide } }, async () => ({
    items: [...codeSender.codes]
      .slice(-20)
      .map(([phone, code]) => ({ phone, code })),
  }));

  app.get(
    '/dev/codes/:phone',
    { schema: { hide, params: z.object({ phone: z.string() }) } },
    async ({ params }) => ({
      code: found(codeSender.codes.get(parsePhone(params.phone) ?? '')),
    }),
  );

  app.get(
    '/dev/pushes',
    {
      schema: {
        hide,
        querystring: z.object({ user_id: z.string().optional() }),
      },
    },
    async ({ query }) => ({
      items: pushSender.pushes.filter(
        push => !query.user_id || push.user_id === query.user_id,
      ),
    }),
  );

  app.get(
    '/dev/checkout/:id',
    {
      schema: {
        hide,
        params: field.byId,
        querystring: z.object({ amount: z.coerce.number(), language }),
      },
    },
    async ({ params, query }, reply) => {
      // A gateway's page has scripts of its own, and the browser build shows it in a frame.
      reply.raw.removeHeader('content-security-policy');
      reply.raw.removeHeader('x-frame-options');
      return reply
        .type('text/html; charset=utf-8')
        .send(checkoutPage(params.id, query.amount, query.language));
    },
  );

  const outcome = z.object({
    result: z.enum(['paid', 'failed']),
    amount_iqd: z.int().min(0).optional(),
  });
  app.post(
    '/dev/payments/:id',
    { schema: { hide, params: field.byId, body: outcome } },
    async ({ params, body }, reply) => {
      const status = { result: body.result, amountIqd: body.amount_iqd };
      paymentGateway.outcomes.set(referenceOf(params.id), status);
      const answer = await fetch(
        `${server.listeningOrigin}/webhooks/payment`,
        signedWebhook(params.id, status),
      );
      return reply
        .code(answer.status)
        .type('application/json')
        .send(await answer.text());
    },
  );
}
