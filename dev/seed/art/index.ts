import sharp from 'sharp';
import { cycle, seededRandom } from '../random';
import { CREAM, LAMPLIGHT, palettes, WOOD, type PaletteName } from './palettes';
import { sprig } from './food/kitchen';
import { plates, type PlateArt } from './food/plates';
import { servings, type ServingArt } from './food/servings';
import { counter } from './scenes/counter';
import { danceFloor } from './scenes/danceFloor';
import { facade } from './scenes/facade';
import { posters } from './scenes/poster';
import { planks, table } from './scenes/table';
import { terrace } from './scenes/terrace';
import type { Fare } from './setting';
import { alpha, at, circle, glow, HEIGHT, layers, times, vignette, wash, WIDTH } from './svg';

const scenes = { counter, danceFloor, facade, table, terrace };
const DISH_SIDE = 600;
/** Still sharp on a phone, with about half the pixels to draw and encode. */
const SCALE = 0.75;

export type SceneName = keyof typeof scenes;
export type DishArt = PlateArt | ServingArt;

export interface Look {
  palette: PaletteName;
  scenes: SceneName[];
  fare: Fare;
}

interface PicturedVenue {
  name: string;
  state: string;
  look: Look;
}

const render = (drawing: string, width = WIDTH, height = HEIGHT) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}" width="${width * SCALE}" height="${height * SCALE}">${drawing}</svg>`,
    ),
  )
    .jpeg({ quality: 88 })
    .toBuffer();

export function venuePhoto({ name, state, look }: PicturedVenue, index: number) {
  const palette = palettes[look.palette];
  const setting = {
    random: seededRandom(`${name} ${index}`),
    palette,
    fare: look.fare,
    seaside: state === 'RJ',
  };
  return render(scenes[cycle(look.scenes, index)](setting) + vignette(palette.deep));
}

const isPlate = (art: DishArt): art is PlateArt => art in plates;

export function dishPhoto(art: DishArt) {
  const random = seededRandom(art);
  const { wall, deep } =
    palettes[random.pick(['jade', 'cobalt', 'guava', 'lagoon', 'wine'] as const)];
  const drawing = isPlate(art)
    ? layers(
        planks(random, wall),
        at(60, 70, sprig, 1.6, 130),
        at(548, 540, sprig, 1.4, -50),
        at(300, 296, plates[art](random), 2.3, -14),
        glow(140, 100, 420, CREAM, 0.2),
      )
    : layers(
        wash(0, 470, deep, wall),
        times(18, () =>
          circle(
            random.between(0, DISH_SIDE),
            random.between(20, 360),
            random.between(12, 40),
            alpha(LAMPLIGHT, random.between(0.08, 0.3)),
          ),
        ),
        glow(300, 320, 320, LAMPLIGHT, 0.45),
        wash(450, 150, WOOD, '#D8934C'),
        at(300, 525, servings[art], 2.2),
      );
  return render(drawing, DISH_SIDE, DISH_SIDE);
}

export const eventPoster = (style: keyof typeof posters, seed: string | number) =>
  render(posters[style](seededRandom(`${style} ${seed}`)));
