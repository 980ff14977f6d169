import { createHmac } from 'node:crypto';
import type { PaymentGateway, PaymentStatus } from '../../server/src/adapters';
import { sameSecret } from '../../server/src/http/signing';

const SIGNATURE = 'x-stand-in-signature';

const sign = (data: string | Buffer) =>
  createHmac('sha256', 'the stand-in gateway').update(data).digest('hex');

export const referenceOf = (donationId: string) =>
  `pay_${sign(donationId).slice(0, 24)}`;

/** A webhook as the stand-in gateway sends it, ready for `fetch`. */
export function signedWebhook(
  donationId: string,
  { result, amountIqd }: PaymentStatus,
) {
  const body = JSON.stringify({
    payment_ref: referenceOf(donationId),
    result,
    amount_iqd: amountIqd,
  });
  return {
    method: 'POST' as const,
    headers: { 'content-type': 'application/json', [SIGNATURE]: sign(body) },
    body,
  };
}

/** A gateway whose hosted page the dev API serves. `outcomes` is what it knows, by reference. */
export function standInGateway() {
  const outcomes = new Map<string, PaymentStatus>();
  const gateway: PaymentGateway = {
    async createCheckout({ donationId, amountIqd, language, returnUrl }) {
      const page = `/dev/checkout/${donationId}?amount=${amountIqd}&language=${language}`;
      return {
        reference: referenceOf(donationId),
        url: new URL(page, returnUrl).href,
      };
    },
    async readWebhook(headers, body) {
      if (!sameSecret(String(headers[SIGNATURE]), sign(body))) {
        return null;
      }
      const { payment_ref, result, amount_iqd } = JSON.parse(body.toString());
      return { reference: payment_ref, result, amountIqd: amount_iqd };
    },
    getStatus: async reference =>
      outcomes.get(reference) ?? { result: 'pending' },
  };
  return { ...gateway, outcomes };
}
