import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { LaunchOptions, Page } from '@playwright/test';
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

/** A camera that plays a file. Chromium reads the file anew for each frame. */
export async function createCamera() {
  const folder = await mkdtemp(join(tmpdir(), 'partiu-camera-'));
  const file = join(folder, 'view.y4m');
  await writeFile(file, EMPTY_ROOM);
  // Written in place, since a running camera has the file open.
  const show = (video: Buffer) => writeFile(file, video, { flag: 'r+' });
  return {
    fitTo: (chromium: LaunchOptions) => ({
      ...chromium,
      args: [
        ...(chromium.args ?? []),
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${file}`,
      ],
    }),
    /** Holds a picture in front of every phone that was opened with `permissions: ['camera']`. */
    pointAt: async (picture: Buffer) => show(await film(picture)),
    pointAway: () => show(EMPTY_ROOM),
    remove: () => rm(folder, { recursive: true }),
  };
}

export type Camera = Awaited<ReturnType<typeof createCamera>>;

/** The usual `test`, in a Chromium that has such a camera. */
export const test = base.extend<{ camera: Camera }, { workerCamera: Camera }>({
  workerCamera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const camera = await createCamera();
      await use(camera);
      await camera.remove();
    },
    { scope: 'worker' },
  ],

  launchOptions: ({ launchOptions, workerCamera }, use) => use(workerCamera.fitTo(launchOptions)),

  camera: async ({ workerCamera }, use) => {
    await use(workerCamera);
    await workerCamera.pointAway();
  },
});

export { expect };
