import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, MINUTE } from '@himma/contract';
import sharp from 'sharp';
import { sweep } from '../../server/src/jobs/sweep';
import { refused, refusedField } from '../support/client';
import {
  caseFields,
  photoForm,
  plainPicture,
  startWorld,
} from '../support/world';

const world = await startWorld();
after(world.stop);
const { nobody } = world;
const [poster, staff] = [await world.poster(), await world.staff()];
const blank = (width, height, background) => ({
  create: { width, height, channels: 3, background },
});

test('a sideways, busy, 12-megapixel JPEG with GPS comes back upright, small and bare', async () => {
  const noise = await sharp({
    create: {
      width: 500,
      height: 375,
      channels: 3,
      noise: { type: 'gaussian', mean: 128, sigma: 60 },
    },
  })
    .png()
    .toBuffer();
  // Orientation 6 shows the stored left edge at the top.
  const original = await sharp(noise)
    .resize(4000, 3000)
    .composite([{ input: blank(800, 3000, 'red'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 18/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  assert.partialDeepStrictEqual(await sharp(original).metadata(), {
    orientation: 6,
    width: 4000,
  });

  const { url } = await world.upload(poster, original);
  const [list, detail] = [
    await nobody.get(`${url}&size=list`),
    await nobody.get(url),
  ];
  assert.ok(list.length <= 40_000);
  for (const picture of [list, detail]) {
    const { width, height, exif, xmp, iptc, orientation } =
      await sharp(picture).metadata();
    assert.ok(height > width);
    assert.deepEqual([exif, xmp, iptc, orientation].filter(Boolean), []);
    const [red, green] = await sharp(picture)
      .extract({ left: width - 9, top: 8, width: 1, height: 1 })
      .raw()
      .toBuffer();
    assert.ok(red > 230 && green < 30);
  }
});

test('pictures of every usual kind are taken', async () => {
  const source = () => sharp(blank(300, 200, 'orange'));
  const kinds = [
    source().ensureAlpha(0.5).png(),
    source().webp(),
    source().toColourspace('cmyk').jpeg(),
    source().toColourspace('b-w').jpeg({ progressive: true }),
    source().toColourspace('rgb16').png(),
  ];
  for (const kind of kinds) {
    const { url } = await world.upload(poster, await kind.toBuffer());
    assert.partialDeepStrictEqual(
      await sharp(await nobody.get(url)).metadata(),
      { format: 'jpeg', width: 300, height: 200 },
    );
  }
});

test('what is no picture, or too large, is refused by name', async () => {
  const cutShort = (
    await sharp(blank(2000, 2000, 'red'))
      .jpeg()
      .toBuffer()
  ).subarray(0, 2000);
  for (const file of [
    Buffer.from('%PDF-1.7'),
    Buffer.alloc(0),
    Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ),
    cutShort,
  ]) {
    await refused(world.upload(poster, file), 'not_a_picture');
  }
  await refused(
    world.upload(poster, Buffer.alloc(10 * 1024 * 1024 + 1)),
    'photo_too_large',
  );
  await refused(
    world.upload(
      poster,
      await sharp(blank(8000, 7600, 'white'))
        .jpeg()
        .toBuffer(),
    ),
    'photo_too_large',
  );
});

test('a photo is open only while approved; before that it needs a pass that expires', async () => {
  const [photo, other] = [
    await world.upload(poster),
    await world.upload(poster),
  ];
  const item = await poster.post('/cases', {
    ...caseFields,
    photos: [photo.id],
  });
  const bare = `/photos/${photo.id}`;
  await refused(nobody.get(bare), 'not_found');
  await refused(nobody.get(other.url.replace(other.id, photo.id)), 'not_found');
  await nobody.get((await staff.get(`/cases/${item.id}`)).photo_urls[0]);
  await nobody.get((await staff.get('/staff/cases')).items[0].cover_url);
  await world.passTime(11 * MINUTE);
  await refused(nobody.get(photo.url), 'not_found');

  assert.deepEqual(
    (
      await staff.patch(`/cases/${item.id}`, {
        status: 'open',
        version: item.version,
      })
    ).photo_urls,
    [bare],
  );
  await nobody.get(bare);
  const { pending_revision } = await poster.patch(`/cases/${item.id}`, {
    photos: [other.id, photo.id],
  });
  await nobody.get(pending_revision.photo_urls[0]);
  await refused(nobody.get(`/photos/${other.id}`), 'not_found');
});

test("a case takes only its owner's uploads, and an upload is safe to repeat", async () => {
  const foreign = await world.upload(await world.poster());
  await refusedField(
    poster.post('/cases', { ...caseFields, photos: [foreign.id] }),
    { photos: 'not_your_upload' },
  );
  const again = async () =>
    (
      await poster.post(
        '/photos',
        photoForm(await plainPicture(), { idempotency_key: 'photo' }),
      )
    ).id;
  assert.equal(await again(), await again());
});

test('the sweep takes unused uploads after a day, old codes and old sessions', async () => {
  const [used, unused] = [
    await world.upload(poster),
    await world.upload(poster),
  ];
  await poster.post('/cases', { ...caseFields, photos: [used.id] });
  await nobody.post('/auth/request-code', { phone: world.newPhone() });
  const keptAfter = async hours => {
    await world.passTime(hours * HOUR);
    await sweep(world.context);
    return (
      await world.query('select id from photos where id = any($1)', [
        [used.id, unused.id],
      ])
    ).map(photo => photo.id);
  };
  assert.equal((await keptAfter(23)).length, 2);
  assert.deepEqual(await keptAfter(2), [used.id]);
  await keptAfter(30 * 24);
  assert.deepEqual(
    await world.query(
      'select 1 from sessions union all select 1 from sign_in_codes union all select 1 from rate_limits',
    ),
    [],
  );
});
