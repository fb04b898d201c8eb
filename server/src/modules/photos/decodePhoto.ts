import { createReadStream } from 'node:fs';
import { text } from 'node:stream/consumers';
import { limits, palette } from '@partiu/contract';
import sharp, { type Metadata } from 'sharp';
import { refuse } from '../../refusal';

/** As wide as a large phone's screen, and small enough for a 12-megapixel JPEG to be read at half size. */
const LONGEST_SIDE = 1280;

// Each upload is read once, and every extra thread keeps memory of its own.
// `npm start` sets MALLOC_MMAP_THRESHOLD_ so that glibc hands sharp's buffers back after each one.
sharp.cache(false);
sharp.concurrency(1);

/** Asked before sharp sees the file, because it would also parse SVG, TIFF and more. */
async function isJpegPngOrWebp(path: string): Promise<boolean> {
  const head = await text(createReadStream(path, { end: 11, encoding: 'latin1' }));
  return /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s.test(head);
}

/** Most pictures shrink as they are read. A progressive or interlaced one has to be held whole. */
function bytesHeldWhole({
  isProgressive,
  format,
  chromaSubsampling,
  depth,
  width,
  height,
  channels,
}: Metadata): number {
  if (!isProgressive) return 0;
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  const bytesPerSample = format === 'jpeg' || depth === 'ushort' ? 2 : 1;
  return width * height * samplesPerPixel * bytesPerSample;
}

/**
 * An upload made upright and fit for a phone, on white where it was transparent, with no metadata.
 * It is a fine JPEG because bare pixels, at 6 MB a photo, pile up until the next garbage collection.
 */
export async function decodePhoto(path: string) {
  const unreadable = () => refuse('PHOTO_UNREADABLE');
  if (!(await isJpegPngOrWebp(path))) unreadable();

  // Some phones write JPEGs with harmless faults, which sharp's default would refuse.
  const picture = sharp(path, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const header = await picture.metadata().catch(unreadable);
  if (header.width * header.height > limits.photoPixels)
    refuse('TOO_LARGE', `A photo has at most ${limits.photoPixels / 1e6} megapixels.`);
  if (Math.max(header.width, header.height) > limits.photoSide)
    refuse('TOO_LARGE', `A photo is at most ${limits.photoSide} pixels long.`);
  if (bytesHeldWhole(header) > limits.progressivePhotoBytes)
    refuse('TOO_LARGE', 'A photo this large must not be progressive or interlaced.');

  return picture
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: palette.light.card })
    .toColourspace('srgb')
    .jpeg({ quality: 95, optimiseCoding: false })
    .toBuffer()
    .catch(unreadable);
}
