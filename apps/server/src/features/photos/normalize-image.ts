import { PHOTO_LONG_EDGE_PX } from '@overlap/domain';
import sharp from 'sharp';
import { ApiError } from '../../http/api-error.ts';

const MAX_PIXEL_COUNT = 50_000_000;
const JPEG_QUALITY = 85;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];

// `sharp.block` would disable the other loaders for the whole process.
function hasSupportedSignature(content: Uint8Array): boolean {
  return [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) =>
    signature.every((byte, index) => content[index] === byte),
  );
}

function throwCorruptImageError(): never {
  throw new ApiError(422, 'corrupt_image', 'the image is truncated or corrupt');
}

/** Re-encodes a JPEG or PNG image as an upright sRGB JPEG without metadata. */
export async function normalizeImage(content: Uint8Array): Promise<Buffer> {
  if (!hasSupportedSignature(content)) {
    throw new ApiError(415, 'unsupported_image', 'the content is not a JPEG or PNG image');
  }

  // `metadata` reads only the header. With the limit, an oversized image would read as corrupt.
  const { width, height } = await sharp(content, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptImageError);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      413,
      'image_too_large',
      `the image has ${width} x ${height} pixels; the limit is ${MAX_PIXEL_COUNT} pixels`,
    );
  }

  return sharp(content, { limitInputPixels: MAX_PIXEL_COUNT })
    .autoOrient()
    .resize(PHOTO_LONG_EDGE_PX, PHOTO_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwCorruptImageError);
}
