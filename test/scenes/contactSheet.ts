import sharp from 'sharp';

const GAP = 16;
const CAPTION = 28;

export interface Shot {
  name: string;
  picture: Buffer;
}

/** Lays screenshots of one size side by side, each under its name. */
export async function writeContactSheet(file: string, shots: Shot[]) {
  const { width, height } = await sharp(shots[0].picture).metadata();
  const create = {
    width: GAP + shots.length * (width + GAP),
    height: CAPTION + height + GAP,
    channels: 3,
    background: 'silver',
  } as const;
  const layers = shots.flatMap(({ name, picture }, index) => {
    const left = GAP + index * (width + GAP);
    return [
      { input: { text: { text: name, dpi: 90, rgba: true } }, left, top: 6 },
      { input: picture, left, top: CAPTION },
    ];
  });
  await sharp({ create }).composite(layers).toFile(file);
}
