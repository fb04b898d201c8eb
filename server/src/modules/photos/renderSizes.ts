import type { PhotoSize } from '@partiu/contract';
import pLimit from 'p-limit';
import sharp, { type ResizeOptions } from 'sharp';
import { decodePhoto } from './decodePhoto';

const CARD_SIDE = 750;
const CARD_BYTES = 40_000;
const THUMB_SIDE = 240;

// One picture at a time: however many arrive, the other cores stay free for requests.
const inTurn = pLimit(1);

const toWebp = (photo: Buffer, quality: number, size?: ResizeOptions) =>
  sharp(photo)
    .resize({ ...size, withoutEnlargement: true })
    .webp({ quality, effort: 2 })
    .toBuffer();

/** A list of cards must load on a weak signal, so a busy picture gives up detail until it fits. */
async function renderCard(photo: Buffer, side = CARD_SIDE, quality = 72): Promise<Buffer> {
  const card = await toWebp(photo, quality, { width: side, height: side, fit: 'inside' });
  return card.length <= CARD_BYTES
    ? card
    : renderCard(photo, Math.round(side * 0.85), Math.max(45, quality - 10));
}

export const renderSizes = (path: string): Promise<Record<PhotoSize, Buffer>> =>
  inTurn(async () => {
    const photo = await decodePhoto(path);
    return {
      full: await toWebp(photo, 76),
      card: await renderCard(photo),
      thumb: await toWebp(photo, 72, { width: THUMB_SIDE, height: THUMB_SIDE }),
    };
  });
