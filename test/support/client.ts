import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { errorReply, refusals } from '@himma/contract';
import { routes } from '@himma/contract/routes';

const ID = /[0-9a-f]{8}-[0-9a-f-]{27}/;

/** Fails on a reply with a field missing, mistyped or not in the contract. */
function holdToContract(method, path, { status, body }) {
  const route = routes[`${method} ${path.split('?')[0].replace(ID, ':id')}`];
  const schema = status < 400 ? route?.reply : errorReply;
  if (schema && body?.constructor === Object) {
    assert.deepEqual(body, schema.parse(body));
  }
}

/** An API caller. `send` returns any reply; the other calls return the body, and throw on a refusal. */
export function clientFor(base: string, token?: string) {
  async function send(method, path, payload?, headers = {}) {
    const isJson = payload !== undefined && !(payload instanceof FormData);
    const response = await fetch(base + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body:
        isJson && typeof payload !== 'string'
          ? JSON.stringify(payload)
          : payload,
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get('content-type') ?? '';
    const text = type.startsWith('image/') ? bytes : bytes.toString();
    const reply = {
      status: response.status,
      headers: response.headers,
      body: type.includes('json') && bytes.length ? JSON.parse(text) : text,
    };
    holdToContract(method, path, reply);
    return reply;
  }

  const succeeding = method => async (path, payload?) => {
    const reply = await send(method, path, payload);
    if (reply.status >= 400) {
      throw Object.assign(
        new Error(`${method} ${path}: ${JSON.stringify(reply.body)}`),
        { reply },
      );
    }
    return reply.body;
  };

  return {
    token,
    send,
    get: succeeding('GET'),
    post: succeeding('POST'),
    patch: succeeding('PATCH'),
    put: succeeding('PUT'),
    delete: succeeding('DELETE'),
  };
}

/** Asserts that a call is refused with a code, and returns the error. */
export async function refused(call, code) {
  const failure = await call.then(
    () => assert.fail(`expected ${code}, but it succeeded`),
    error => error,
  );
  assert.equal(failure.reply?.body.error?.code, code, failure.message);
  assert.equal(failure.reply.status, refusals[code][0]);
  return failure.reply.body.error;
}

export async function refusedField(call, fields) {
  assert.deepEqual((await refused(call, 'invalid_input')).fields, fields);
}

/** Runs calls at once, and returns the bodies of those that succeeded and the errors of the rest. */
export async function race(calls) {
  const results = await Promise.allSettled(calls);
  return {
    won: results
      .filter(result => result.status === 'fulfilled')
      .map(result => result.value),
    lost: results
      .filter(result => result.status === 'rejected')
      .map(result => result.reason.reply.body.error),
  };
}

/** Every item of a list, through all its pages. */
export async function allOf(client, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await client.get(
      `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`,
    );
    items.push(...page.items);
    cursor = page.next_cursor;
  }
  return items;
}

export const idsOf = async (client, path) =>
  (await allOf(client, path)).map(item => item.id);

export const times = (count, make) =>
  Array.from({ length: count }, (_, at) => make(at));

/** Repeats a check until it passes, for what a job does after the reply. */
export async function eventually(check, patience = 20_000) {
  const deadline = Date.now() + patience;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(50);
    }
  }
}
