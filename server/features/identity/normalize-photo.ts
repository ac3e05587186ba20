import sharp from 'sharp';

import { ApiError } from '@common/api/api-error';
import type { PhotoKind } from '@common/api/identity.api';

const MAX_MEGAPIXELS = 50;
const STORED_SIDE_PIXELS = 2560;
const STORED_JPEG_QUALITY = 90;

// The file signatures of JPEG, PNG and WebP in hexadecimal. No upload reaches sharp's other decoders.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

/** Decodes all of `photo`, and returns it as an upright JPEG without metadata such as the location. */
export async function normalizePhoto(photo: Blob, field: PhotoKind): Promise<Buffer> {
  function refuseUndecodable(): never {
    throw new ApiError('invalid', 'This photo is damaged. Take it again.', field);
  }

  const bytes = Buffer.from(await photo.arrayBuffer());
  if (!SIGNATURE_PATTERN.test(bytes.toString('hex', 0, SIGNATURE_BYTES))) {
    throw new ApiError('invalid', 'Use a JPEG, PNG or WebP photo.', field);
  }

  // sharp's own pixel limit is off because its error is indistinguishable from a decoding error.
  const image = sharp(bytes, { autoOrient: true, limitInputPixels: false });
  const { width, height } = await image.metadata().catch(refuseUndecodable);
  // Rounded down, because a 50-megapixel camera saves 8160 × 6144 pixels, which is 50.1.
  if (Math.floor((width * height) / 1_000_000) > MAX_MEGAPIXELS) {
    throw new ApiError('too_large', `Use a photo of at most ${MAX_MEGAPIXELS} megapixels.`, field);
  }

  return image
    .resize(STORED_SIDE_PIXELS, STORED_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: STORED_JPEG_QUALITY })
    .toBuffer()
    .catch(refuseUndecodable);
}
