import type { AccountChange } from '@himma/contract';
import type { Reply, RouteKey, Sent } from '@himma/contract/routes';
import { signInDirectly } from '../api/sign-in';
import type { DevApi } from '../api/start';

/** Someone in the demo. They use the real API, so their data obeys every rule. */
export async function demoActor(
  api: DevApi,
  phone: string,
  profile: AccountChange,
  asStaff = false,
) {
  const { id: userId } = await signInDirectly(api.context, phone, asStaff);

  async function send<K extends RouteKey>(
    route: K,
    body: Sent<K, 'body'> | FormData,
    id = '',
  ): Promise<Reply<K>> {
    const [method, path] = route.split(' ');
    // The demo's clock jumps by days, past any session's life.
    const { token } = await signInDirectly(api.context, phone);
    const isForm = body instanceof FormData;
    const response = await fetch(api.url + path.replace(':id', id), {
      method,
      headers: {
        authorization: `Bearer ${token}`,
        ...(!isForm && { 'content-type': 'application/json' }),
      },
      body: isForm ? body : JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`Demo data: ${route} answered ${await response.text()}`);
    }
    return (await response.json()) as Reply<K>;
  }

  async function upload(picture: Buffer) {
    const form = new FormData();
    form.append('file', new Blob([picture]), 'illustration.png');
    return (await send('POST /photos', form)).id;
  }

  await send('PATCH /me', profile);
  return { id: userId, phone, send, upload };
}

export type Actor = Awaited<ReturnType<typeof demoActor>>;
