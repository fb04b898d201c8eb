import type { Random } from '../../random';
import { CREAM, LAMPLIGHT } from '../palettes';
import type { Setting } from '../setting';
import {
  alpha,
  at,
  circle,
  glow,
  grid,
  layers,
  mix,
  rect,
  shape,
  stroke,
  times,
  wash,
} from '../svg';

const towers = (random: Random, colour: string, tallest: number, litShare: number) =>
  times(16, (i) => {
    const columns = random.int(3, 5);
    const height = random.between(tallest * 0.35, tallest);
    return at(
      i * 78 - random.between(0, 24),
      600 - height,
      layers(
        rect(0, 0, columns * 15 + 10, height + 200, colour),
        rect(14, -12, 26, 13, colour),
        grid(columns, Math.floor(height / 20), (x, y) =>
          random.chance(litShare)
            ? rect(9 + x * 15, 12 + y * 20, 7, 10, alpha(LAMPLIGHT, 0.85))
            : '',
        ),
      ),
    );
  });

function saoPaulo({ random, palette: { sky, deep } }: Setting) {
  const mast =
    stroke('M-24 0L0 -190L24 0L-18 -40H18L-13 -80H13L-8 -120', CREAM, 2.5) +
    glow(0, -190, 30, '#FF5040', 1) +
    rect(-40, 0, 80, 280, mix(sky[1], deep, 0.4));
  const museum =
    rect(-130, -84, 260, 56, deep) +
    times(20, (i) => rect(i * 12.4 - 123, -76, 9, 40, alpha(LAMPLIGHT, 0.8))) +
    shape('M-146 30V-100H146V30H128V-84H-128V30z', '#E0281E');
  return layers(
    towers(random, mix(sky[1], sky[2], 0.35), 300, 0),
    at(random.between(330, 900), 340, mast),
    towers(random, mix(sky[1], deep, 0.45), 230, 0.2),
    towers(random, mix(sky[0], deep, 0.6), 130, 0.35),
    at(random.between(560, 660), 550, museum),
  );
}

function rio({ random, palette: { sky, deep } }: Setting) {
  const [far, near] = [mix(sky[1], sky[0], 0.35), mix(sky[0], deep, 0.5)];
  return layers(
    shape(
      'M0 500V400Q90 330 170 370Q250 330 292 236Q318 226 330 300Q360 410 470 430Q560 400 660 460L1200 440V500z',
      far,
    ),
    stroke('M302 236V192M286 203H318', CREAM, 5),
    wash(490, 310, mix(sky[2], sky[1], 0.3), sky[0], deep),
    shape(
      'M500 504Q570 490 600 420Q650 372 706 430Q740 480 776 440C800 250 880 200 922 300Q950 400 990 460Q1040 496 1120 504z',
      near,
    ),
    stroke('M646 398Q770 360 864 256', deep, 2),
    rect(752, 346, 24, 17, LAMPLIGHT, 5),
    times(46, () =>
      rect(
        random.between(100, 1050),
        random.between(510, 640),
        random.between(20, 90),
        3,
        alpha(CREAM, 0.35),
        2,
      ),
    ),
    times(50, (i) => circle(i * 11, 488 - random.between(0, 16), 2, LAMPLIGHT)),
    times(3, (i) =>
      at(
        300 + i * 240,
        random.between(535, 570),
        shape('M0 -46L24 -6H0zM-4 -34V-6H-20z', CREAM) + shape('M-24 -2H28L18 8H-16z', deep),
      ),
    ),
  );
}

/** The city at dusk, with its ground line at 600. */
export function horizon(setting: Setting) {
  const { random, palette } = setting;
  const sunX = random.between(420, 720);
  return layers(
    wash(0, 800, ...palette.sky, palette.sky[2]),
    times(40, () =>
      circle(
        random.between(0, 1200),
        random.between(0, 200),
        random.between(0.6, 1.8),
        '#FFFFFFA0',
      ),
    ),
    glow(sunX, 350, 380, CREAM, 0.7),
    circle(sunX, 350, 66, '#FFEDBC'),
    times(6, () =>
      at(
        random.between(0, 1100),
        random.between(130, 340),
        rect(0, 0, 200, 16, alpha(palette.sky[2], 0.4), 8) +
          rect(50, -14, 100, 14, alpha(palette.sky[2], 0.4), 7),
      ),
    ),
    setting.seaside ? rio(setting) : saoPaulo(setting),
  );
}
