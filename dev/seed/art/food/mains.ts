import { cycle, type Random } from '../../random';
import { CREAM, SHADOW, WOOD } from '../palettes';
import { around, at, circle, ellipse, layers, rect, ring, stroke, times } from '../svg';
import {
  board,
  bowl,
  citrus,
  crumbs,
  dip,
  herb,
  leaf,
  plate,
  pot,
  scatter,
  shrimp,
  tomato,
} from './kitchen';

const pizza = (random: Random, topping: string) =>
  layers(
    circle(6, 9, 108, SHADOW),
    rect(-14, 90, 28, 56, WOOD, 12),
    circle(0, 0, 107, WOOD),
    circle(0, 0, 98, '#DE9C4A'),
    ring(91, '#F2C377', 7),
    around(19, 92, () => ellipse(random.between(-8, 8), 0, random.between(1, 6), 2, '#6B341490')),
    circle(0, 0, 84, '#CC3520'),
    scatter(random, 26, 67, (i) => ellipse(0, 0, 15, 12, cycle(['#FFE9AE', '#FFD77E'], i))),
    topping,
    scatter(random, 9, 70, () => at(0, 0, leaf(), 0.8)),
    around(8, 0, () => stroke('M0 0V-97', '#5A200F50', 1.2)),
  );

export const mains = {
  margherita: (random) =>
    pizza(random, around(8, 58, () => tomato, 22) + around(4, 26, () => tomato)),
  calabresa: (random) =>
    pizza(
      random,
      scatter(random, 19, 70, () => circle(0, 0, 10, '#A82A22') + ring(5, '#F0A080', 2, '2 4')) +
        around(8, 68, () => ring(3.5, '#231A1E', 3), 22),
    ),
  feijoada: (random) =>
    layers(
      pot('#A9502A', '#3B1C17'),
      scatter(random, 110, 76, (i) => ellipse(0, 0, 5, 3.2, cycle(['#1C0D0E', '#5C3026'], i))),
      scatter(random, 11, 62, (i) =>
        i % 3
          ? circle(0, 0, 12, '#8E2A1E') +
            circle(0, 0, 9.5, '#CE6446') +
            ring(5, '#F3BC9A', 2, '2 5')
          : rect(-12, -9, 24, 18, '#96512F', 6),
      ),
      scatter(random, 26, 66, () => herb),
      times(2, (i) => at(62 - i * 26, 56 + i * 16, citrus('#F58A14', '#FFB63D'), 1.5)),
    ),
  moqueca: (random) =>
    layers(
      pot('#2A2024', '#EE8A1E'),
      scatter(random, 14, 66, (i) => ring(12, cycle(['#D2301F', '#FFD543', '#4C9334'], i), 4)),
      around(6, 48, () => shrimp),
      shrimp,
      scatter(random, 44, 74, () => herb),
    ),
  steak: (random) =>
    layers(
      board('#8B4F26'),
      times(6, (i) =>
        at(
          i * 26 - 82,
          -4,
          rect(-11, -48, 30, 104, SHADOW, 13) +
            rect(-14, -58, 28, 40, '#F2CF8E', 13) +
            rect(-14, -46, 28, 98, '#4E2214', 12) +
            rect(-9, -40, 19, 86, '#B9604C', 9) +
            rect(-5, -30, 11, 66, '#D5443F', 6),
          1 - Math.abs(i - 2.5) * 0.06,
          9,
        ),
      ),
      at(-20, 0, crumbs(random, 56, '#FFFFFF')),
      at(84, -42, dip('#4F8A2B')),
      at(86, 8, tomato),
      at(74, 26, tomato),
      times(8, (i) => stroke(`M${28 + i * 9} ${66 - i * 2}l7 -9m-7 9l10 4`, '#6FA552', 2.5)),
    ),
  pasta: (random) =>
    layers(
      plate('#23684C'),
      circle(0, 0, 60, '#D59B3B'),
      scatter(random, 56, 44, (i) => ring(22, cycle(['#F8D77F', '#E9B651'], i), 3.4, '80 60')),
      scatter(random, 14, 23, (i) => circle(0, 0, 11, cycle(['#C42F1C', '#DB4626'], i))),
      crumbs(random, 32, CREAM),
      around(3, 10, () => leaf()),
    ),
  salad: (random) =>
    layers(
      bowl('#F5EBDA', '#3C7A32'),
      scatter(random, 38, 66, (i) =>
        at(0, 0, leaf(cycle(['#7DBB45', '#4C9A3A', '#A9D15C', '#7A2F55'], i)), 1.9),
      ),
      scatter(random, 15, 62, (i) =>
        cycle([tomato, rect(-7, -7, 14, 14, '#FFC233', 3), circle(0, 0, 8, '#FFFDF5')], i),
      ),
    ),
} satisfies Record<string, (random: Random) => string>;
