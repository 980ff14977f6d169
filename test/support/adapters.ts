import { setTimeout as sleep } from 'node:timers/promises';
import { standInGateway } from '../../dev/api/gateway';

export const FAILING_PHONE = '+9647705550000';
export const SLOW_PHONE = '+9647705551111';

/** An operator's module, for the production entry. It tells the parent process what it would send. */
export default function createAdapters({ pushTokenOf }) {
  return {
    codeSender: {
      async send(phone, code) {
        process.send({ phone, code });
        if (phone === FAILING_PHONE) {
          throw new Error(`The vendor could not send ${code} to ${phone}`);
        }
        await sleep(phone === SLOW_PHONE ? 1000 : 0);
      },
    },
    pushSender: {
      async send(userId, title) {
        process.send({ title, pushToken: await pushTokenOf(userId) });
      },
    },
    paymentGateway: process.env.CASH_ONLY ? undefined : standInGateway(),
  };
}
