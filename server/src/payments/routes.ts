import type { Context } from '../context';
import { transact } from '../db/work';
import { Refusal, found } from '../http/refusal';
import type { Router } from '../http/router';
import { returnPage } from '../site/pages';
import { applyPaymentStatus } from './settle';

export function paymentRoutes(api: Router, context: Context) {
  // A signature covers the bytes as they were sent, whatever their type.
  api.scope.removeAllContentTypeParsers();
  api.scope.addContentTypeParser(
    '*',
    { parseAs: 'buffer' },
    (_request, body, done) => done(null, body),
  );

  api.handle('POST /webhooks/payment', async ({ request }) => {
    const bytes = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
    const payment = await context.paymentGateway
      ?.readWebhook(request.headers, bytes)
      .catch(err => {
        request.log.error({ err }, 'PaymentGateway.readWebhook failed');
        return null;
      });
    if (!payment) {
      throw new Refusal('not_authentic');
    }
    await transact(context, async work => {
      const gift = await work.tx
        .selectFrom('donations')
        .selectAll()
        .where('payment_ref', '=', payment.reference)
        .forNoKeyUpdate()
        .executeTakeFirst();
      await applyPaymentStatus(work, found(gift), payment);
    });
  });

  api.handle('GET /payments/return', async () => returnPage());
  api.handle('POST /payments/return', async () => returnPage());
}
