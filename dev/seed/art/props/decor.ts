import { cycle, type Random } from '../../random';
import { CREAM, INK, LAMPLIGHT, type Palette } from '../palettes';
import {
  alpha,
  around,
  at,
  circle,
  ellipse,
  fade,
  glow,
  grid,
  layers,
  mix,
  rect,
  shape,
  stroke,
  times,
  WIDTH,
} from '../svg';

export const bulb =
  glow(0, 10, 44, LAMPLIGHT, 0.8) + rect(-3, -2, 6, 7, INK) + circle(0, 11, 7, '#FFF6CF');

export const flag = (index: number) =>
  shape(
    'M-20 0H20V52L0 36L-20 52z',
    cycle(['#E4372E', '#FFC933', '#1FA37A', '#3C7BE8', '#FF7FB0'], index),
  );

export const lantern =
  glow(0, 50, 130, '#FF8A4A', 0.7) +
  ellipse(0, 50, 38, 46, '#E23B2A') +
  glow(0, 52, 40, '#FFE08A', 1) +
  times(5, (i) =>
    stroke(
      `M${Math.abs(i - 2) * 5 - 37} ${20 + i * 15}H${37 - Math.abs(i - 2) * 5}`,
      '#8E1A1450',
      1.5,
    ),
  ) +
  rect(-16, 0, 32, 9, INK, 2) +
  rect(-16, 92, 32, 9, INK, 2);

/** A sagging wire across the picture, with something hung along it. */
export function garland(
  left: number,
  right: number,
  count: number,
  hang: (index: number) => string,
) {
  const sag = 70;
  return (
    stroke(
      `M0 ${left}Q600 ${(left + right) / 2 + sag * 2} ${WIDTH} ${right}`,
      alpha(INK, 0.8),
      2.5,
    ) +
    times(count, (i) => {
      const t = (i + 0.5) / count;
      return at(t * WIDTH, left + (right - left) * t + 4 * sag * t * (1 - t), hang(i));
    })
  );
}

export const beam = (colour: string, spread: number, length: number, strength = 0.55) =>
  fade([alpha(colour, strength), alpha(colour, 0)], (fill) =>
    shape(`M-10 0H10L${spread} ${length}H${-spread}z`, fill),
  );

export const pendant = (colour: string) =>
  at(0, -30, beam(LAMPLIGHT, 210, 480, 0.4)) +
  glow(0, 50, 170, LAMPLIGHT) +
  circle(0, 48, 17, '#FFF6CF') +
  shape('M-58 48C-56 -16 56 -16 58 48z', colour) +
  stroke('M-42 32Q-36 12 -16 8', '#FFFFFF60', 4) +
  rect(-8, -32, 16, 34, INK, 3);

const frond = (colour: string) =>
  stroke('M0 0Q4 -110 40 -200', colour, 4) +
  times(12, (i) =>
    at(
      i * i * 0.27,
      -30 - i * 15,
      shape('M0 0Q-34 -34 -74 -22Q-36 -8 0 6Q40 4 76 -8Q38 -28 0 0', colour),
      1 - i * 0.065,
      i * 2,
    ),
  );

export const fern = (shade: string) =>
  times(6, (i) =>
    at(
      0,
      0,
      frond(mix(cycle(['#2F8F57', '#1C6444'], i), shade, 0.3)),
      1 - (i % 3) * 0.12,
      i * 22 - 66,
    ),
  );

export const palm = (colour: string) =>
  stroke('M0 0Q34 -200 10 -400', colour, 15) +
  at(
    10,
    -400,
    times(9, (i) => at(0, 0, frond(colour), 0.75, i * 32 - 136)),
  );

/** Cement tiles, 100 on a side, in one of three motifs. */
export function tiles(random: Random, { wall, accent }: Palette, columns: number, rows: number) {
  const motif = random.pick([
    around(4, 25, () => ellipse(0, 0, 10, 19, wall), 45) +
      circle(0, 0, 7, accent) +
      around(4, 49, () => shape('M-12 0L0 13L12 0z', accent)),
    shape('M0 -48Q8 -8 48 0Q8 8 0 48Q-8 8 -48 0Q-8 -8 0 -48', wall) +
      circle(0, 0, 8, CREAM) +
      around(4, 0, () => shape('M-49 -49h22a22 22 0 0 1 -22 22z', accent)),
    shape('M-49 -49H30A79 79 0 0 1 -49 30z', wall) +
      shape('M-49 -49H-12A37 37 0 0 1 -49 -12z', CREAM) +
      circle(30, 30, 10, accent),
  ]);
  return (
    rect(0, 0, columns * 100, rows * 100, '#CDBFA6') +
    grid(columns, rows, (x, y) =>
      at(
        x * 100 + 50,
        y * 100 + 50,
        rect(-49, -49, 98, 98, CREAM) + motif,
        1,
        random.int(0, 3) * 90,
      ),
    )
  );
}

export const bricks = (random: Random, columns: number, rows: number) =>
  grid(columns, rows, (x, y) =>
    rect(
      x * 80 - (y % 2) * 40,
      y * 32,
      76,
      28,
      alpha(random.pick([CREAM, INK]), random.between(0.03, 0.1)),
      3,
    ),
  );

export const mirrorBall = (random: Random, { accent, trim, wall }: Palette) =>
  layers(
    stroke('M0 -400V0', '#FFFFFF60', 3),
    glow(0, 0, 260, CREAM, 0.6),
    circle(0, 0, 80, wall),
    grid(10, 10, (x, y) => {
      const corner = (u: number, v: number) =>
        `${-80 * Math.cos((u * Math.PI) / 10) * Math.sin((v * Math.PI) / 10)} ${-80 * Math.cos((v * Math.PI) / 10)}`;
      const facet = mix(
        random.pick(['#FFFFFF', '#FFFFFF', '#CFD4F5', accent, trim]),
        wall,
        (x + y) / 26,
      );
      return shape(
        `M${corner(x, y)}L${corner(x + 0.92, y)}L${corner(x + 0.92, y + 0.92)}L${corner(x, y + 0.92)}z`,
        facet,
      );
    }),
    at(-38, -38, shape('M0 -46Q3 -3 46 0Q3 3 0 46Q-3 3 -46 0Q-3 -3 0 -46', '#FFFFFF')),
  );

export const confetti = (random: Random, { accent, trim }: Palette) =>
  times(80, () =>
    at(
      random.between(0, WIDTH),
      random.between(0, 640),
      rect(0, 0, 11, 5, random.pick([accent, trim, CREAM]), 1),
      random.between(0.4, 1.3),
      random.between(0, 180),
    ),
  );
