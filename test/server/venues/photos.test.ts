import { createHash, randomUUID } from 'node:crypto';
import { DAY_MS, limits, photoIdOf, photoPath, photoSizes } from '@partiu/contract';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { anEvent } from '../../support/events';
import { aPerson, aVenue } from '../../support/factories';
import { outcome } from '../../support/outcomes';
import { useServer } from '../../support/useServer';

const server = useServer();

const plain = (width, height, background = 'red', channels = 3) =>
  sharp({ create: { width, height, channels, background } });
const smallJpeg = () => plain(64, 48).jpeg().toBuffer();

const fetchPhoto = (url, size = 'full') => fetch(server.url + photoPath(photoIdOf(url), size));
const download = async (url, size?) =>
  Buffer.from(await (await fetchPhoto(url, size)).arrayBuffer());
const upload = async (file) => (await (await aPerson(server)).uploadPhoto(await file)).url;

/** Each channel as 0 or 1, which compression cannot blur. */
async function colourAt(photo, left, top) {
  const pixel = await sharp(photo).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

describe('photos as phones make them', () => {
  test('a 12-megapixel portrait comes out upright and small, without its location', async () => {
    // The sensor's left edge is the top of a phone held upright.
    const file = await plain(4000, 3000)
      .composite([{ input: await plain(1000, 3000, 'blue').png().toBuffer(), gravity: 'west' }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '23/1 33/1 53/1' } })
      .jpeg()
      .toBuffer();
    const url = await upload(file);

    const full = await download(url);
    expect(await sharp(full).metadata()).toMatchObject({
      format: 'webp',
      width: 960,
      height: 1280,
    });
    expect(await colourAt(full, 900, 100)).toEqual([0, 0, 1]);
    expect(await colourAt(full, 100, 1200)).toEqual([1, 0, 0]);
    for (const size of photoSizes) {
      const { exif, xmp, icc, orientation } = await sharp(await download(url, size)).metadata();
      expect({ exif, xmp, icc, orientation }).toEqual({});
    }
  });

  test('48 megapixels', async () => {
    const url = await upload(plain(8064, 6048).jpeg({ optimiseCoding: false }).toBuffer());
    expect(await sharp(await download(url)).metadata()).toMatchObject({
      width: 1280,
      height: 960,
    });
  });

  test.each([
    ['a transparent PNG', plain(64, 48, '#0000', 4).png(), [1, 1, 1]],
    ['a 16-bit PNG', plain(64, 48).toColourspace('rgb16').png(), [1, 0, 0]],
    ['a transparent grey PNG', plain(64, 48, '#0000', 4).toColourspace('b-w').png(), [1, 1, 1]],
    ['a WebP', plain(64, 48).webp(), [1, 0, 0]],
    ['a CMYK JPEG', plain(64, 48).toColourspace('cmyk').jpeg(), [1, 0, 0]],
    ['a progressive JPEG', plain(4000, 3000).jpeg({ progressive: true }), [1, 0, 0]],
    ['a strip one pixel high', plain(20_000, 1).png(), [1, 0, 0]],
  ])('%s shows the right colour', async (_, picture, colour) => {
    expect(await colourAt(await download(await upload(picture.toBuffer())), 0, 0)).toEqual(colour);
  });

  test('the card of pure noise still fits in 40 KB', async () => {
    const raw = { width: 800, height: 800, channels: 3 };
    const noise = createHash('shake256', { outputLength: 800 * 800 * 3 }).digest();
    const card = await download(await upload(sharp(noise, { raw }).png().toBuffer()), 'card');
    expect(card.length).toBeLessThanOrEqual(40_000);
    expect((await sharp(card).metadata()).width).toBeGreaterThan(300);
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', () => Buffer.alloc(0)],
    ['an SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['a GIF', () => plain(9, 9).gif().toBuffer()],
    ['a TIFF', () => plain(9, 9).tiff().toBuffer()],
    ['a JPEG cut in its header', async () => (await smallJpeg()).subarray(0, 30)],
    [
      'a JPEG cut in its pixels',
      async () => (await plain(2000, 2000).jpeg().toBuffer()).subarray(0, 5000),
    ],
  ])('%s is unreadable', async (_, file) => {
    expect(await outcome(upload(file()))).toBe('PHOTO_UNREADABLE');
  });

  test.each([
    ['too many bytes', () => Buffer.alloc(limits.photoBytes + 1)],
    [
      'too long a side',
      () =>
        plain(limits.photoSide + 1, 1)
          .png()
          .toBuffer(),
    ],
    ['too many pixels', () => plain(8001, 8000).jpeg({ optimiseCoding: false }).toBuffer()],
    [
      'too much to unpack at once',
      () => plain(6000, 5000).jpeg({ progressive: true, chromaSubsampling: '4:4:4' }).toBuffer(),
    ],
  ])('%s is too large', async (_, file) => {
    expect(await outcome(upload(file()))).toBe('TOO_LARGE');
  });

  test("a venue cannot show someone else's upload", async () => {
    const photos = [await upload(smallJpeg())];
    expect(await outcome(aVenue(await aPerson(server), { photos }))).toBe('INVALID_INPUT');
  });
});

test('a photo may be cached for ever, and a missing one may not', async () => {
  const { headers } = await fetch(await upload(smallJpeg()));
  expect(headers.get('content-type')).toBe('image/webp');
  expect(headers.get('cache-control')).toContain('immutable');

  for (const id of [randomUUID(), 'nonsense']) {
    const missing = await fetch(server.url + photoPath(id, 'card'));
    expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, null]);
  }
});

test('an upload is deleted only once it is old and nothing shows it', async () => {
  const owner = await aPerson(server);
  const file = await smallJpeg();
  const urls = await Promise.all([1, 2, 3, 4].map(async () => (await owner.uploadPhoto(file)).url));
  const [cover, dish, poster] = urls;
  const venue = await aVenue(owner, { photos: [cover] });
  const section = await owner.createMenuSection({ id: venue.id, name: 'Petiscos' });
  await owner.createMenuItem({ id: section.id, name: 'Coxinha', priceCents: 850, photo: dish });
  await anEvent(owner, venue, { poster });

  async function keptAfter(days) {
    server.clock.advance(days * DAY_MS);
    await server.sweep();
    return Promise.all(urls.map(async (url) => (await fetch(url)).ok));
  }
  expect(await keptAfter(29)).toEqual([true, true, true, true]);
  expect(await keptAfter(2)).toEqual([true, true, true, false]);
  await owner.updateVenue({ id: venue.id, photos: [] });
  expect(await keptAfter(31)).toEqual([false, true, true, false]);
});
