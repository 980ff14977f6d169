import sharp, { type Sharp } from 'sharp';
import { Refusal } from '../http/refusal';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
const MAX_PIXELS = 60_000_000;
const FORMATS = ['jpeg', 'png', 'webp'];

const sizes = {
  list: { side: 640, bytes: 25_000 },
  detail: { side: 1280, bytes: 160_000 },
};

// Each upload is seen once, so a cache would only hold memory.
sharp.cache(false);

/** A JPEG within the size's budget. A busy picture gives up quality first, then pixels. */
async function encode(
  picture: Sharp,
  { side, bytes }: { side: number; bytes: number },
  quality = 72,
): Promise<Buffer> {
  const jpeg = await picture
    .clone()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality, mozjpeg: true })
    .toBuffer();
  if (jpeg.length <= bytes) {
    return jpeg;
  }
  return quality > 50
    ? encode(picture, { side, bytes }, 50)
    : encode(picture, { side: Math.round(side * 0.8), bytes }, quality);
}

function notAPicture(): never {
  throw new Refusal('not_a_picture');
}

/** Redraws an upload upright at list and detail size. Only its pixels carry over, never its metadata. */
export async function processPhoto(upload: Uint8Array) {
  const source = upload.length
    ? sharp(upload, { limitInputPixels: false, failOn: 'truncated' })
    : notAPicture();
  const { format, width, height } = await source.metadata().catch(notAPicture);
  if (!FORMATS.includes(format)) {
    notAPicture();
  }
  if (width * height > MAX_PIXELS) {
    throw new Refusal('photo_too_large');
  }

  const { side } = sizes.detail;
  const { data, info } = await source
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(notAPicture);
  const pixels = sharp(data, {
    raw: { width: info.width, height: info.height, channels: info.channels },
  });
  const [list, detail] = await Promise.all([
    encode(pixels, sizes.list),
    encode(pixels, sizes.detail),
  ]);
  return { list, detail };
}
