import { CREAM, SHADOW, WOOD } from '../palettes';
import { at, circle, ellipse, fade, layers, rect, shape, stroke, times } from '../svg';
import { citrus } from './kitchen';

// Drinks and dishes seen from the side, standing on the origin and up to 200 tall.

const GLASS = '#FFFFFF55';
const footing = (radius: number) => ellipse(8, 1, radius, 9, SHADOW);
const shine = (d: string) => stroke(d, '#FFFFFF90', 5);
const stem = footing(44) + ellipse(0, -2, 38, 6, '#FFFFFFA0') + rect(-3, -86, 6, 84, '#FFFFFFA0');
const orange = citrus('#F58A14', '#FFB63D');

const tumbler = (drink: string[], fruit: string) =>
  layers(
    footing(60),
    stroke('M8 -30L38 -184', '#E4572E', 7),
    shape('M-58 -146H58L49 -6Q0 4 -49 -6z', GLASS),
    fade(drink, (fill) => shape('M-52 -126H52L44 -18Q0 -10 -44 -18z', fill)),
    at(-18, -42, fruit, 1.3),
    at(20, -58, fruit, 1.2),
    times(3, (i) =>
      at(i * 29 - 29, (i % 2) * 16 - 112, rect(-16, -16, 32, 32, '#FFFFFF80', 7), 1, i * 25 + 12),
    ),
    at(-52, -146, fruit, 1.7),
    shine('M44 -116L38 -34'),
  );

const draught = (beer: string[]) =>
  layers(
    footing(54),
    ellipse(0, -1, 50, 8, '#C9402E'),
    shape('M-46 -182H46C52 -110 30 -70 34 -4H-34C-30 -70 -52 -110 -46 -182', GLASS),
    fade(beer, (fill) =>
      shape('M-43 -160H43C45 -108 26 -70 29 -16H-29C-26 -70 -45 -108 -43 -160', fill),
    ),
    times(16, (i) => circle(((i * 37) % 46) - 22, -28 - i * 7, 1.2 + (i % 3) * 0.6, '#FFFFFF90')),
    rect(-46, -188, 92, 40, CREAM, 10),
    times(4, (i) => circle(i * 21 - 31, -186 - (i % 2) * 4, 15, CREAM)),
    rect(30, -165, 14, 42, CREAM, 7),
    shine('M-33 -136Q-30 -100 -22 -70'),
  );

