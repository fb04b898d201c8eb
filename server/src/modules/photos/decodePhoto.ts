import { limits, palette } from '@partiu/contract';
import sharp, { type Metadata } from 'sharp';
import { refuse } from '../../refusal';

const LONGEST_SIDE = 1600;

// Each upload is read once, and every extra thread keeps memory of its own.
sharp.cache(false);
sharp.concurrency(1);

/** Asked before sharp sees the file, because it would also parse SVG, TIFF and more. */
function isJpegPngOrWebp(file: Buffer): boolean {
  const head = file.toString('latin1', 0, 12);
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

/** An upload as bare pixels: upright, in sRGB, on white where it was transparent, and fit for a phone. */
export async function decodePhoto(file: Buffer) {
  const unreadable = () => refuse('PHOTO_UNREADABLE');
  if (!isJpegPngOrWebp(file)) unreadable();

  // Some phones write JPEGs with harmless faults, which sharp's default would refuse.
  const picture = sharp(file, { autoOrient: true, failOn: 'error', limitInputPixels: false });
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
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);
}
