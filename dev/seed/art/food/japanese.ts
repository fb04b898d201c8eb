import { cycle, type Random } from '../../random';
import { SHADOW } from '../palettes';
import { around, at, circle, ellipse, layers, rect, ring, shape, stroke, times } from '../svg';
import { board, bowl, crumbs, dip, herb, scatter } from './kitchen';

const maki = (fish: string) =>
  circle(2, 3, 18, SHADOW) +
  circle(0, 0, 18, '#14261C') +
  circle(0, 0, 14.5, '#FFFDF5') +
  circle(-1, 0, 7, fish) +
  circle(5, 3, 4, '#8BBF45');
const nigiri = (fish: string) =>
  rect(-15, -33, 32, 68, '#FFFDF5', 15) +
  rect(-15, -30, 29, 60, fish, 10) +
  times(5, (i) => stroke(`M-12 ${i * 10 - 17}q12 -2 23 -8`, '#FFFFFF80', 1.8));

export const japanese = {
  sushi: () =>
    layers(
      board('#D9AE72'),
      shape('M-106 -20Q0 -110 106 -40Q0 40 -106 -20', '#2F7440'),
      times(5, (i) => at(i * 40 - 80, -32, nigiri(cycle(['#FA7F45', '#D2353F'], i)), 1, 10)),
      times(4, (i) => at(i * 39 - 84, 42, maki(cycle(['#D2353F', '#FA7F45'], i)))),
      at(80, 44, dip('#3A1A10')),
    ),
  ramen: (random) =>
    layers(
      bowl('#B5271F', '#D8933A'),
      scatter(random, 34, 52, () => stroke('M-20 0q10 -14 20 0t20 0', '#FBE09A', 3.5)),
      at(-38, -52, rect(-22, -28, 44, 52, '#1B3022', 3), 1, -32),
      times(3, (i) =>
        at(
          14 + i * 17,
          i * 19 - 46,
          circle(0, 0, 23, '#9C5532') +
            circle(0, 0, 19, '#EDBB9B') +
            ring(10, '#FBE3CF', 3, '40 14'),
        ),
      ),
      times(2, (i) =>
        at(
          i * 34 - 48,
          18 + i * 28,
          ellipse(0, 0, 17, 22, '#FFFDF5') + circle(0, 3, 11, '#F79A1B'),
          1,
          30,
        ),
      ),
      at(
        24,
        32,
        scatter(random, 14, 22, () => ring(3.5, '#4E9F3A', 2.5)),
      ),
      stroke('M-70 118L122 30M-62 128L128 44', '#E8C58F', 5),
    ),
  gyoza: (random) =>
    bowl('#1E2440', '#39456F') +
    around(6, 46, () =>
      at(
        0,
        0,
        shape('M-28 6Q0 -40 28 6Q0 16 -28 6', '#F7E3B8') +
          stroke('M-22 6Q0 13 22 6', '#C47A2C', 6) +
          times(4, (i) => stroke(`M${i * 8 - 12} -11l2 9`, '#D6B57A', 2)),
        1.1,
        28,
      ),
    ) +
    dip('#3A1A10') +
    scatter(random, 14, 74, () => herb),
  poke: (random) =>
    bowl('#1E2440', '#FFF8E8') +
    around(4, 46, (i) =>
      scatter(
        random,
        12,
        23,
        () =>
          rect(-7, -6, 17, 17, SHADOW, 4) +
          rect(-8, -8, 16, 16, cycle(['#FA7F45', '#8BBF45', '#D2353F', '#FFC233'], i), 4),
      ),
    ) +
    crumbs(random, 60, '#231A1E'),
} satisfies Record<string, (random: Random) => string>;