export const servings = {
  chope: draught(['#FFD24A', '#E8890F']),
  stout: draught(['#6B3314', '#26100A']),
  caipirinha: tumbler(['#EAF5B8', '#9CCB45'], citrus()),
  negroni: tumbler(['#FF7A3A', '#C81E2B'], orange),
  juice: tumbler(['#FFD95A', '#F79A1B'], orange),
  wine:
    stem +
    shape('M-34 -200H34C62 -130 44 -84 0 -82C-44 -84 -62 -130 -34 -200', GLASS) +
    fade(['#B3203F', '#5E0C28'], (fill) =>
      shape('M-44 -146H44C47 -108 28 -88 0 -87C-28 -88 -47 -108 -44 -146', fill),
    ) +
    ellipse(0, -146, 44, 6, '#D2425C') +
    shine('M-29 -184Q-42 -146 -33 -118'),
  cocktail:
    stem +
    shape('M-68 -164H68C64 -104 24 -86 0 -84C-24 -86 -64 -104 -68 -164', GLASS) +
    fade(['#FF9AA8', '#EE2F6B'], (fill) =>
      shape('M-62 -150H62C54 -108 24 -92 0 -90C-24 -92 -54 -108 -62 -150', fill),
    ) +
    ellipse(0, -150, 62, 7, '#FFE3E3') +
    at(58, -168, citrus(), 1.5) +
    shine('M-50 -134Q-42 -112 -24 -103'),
  burger: layers(
    footing(108),
    rect(-106, -12, 212, 14, WOOD, 7),
    stroke('M0 -160V-200', CREAM, 3),
    shape('M1 -202l30 9l-30 9z', '#D9482B'),
    rect(-78, -38, 156, 27, '#DE9436', 13),
    times(2, (i) =>
      at(
        0,
        i * -26,
        rect(-85, -60, 170, 25, '#4E2214', 12) +
          times(11, (k) => circle(k * 15 - 74, (k % 2) * 6 - 46, 2.5, '#7A3D22')) +
          shape('M-82 -63H82L70 -52L44 -56L16 -38L-20 -56L-56 -44z', '#FFC21F'),
      ),
    ),
    rect(-76, -99, 80, 13, '#DC3526', 6),
    rect(-2, -99, 78, 13, '#EE4B33', 6),
    stroke(`M-84 -102${'q7 9 14 0t14 0'.repeat(6)}`, '#6DB33F', 10),
    fade(['#F4B24E', '#CF7A24'], (fill) =>
      shape('M-82 -116C-80 -184 80 -184 82 -116Q82 -106 68 -106H-68Q-82 -106 -82 -116', fill),
    ),
    times(14, (i) =>
      at(i * 8 - 52, -128 - ((i * 11) % 26), ellipse(0, 0, 3.6, 1.8, CREAM), 1, i * 50),
    ),
  ),
  cake: layers(
    footing(100),
    ellipse(0, -6, 100, 12, '#FFFDF7'),
    rect(-72, -108, 144, 98, '#F5A02E', 6),
    rect(-72, -62, 144, 12, '#4A2014'),
    times(22, (i) => circle(((i * 47) % 128) - 64, -18 - ((i * 13) % 28), 1.6, '#D27A14')),
    shape('M-75 -108L40 -146Q70 -134 75 -108z', '#69301C'),
    rect(-75, -110, 150, 18, '#4A2014', 5),
    times(6, (i) => rect(i * 26 - 72, -100, 14, 18 + ((i * 7) % 16), '#4A2014', 7)),
    circle(30, -140, 13, '#E5333F'),
    circle(26, -144, 3, '#FFFFFFA0'),
  ),
  sake:
    footing(70) +
    shape(
      'M-32 -170H4Q-4 -136 12 -112C44 -60 26 -20 18 0H-46C-54 -20 -72 -60 -40 -112Q-24 -136 -32 -170',
      '#FFFDF7',
    ) +
    circle(-14, -78, 15, '#DB3F34') +
    times(3, (i) => stroke(`M-46 ${i * 11 - 42}${'q8 -9 16 0'.repeat(4)}`, '#2F3B66', 3)) +
    shape('M26 -42H78Q76 -8 64 2H40Q28 -8 26 -42', '#4A66B0') +
    ellipse(52, -42, 26, 5, CREAM),
  espresso:
    footing(74) +
    ellipse(0, -5, 72, 10, '#FFFDF7') +
    stroke('M48 -76C92 -80 84 -34 38 -34', '#F2E6D0', 10) +
    shape('M-56 -92H56C56 -36 36 -10 0 -10C-36 -10 -56 -36 -56 -92', '#FFFDF7') +
    shape('M-55 -72H55L52 -58H-52z', '#17776B') +
    ellipse(0, -92, 56, 10, '#EBE2D2') +
    ellipse(0, -91, 49, 7, '#8A4A1E') +
    times(3, (i) => stroke(`M${i * 24 - 24} -114q-12 -16 0 -32t0 -32`, '#FFFFFF70', 5)),
};

export type ServingArt = keyof typeof servings;

export const bottle = (glass: string, height: number, label: string) =>
  layers(
    rect(-16, -height * 0.66, 32, height * 0.66, glass, 9),
    rect(-6, -height, 12, height * 0.45, glass, 3),
    rect(-7, -height - 2, 14, 11, label, 2),
    rect(-16, -height * 0.44, 32, height * 0.28, CREAM),
    circle(0, -height * 0.3, 6, label),
    rect(-11, -height * 0.61, 4, height * 0.14, '#FFFFFF70', 2),
  );
