import { cycle, type Random } from '../../random';
import { CREAM, INK, SHADOW, WOOD, type Palette } from '../palettes';
import { tiles } from '../props/decor';
import { citrus, glassFromAbove, sprig } from '../food/kitchen';
import { plates } from '../food/plates';
import type { Setting } from '../setting';
import { alpha, at, glow, layers, mirrored, mix, rect, shape, stroke, times } from '../svg';

export const planks = (random: Random, colour: string) =>
  times(
    8,
    (i) =>
      rect(0, i * 100, 1200, 100, mix(colour, INK, random.between(0, 0.16))) +
      rect(0, i * 100, 1200, 3, SHADOW) +
      times(6, () =>
        stroke(
          `M${random.between(-200, 1000)} ${i * 100 + random.between(14, 90)}q120 -9 240 0t200 0`,
          '#FFFFFF12',
          2,
        ),
      ),
  );

function tabletop(random: Random, palette: Palette) {
  const check = alpha(palette.wall, 0.55);
  const cloth =
    rect(6, 8, 780, 780, SHADOW) +
    rect(0, 0, 780, 780, CREAM) +
    times(8, (i) => rect(i * 104, 0, 52, 780, check) + rect(0, i * 104, 780, 52, check));
  const runner =
    rect(0, 0, 1500, 380, palette.deep) +
    [18, 34, 340, 356].map((y) => rect(0, y, 1500, 6, palette.trim)).join('');
  return random.pick([
    () => planks(random, WOOD) + at(400, -140, cloth, 1, 22),
    () => planks(random, palette.wall) + at(-160, 320, runner, 1, -9),
    () => planks(random, palette.wall) + at(0, 200, tiles(random, palette, 12, 4)),
  ])();
}

const bambooMat =
  rect(0, 190, 1200, 420, '#8E2A22') +
  times(75, (i) => rect(i * 16, 190, 13, 420, '#C13A2C', 5)) +
  stroke('M0 226H1200M0 574H1200', CREAM, 3);
const chopsticks =
  rect(-26, -56, 52, 16, CREAM, 8) + stroke('M-6 -95L-14 110M6 -95L14 110', '#E8C58F', 9);

const cutlery = (napkin: string) =>
  layers(
    rect(-48, -84, 104, 180, SHADOW, 6),
    rect(-52, -90, 104, 180, napkin, 6),
    stroke('M-18 74V-70M-30 -70v32q12 20 24 0v-32', '#F1EEF0', 5),
    stroke('M-18 74V10M20 74V10', '#F1EEF0', 10),
    shape('M15 14V-76Q40 -50 30 4z', '#F1EEF0'),
  );

const SIDE_DISHES = [
  [200, 215, 1.5],
  [1010, 590, 1.55],
  [1030, 130, 1.25],
  [180, 680, 1.3],
] as const;
const GARNISHES = [
  [420, 60],
  [60, 440],
  [780, 740],
  [1150, 350],
  [640, 70],
  [560, 750],
] as const;

export function table({ random, palette, fare }: Setting) {
  const dish = (index: number) => plates[cycle(fare.plates, index)](random);
  const spread = layers(
    ...GARNISHES.map(([x, y], i) =>
      at(x, y, i % 2 ? citrus() : sprig, 1.5, random.between(0, 360)),
    ),
    at(
      235,
      455,
      fare.japanese ? chopsticks : cutlery(palette.accent),
      1.05,
      random.between(70, 100),
    ),
    ...SIDE_DISHES.map(([x, y, scale], i) => at(x, y, dish(i + 1), scale, random.between(-30, 30))),
    at(600, 400, dish(0), 2.25, random.between(-28, 12)),
    at(925, 345, glassFromAbove('#C5E06A'), 1.2),
    at(405, 680, glassFromAbove('#F2A522'), 1.15),
    at(800, 120, glassFromAbove('#E0452F'), 1.1),
  );
  const surface = fare.japanese
    ? planks(random, palette.wall) + bambooMat
    : tabletop(random, palette);
  return (
    surface +
    (random.chance(0.5) ? spread : at(1200, 0, mirrored(spread))) +
    glow(380, 160, 700, CREAM, 0.2)
  );
}
