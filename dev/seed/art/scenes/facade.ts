import { cycle } from '../../random';
import { CREAM, INK, LAMPLIGHT, SHADOW, WOOD } from '../palettes';
import { bulb, fern, garland, lantern, palm, pendant, tiles } from '../props/decor';
import { horizon } from '../props/horizon';
import { person } from '../props/people';
import { plates } from '../food/plates';
import { bottle, servings } from '../food/servings';
import type { Setting } from '../setting';
import {
  alpha,
  around,
  at,
  circle,
  fade,
  glow,
  grid,
  layers,
  mirrored,
  mix,
  rect,
  shape,
  stroke,
  times,
  wash,
} from '../svg';

const litPane = (x: number, y: number, w: number, h: number, radius = 0) =>
  fade(['#FFE7A3', '#F39A3C'], (fill) => rect(x, y, w, h, fill, radius));

const awning = (colours: string[]) =>
  times(16, (i) => {
    const colour = cycle(colours, i);
    return (
      shape(`M${264 + i * 42} 362h42L${264 + i * 48} 424h-48z`, colour) +
      shape(`M${216 + i * 48} 424h48v10a24 18 0 0 1 -48 0z`, mix(colour, INK, 0.16))
    );
  });

const balcony = (shutter: string, radius: number) =>
  layers(
    glow(0, 60, 130, LAMPLIGHT, 0.4),
    rect(-46, -8, 92, 140, CREAM, radius),
    litPane(-38, 0, 76, 128, radius),
    stroke('M0 0V126M-38 42H38', CREAM, 4),
    ...[-74, 48].map(
      (x) =>
        rect(x, 16, 26, 112, shutter, 3) + times(9, (i) => rect(x + 4, 24 + i * 11, 18, 3, SHADOW)),
    ),
    stroke(`M-66 88H66${times(12, (i) => `M${i * 12 - 66} 88v40`)}`, INK, 3),
    rect(-76, 126, 152, 10, CREAM),
    times(
      11,
      (i) =>
        circle(i * 12 - 60, 88 + (i % 3) * 4, 9, '#2A7548') +
        circle(i * 12 - 58, 82 + (i % 2) * 10, 4, '#FF5C93'),
    ),
  );

function shopWindow({ random, palette }: Setting) {
  const diner = () => person(random, { backlit: 0.25, shade: '#8A3B12' });
  return layers(
    rect(-108, 420, 216, 200, palette.deep),
    litPane(-100, 428, 200, 184),
    times(9, (i) => at(i * 21 - 84, 520, bottle('#C9762C', 90, LAMPLIGHT), 0.42)),
    rect(-100, 520, 200, 4, '#C9762C'),
    at(-56, 680, diner(), 0.7),
    at(56, 680, mirrored(diner()), 0.7),
    at(0, 468, pendant(palette.deep), 0.32),
  );
}

/** Copacabana's waves by the sea, São Paulo's angular mosaic inland. */
const pavement = ({ seaside, palette }: Setting) =>
  rect(0, 680, 1200, 120, '#D9C8B4') +
  (seaside
    ? times(3, (i) =>
        stroke(
          `M${-i * 50} ${700 + i * 40}${'q40 -22 80 0t80 0'.repeat(9)}`,
          palette.deep,
          13 + i * 4,
        ),
      )
    : grid(13, 4, (x, y) =>
        shape(
          `M${x * 100 - (y % 2) * 50} ${695 + y * 30}l25 -15h25v15h25l-25 15l-25 -15z`,
          palette.deep,
        ),
      ));

export function facade(setting: Setting) {
  const { random, palette, fare, seaside } = setting;
  const { wall, deep, accent, trim } = palette;
  const twoStoreys = random.chance(0.55);
  const roof = twoStoreys ? 160 : 290;
  const windowRadius = random.pick([4, 36]);
  const emblem =
    fare.signShows === 'plate'
      ? at(0, 0, plates[cycle(fare.plates, 0)](random), 0.42)
      : at(0, 50, servings[cycle(fare.servings, 0)], 0.5);
  const party = () =>
    at(-78, 0, person(random), 0.86) +
    at(78, 0, mirrored(person(random)), 0.86) +
    stroke('M0 -92V0M-24 0H24', INK, 6) +
    rect(-44, -100, 88, 10, trim, 5) +
    at(0, -100, bottle('#6B3314', 100, accent), 0.42);
  return layers(
    at(0, -30, horizon(setting)),
    rect(0, 590, 1200, 100, mix(wall, deep, 0.75)),
    seaside && at(90, 690, palm(deep), 1.1) + at(1120, 690, mirrored(palm(deep)), 0.95),
    shape(
      `M450 ${roof}${random.pick(['q60 0 80 -36q70 -56 140 0q20 36 80 36', 'v-26h60v-26h180v26h60v26'])}z`,
      mix(wall, deep, 0.25),
    ),
    fade([mix(wall, deep, 0.25), wall, wall], (fill) => rect(260, roof, 680, 684 - roof, fill)),
    rect(244, roof - 6, 712, 16, CREAM, 3),
    rect(260, roof + 10, 680, 10, SHADOW),
    times(28, (i) => rect(268 + i * 24.2, roof + 10, 11, 10, CREAM)),
    twoStoreys && times(2, (i) => at(385 + i * 430, 210, balcony(accent, windowRadius))),
    at(394, 0, shopWindow(setting)),
    at(806, 0, shopWindow(setting)),
    at(260, 616, tiles(random, palette, 20, 2), 0.34),
    rect(532, 420, 136, 264, deep),
    litPane(542, 430, 116, 254),
    at(592, 684, person(random), 0.82),
    shape('M542 430l20 14V672l-20 12z', WOOD),
    rect(260, 424, 680, 44, SHADOW),
    awning(random.chance(0.7) ? [accent, CREAM] : [accent, mix(accent, INK, 0.12)]),
    at(
      600,
      285,
      glow(0, 0, 190, LAMPLIGHT) +
        circle(0, 0, 80, trim) +
        circle(0, 0, 66, deep) +
        around(20, 73, () => circle(0, 0, 4, '#FFFBE6')) +
        emblem,
    ),
    pavement(setting),
    wash(680, 120, alpha(deep, 0.45), alpha(deep, 0.7)),
    fade([alpha(LAMPLIGHT, 0.6), alpha(LAMPLIGHT, 0)], (fill) =>
      shape('M290 682H910L1120 800H80z', fill),
    ),
    ...[500, 700].map(
      (x) => at(x, 655, fern(deep), 0.42) + shape(`M${x - 24} 650h48l-8 46h-32z`, '#C2602F'),
    ),
    at(190, 735, party()),
    at(1010, 742, party()),
    fare.japanese
      ? times(4, (i) => at(270 + i * 220, 446, lantern, 0.62))
      : times(12, (i) => at(248 + i * 64, 452, bulb, 0.7)),
    garland(random.between(0, 60), random.between(20, 90), 17, () => bulb),
  );
}
