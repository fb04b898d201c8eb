import { type Random } from '../../random';
import { CREAM, SHADOW } from '../palettes';
import { around, at, circle, ellipse, layers, mix, rect, ring, shape, stroke, times } from '../svg';

export const plate = (rim = '#2A56B0') =>
  circle(6, 9, 102, SHADOW) +
  circle(0, 0, 100, '#FFFDF7') +
  ring(93, rim, 2) +
  ring(86, rim, 4, '2 7') +
  circle(0, 0, 77, '#EBE2D2') +
  circle(2, 2, 74, '#FAF5EA');
export const bowl = (clay: string, filling: string) =>
  circle(8, 12, 100, SHADOW) +
  circle(0, 0, 98, clay) +
  ring(94, '#FFFFFF30', 3) +
  circle(0, 0, 84, mix(filling, '#000000', 0.35)) +
  circle(2, 3, 80, filling);
export const pot = (clay: string, filling: string) =>
  rect(-116, -20, 232, 40, clay, 14) + bowl(clay, filling);
export const board = (colour: string) =>
  rect(-106, -70, 224, 158, SHADOW, 16) +
  rect(-112, -79, 224, 158, colour, 14) +
  times(7, (i) => stroke(`M-102 ${i * 21 - 64}q60 -7 110 0t94 0`, '#00000016', 1.5));

export const leaf = (green = '#3F8F3A') =>
  shape('M0 -14Q14 -2 0 14Q-14 -2 0 -14', green) + stroke('M0 -9V10', '#FFFFFF50', 1);
export const herb = rect(0, 0, 4, 2.4, '#3E8A36', 1);
export const tomato =
  circle(0, 0, 10, '#DC3526') + around(4, 4.5, () => ellipse(0, 0, 2.4, 3, '#FF9563'));
export const shrimp =
  stroke('M-11 7A13 13 0 1 1 9 10', '#FFD9BE', 11) +
  stroke('M-13 7A15 15 0 1 1 10 12', '#F0603A', 5) +
  shape('M10 9l-13 3l7 10z', '#D63A22');

export const citrus = (peel = '#4E9F2F', flesh = '#C9E570') =>
  circle(0, 0, 17, peel) +
  circle(0, 0, 14.5, CREAM) +
  around(8, 0, () => shape('M0 -2L-4.4 -12.5Q0 -14.5 4.4 -12.5z', flesh));

export const scatter = (
  random: Random,
  count: number,
  radius: number,
  draw: (index: number) => string,
) =>
  times(count, (i) =>
    at(
      0,
      0,
      at(
        0,
        radius * Math.sqrt((i + 0.5) / count),
        draw(i),
        random.between(0.85, 1.15),
        random.between(0, 360),
      ),
      1,
      i * 137.5 + random.between(-14, 14),
    ),
  );

export const crumbs = (random: Random, radius: number, colour: string) =>
  scatter(random, 16, radius, () => rect(0, 0, 3, 1.5, colour));
export const dip = (sauce: string) =>
  circle(2, 3, 22, SHADOW) +
  circle(0, 0, 21, '#FFFFFF') +
  circle(0, 0, 16, sauce) +
  stroke('M-9 -4q3 -7 10 -6', '#FFFFFF70', 2);

export const glassFromAbove = (drink: string) =>
  layers(
    ellipse(14, 18, 50, 48, SHADOW),
    circle(0, 0, 48, '#FFFFFF90'),
    circle(0, 0, 41, drink),
    ring(46, '#FFFFFF', 2.5),
    around(3, 19, () => rect(-11, -11, 22, 22, '#FFFFFF60', 5), 20),
    at(26, -26, citrus(), 1.3),
  );

export const sprig =
  stroke('M0 34V-24', '#2F6B2F', 2) +
  times(5, (i) => at(i % 2 ? 10 : -10, 20 - i * 12, leaf(), 1, i % 2 ? 50 : -50));
