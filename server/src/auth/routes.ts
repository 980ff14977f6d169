import { accountView } from '../account/routes';
import type { Context } from '../context';
import { actAs, transact } from '../db/work';
import type { Router } from '../http/router';
import { digest } from '../http/signing';
import { createCodes } from './codes';
import { accountOf, openSession } from './sessions';
import { bearerToken, render } from './viewer';

export function authRoutes(api: Router, context: Context) {
  const codes = createCodes(context);

  api.handle('POST /auth/request-code', ({ body, request }) =>
    codes.send(body.phone, request.ip, body.language),
  );

  api.handle('POST /auth/verify', async ({ body }) => {
    const language = await codes.redeem(body.phone, body.code);
    const { id, token } = await transact(context, async ({ tx, now }) => {
      const userId = await accountOf(tx, body.phone, now, language);
      return { id: userId, token: await openSession(tx, userId, now) };
    });
    return {
      token,
      user: JSON.parse(await render(context, id, accountView(context))),
    };
  });

  api.handle('POST /auth/sign-out', ({ userId, request }) =>
    actAs(context, userId, async ({ tx }) => {
      await tx
        .deleteFrom('sessions')
        .where('token_hash', '=', digest(bearerToken(request)))
        .execute();
      await tx
        .updateTable('users')
        .set({ push_token: null })
        .where('id', '=', userId)
        .execute();
    }),
  );
}
