import type { IncomingHttpHeaders } from 'node:http';
import type { Language } from '@himma/contract';
import pTimeout from 'p-timeout';

export interface CodeSender {
  /** Delivers a sign-in code to an E.164 number. Reject when it could not be sent. */
  send(phone: string, code: string, language: Language): Promise<void>;
}

export interface CheckoutRequest {
  donationId: string;
  /** Whole dinars. A gateway that counts in fils wants 1,000 times this. */
  amountIqd: number;
  language: Language;
  returnUrl: string;
  webhookUrl: string;
  expiresAt: Date;
}

export interface PaymentStatus {
  result: 'paid' | 'failed' | 'pending';
  /** What the gateway took, in whole dinars, where it says. */
  amountIqd?: number;
}

export interface PaymentGateway {
  /** Opens a hosted payment page. After a failure it is called again with the same donation. */
  createCheckout(
    request: CheckoutRequest,
  ): Promise<{ reference: string; url: string }>;
  /** Authenticates and reads a webhook. Null means that it is not authentic. */
  readWebhook(
    headers: IncomingHttpHeaders,
    body: Buffer,
  ): Promise<(PaymentStatus & { reference: string }) | null>;
  getStatus(reference: string): Promise<PaymentStatus>;
}

export interface PushSender {
  /** Reject to have the push tried again later. */
  send(userId: string, title: string, body: string): Promise<void>;
}

export interface Adapters {
  codeSender: CodeSender;
  /** Leave it out to take cash only. */
  paymentGateway?: PaymentGateway;
  pushSender: PushSender;
}

/** What the server lends to the operator's adapters. */
export interface AdapterTools {
  pushTokenOf(userId: string): Promise<string | null>;
}

/** The default export of the module that ADAPTERS_MODULE names. */
export type CreateAdapters = (
  tools: AdapterTools,
) => Adapters | Promise<Adapters>;

/** The same adapters, each call of which fails when it takes too long. */
export function withTimeouts(
  { codeSender, paymentGateway, pushSender }: Adapters,
  milliseconds: number,
): Adapters {
  const limited = async <T>(call: () => Promise<T>) =>
    pTimeout(Promise.resolve(call()), { milliseconds });
  return {
    codeSender: { send: (...args) => limited(() => codeSender.send(...args)) },
    pushSender: { send: (...args) => limited(() => pushSender.send(...args)) },
    paymentGateway: paymentGateway && {
      createCheckout: request =>
        limited(() => paymentGateway.createCheckout(request)),
      readWebhook: (...args) =>
        limited(() => paymentGateway.readWebhook(...args)),
      getStatus: reference =>
        limited(() => paymentGateway.getStatus(reference)),
    },
  };
}
