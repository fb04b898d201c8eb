import type { PhotoSize } from '@partiu/contract';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { decodePhoto } from './decodePhoto';

const CARD_SIDE = 750;
const CARD_BYTES = 40_000;
const THUMB_SIDE = 240;

// Two pictures at once leave half of Node's thread pool free. Only one is ever at its original size.
const rendering = pLimit(2);
const decoding = pLimit(1);

const toWebp = (picture: Sharp, quality: number) => picture.webp({ quality, effort: 2 }).toBuffer();

/** A list of cards must load on a weak signal, so a busy picture gives up detail until it fits. */
async function renderCard(pixels: () => Sharp, side = CARD_SIDE, quality = 72): Promise<Buffer> {
  const card = await toWebp(
    pixels().resize(side, side, { fit: 'inside', withoutEnlargement: true }),
    quality,
  );
  return card.length <= CARD_BYTES
    ? card
    : renderCard(pixels, Math.round(side * 0.85), Math.max(45, quality - 10));
}

export const renderSizes = (file: Buffer): Promise<Record<PhotoSize, Buffer>> =>
  rendering(async () => {
    const { data, info } = await decoding(decodePhoto, file);
    const { width, height, channels } = info;
    const pixels = () => sharp(data, { raw: { width, height, channels } });
    return {
      full: await toWebp(pixels(), 76),
      card: await renderCard(pixels),
      thumb: await toWebp(
        pixels().resize(THUMB_SIDE, THUMB_SIDE, { withoutEnlargement: true }),
        72,
      ),
    };
  });
