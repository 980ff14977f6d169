import multipart from '@fastify/multipart';
import { DAY } from '@himma/contract';
import { sql } from 'kysely';
import { caseIsPublic } from '../cases/views';
import type { Context } from '../context';
import { actAs } from '../db/work';
import { once } from '../http/idempotency';
import { createLimit, spend } from '../http/limits';
import { found } from '../http/refusal';
import type { Router } from '../http/router';
import { digest, isPassFor } from '../http/signing';
import { publisher } from '../posters/posters';
import { MAX_PHOTO_BYTES, processPhoto } from './process';
import { photoPath, signPhoto } from './store';

const isApproved = (id: string) => sql<boolean>`(
  select count(*) > 0 from cases c
  where (c.photos @> array[${id}::uuid]
    or c.id = any(array(select case_id from deliveries v where v.photo_id = ${id}
      and not exists (select from deliveries where reverses_id = v.id))))
    and ${caseIsPublic})`;

export async function photoRoutes(api: Router, context: Context) {
  await api.scope.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 4, fieldSize: 1024 },
  });
  const uploads = createLimit(context, 'uploads', 500, DAY);

  api.handle(
    'POST /photos',
    async ({ userId, body: { file, idempotency_key } }) => {
      await actAs(
        context,
        userId,
        async act => act.actor.role === 'staff' || publisher(act),
      );
      await spend([[uploads, userId]]);
      const sizes = await processPhoto(file);
      const id = await actAs(context, userId, act =>
        once(act, { photo: digest(file), idempotency_key }, async () => {
          const photo = await act.tx
            .insertInto('photos')
            .values({ ...sizes, owner_user_id: userId, created_at: act.now })
            .returning('id')
            .executeTakeFirstOrThrow();
          return photo.id;
        }),
      );
      return { id, url: signPhoto(context, photoPath(id)) };
    },
    { status: 201 },
  );

  api.handle('GET /photos/:id', async ({ id, query, reply }) => {
    const signed = isPassFor(context, photoPath(id), query.pass);
    const photo = await context.db
      .selectFrom('photos')
      .select(`${query.size} as bytes`)
      .where('id', '=', id)
      .$if(!signed, all => all.where(isApproved(id)))
      .executeTakeFirst();
    const { bytes } = found(photo);
    reply
      .header('cross-origin-resource-policy', 'cross-origin')
      .header('etag', `"${id}-${query.size}"`);
    if (!signed) {
      reply.header('cache-control', 'private, max-age=604800, immutable');
    }
    return bytes;
  });
}
