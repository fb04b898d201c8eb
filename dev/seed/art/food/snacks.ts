import { cycle, type Random } from '../../random';
import { CREAM, SHADOW } from '../palettes';
import { around, at, circle, ellipse, layers, rect, ring, shape, stroke, times } from '../svg';
import { bowl, citrus, crumbs, dip, herb, leaf, plate, scatter } from './kitchen';

export const snacks = {
  coxinha: (random) =>
    plate() +
    around(6, 52, () =>
      layers(
        ellipse(2, 6, 23, 23, SHADOW),
        shape('M0 -34C10 -18 22 -8 22 6A22 20 0 0 1 -22 6C-22 -8 -10 -18 0 -34', '#CE7A1E'),
        shape('M-1 -29C5 -16 13 -8 13 4A16 15 0 0 1 -19 4C-19 -8 -8 -16 -1 -29', '#EDA53A'),
        at(0, 3, crumbs(random, 17, '#A85A14')),
      ),
    ) +
    dip('#D2301F'),
  pastel: (random) =>
    plate('#D9482B') +
    times(3, (i) =>
      at(
        i * 12 - 14,
        i * 38 - 24,
        layers(
          shape('M-58 14A60 56 0 0 1 62 14z', SHADOW),
          shape('M-60 8A60 56 0 0 1 60 8z', '#D9932F'),
          times(15, (k) => at(0, 8, stroke('M0 -47v-7', '#A9641A', 2), 1, k * 11.5 - 80)),
          shape('M-46 8A46 42 0 0 1 46 8z', '#F3BF5C'),
          at(
            0,
            -12,
            scatter(random, 7, 17, () => circle(0, 0, 3, '#FCDE94')),
          ),
        ),
        1,
        -14,
      ),
    ) +
    at(58, 50, citrus()),
  fries: (random) =>
    bowl('#2A2024', '#F1DDB8') +
    scatter(
      random,
      52,
      54,
      (i) =>
        rect(-4, -30, 10, 62, '#A8641860', 2) +
        rect(-5, -31, 9, 62, cycle(['#FBCB4E', '#F2B134', '#FFDD7A'], i), 2),
    ) +
    scatter(random, 20, 60, () => herb) +
    at(62, 58, dip('#D2301F'), 1.4),
  cheeseBread: (random) =>
    bowl('#B57B3E', '#C9402E') +
    ring(91, '#7C4A1E', 10, '5 7') +
    scatter(
      random,
      9,
      60,
      () =>
        circle(3, 4, 24, SHADOW) +
        circle(0, 0, 23, '#E9B454') +
        circle(-3, -3, 18, '#FADB8E') +
        crumbs(random, 17, '#CE832A'),
    ),
  pudim: () =>
    plate('#EE8A80') +
    circle(0, 0, 72, '#B85E16') +
    circle(0, 0, 60, '#F7D384') +
    circle(-2, -3, 51, '#B4530F') +
    ring(35, '#D97F22', 14) +
    circle(0, 0, 19, '#EBBE68') +
    circle(1, 2, 13, '#7E370A') +
    stroke('M-40 -14A42 42 0 0 1 -10 -42', '#FFFFFFA0', 4) +
    at(
      46,
      42,
      around(3, 9, () => leaf()),
    ),
  brigadeiro: (random) =>
    plate('#DB9A3A') +
    scatter(
      random,
      7,
      56,
      () =>
        around(14, 19, () => circle(0, 0, 5, '#E8718D')) +
        circle(0, 0, 19, '#3E1C12') +
        crumbs(random, 15, '#8A5234'),
    ),
  acai: (random) =>
    layers(
      bowl('#7A4A28', '#4B1547'),
      at(
        -38,
        0,
        scatter(random, 60, 36, (i) => rect(0, 0, 7, 5, cycle(['#D9A050', '#B4742E'], i), 2)),
      ),
      times(5, (i) =>
        at(12, i * 28 - 56, circle(0, 0, 17, '#FCEDB5') + ring(5, '#C9A560', 2, '2 3')),
      ),
      times(3, (i) =>
        at(
          52,
          i * 32 - 32,
          shape('M-14 -10Q0 -20 14 -10Q12 10 0 17Q-12 10 -14 -10', '#E5333F') +
            ellipse(0, -1, 5, 9, '#FFB3AE'),
        ),
      ),
    ),
  coffee: () =>
    plate('#17776B') +
    rect(50, -11, 46, 22, '#17776B', 10) +
    circle(6, 9, 68, SHADOW) +
    circle(0, 0, 66, '#17776B') +
    circle(0, 0, 58, '#7A3E18') +
    circle(0, 0, 52, '#BE7B3C') +
    times(4, (i) =>
      at(
        0,
        12 - i * 13,
        shape('M0 28C-52 6 -34 -28 0 -6C34 -28 52 6 0 28', '#BE7B3C') +
          shape('M0 23C-46 4 -31 -23 0 -2C31 -23 46 4 0 23', CREAM),
        1.2 - i * 0.24,
      ),
    ),
} satisfies Record<string, (random: Random) => string>;
