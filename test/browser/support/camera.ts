import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { test as base, expect } from './fixtures';

const SIDE = 480;
const QR_SIDE = 260;
const GREY = 128;

/** A one-frame video in shades of grey: the brightness of each pixel, then colour planes that say nothing. */
const toY4m = (brightness: Buffer) =>
  Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    brightness,
    Buffer.alloc(brightness.length / 2, GREY),
  ]);

const EMPTY_ROOM = toY4m(Buffer.alloc(SIDE * SIDE, GREY));

async function film(picture: Buffer) {
  const margin = (SIDE - QR_SIDE) / 2;
  const frame = sharp(picture)
    .resize(QR_SIDE, QR_SIDE)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: 'grey' })
    .extractChannel('green');
  return toY4m(await frame.raw().toBuffer());
}

/** A picture of the QR on a manager's screen, as it is drawn just now. */
export const qrOn = (manager: Page) =>
  manager.getByRole('img', { name: /^(Check-in QR|QR de check-in)/ }).screenshot();

/** A picture of anyone else's QR. */
export const qrSaying = (text: string) => QRCode.toBuffer(text);

interface Camera {
  /** Holds a picture in front of the camera of every phone that was opened with `permissions: ['camera']`. */
  pointAt(picture: Buffer): Promise<void>;
  pointAway(): Promise<void>;
}

/** The usual `test`, in a Chromium whose camera plays a file. It reads the file anew for each frame. */
export const test = base.extend<{ camera: Camera }, { cameraFile: string }>({
  cameraFile: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const folder = await mkdtemp(join(tmpdir(), 'partiu-camera-'));
      const file = join(folder, 'view.y4m');
      await writeFile(file, EMPTY_ROOM);
      await use(file);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ launchOptions, cameraFile }, use) =>
    use({
      ...launchOptions,
      args: [
        ...(launchOptions.args ?? []),
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraFile}`,
      ],
    }),

  camera: async ({ cameraFile }, use) => {
    // Written in place, since a running camera has the file open.
    const show = (video: Buffer) => writeFile(cameraFile, video, { flag: 'r+' });
    await use({
      pointAt: async (picture) => show(await film(picture)),
      pointAway: () => show(EMPTY_ROOM),
    });
    await show(EMPTY_ROOM);
  },
});

export { expect };
