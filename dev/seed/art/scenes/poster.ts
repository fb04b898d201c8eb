import { icons } from '@iconify-json/fluent-emoji-flat';
import { cycle, type Random } from '../../random';
import { CREAM, INK, LAMPLIGHT, palettes, type Palette } from '../palettes';
import { bulb, confetti, fern, flag, garland } from '../props/decor';
import {
  alpha,
  around,
  at,
  circle,
  glow,
  layers,
  mirrored,
  mix,
  ring,
  shape,
  stroke,
  times,
  wash,
} from '../svg';
import { counter } from './counter';
import { audience, danceFloor, spotlights } from './danceFloor';

/** A Fluent Emoji drawing (Microsoft, MIT), 32 wide and centred, over its own shadow. */
function instrument(name: string) {
  const icon = icons.icons[name];
  if (!icon) throw new Error(`Fluent Emoji has no drawing named ${name}.`);
  const shadow = icon.body.replaceAll(/fill="#\w+"/g, `fill="${INK}"`);
  return at(-15.6, -15.5, shadow) + at(-16, -16, icon.body);
}

const curtain = times(6, (i) =>
  shape(
    `M${200 - i * 44} 0h50Q${240 - i * 44} 340 ${110 - i * 22} 520L${150 - i * 28} 800H0V0z`,
    cycle(['#A3162F', '#7A0E26'], i),
  ),
);
const bothSides = (left: string) => left + at(1200, 0, mirrored(left));
const note =
  stroke('M0 0V-44L30 -52V-8', CREAM, 5) + circle(-8, 0, 10, CREAM) + circle(22, -8, 10, CREAM);

function concert(
  random: Random,
  palette: Palette,
  [lead, left, right]: [string, string, string],
  dressing: string,
) {
  const { wall, deep, accent, trim } = palette;
  return layers(
    wash(0, 800, mix(wall, deep, 0.6), wall, deep),
    at(
      600,
      360,
      around(18, 0, () => shape('M0 0L-80 -900H80z', alpha(trim, 0.16)), random.between(0, 20)),
    ),
    glow(600, 360, 560, LAMPLIGHT, 0.7),
    at(
      600,
      360,
      circle(0, 0, 250, deep) +
        circle(0, 0, 218, accent) +
        circle(0, 0, 196, mix(trim, CREAM, 0.65)) +
        ring(170, alpha(accent, 0.25), 14, '3 9') +
        around(30, 245, () => bulb),
    ),
    dressing,
    wash(520, 280, alpha(deep, 0), deep, deep),
    times(6, (i) =>
      at(
        cycle([200, 310, 900, 1010, 130, 1080], i),
        random.between(220, 330),
        note,
        random.between(0.6, 1),
        random.between(-20, 20),
      ),
    ),
    at(290, 490, instrument(left), 7.5, -12),
    at(910, 490, instrument(right), 7.5, 12),
    at(600, 360, instrument(lead), 11, random.between(-8, 8)),
    at(0, 85, audience(random, palette)),
    confetti(random, palette),
  );
}

const { mango, jade, cobalt, brick, guava, wine, indigo, violet, laser, ember } = palettes;

export const posters = {
  samba: (random) =>
    concert(
      random,
      random.pick([jade, mango, guava]),
      ['long-drum', 'banjo', 'drum'],
      bothSides(at(20, 640, fern(INK), 2, 20)) + garland(30, 30, 16, () => bulb),
    ),
  forro: (random) =>
    concert(
      random,
      random.pick([cobalt, brick]),
      ['accordion', 'drum', 'violin'],
      garland(10, 120, 22, flag) + garland(120, 10, 22, flag),
    ),
  jazz: (random) =>
    concert(
      random,
      random.pick([indigo, laser]),
      ['saxophone', 'musical-keyboard', 'trumpet'],
      bothSides(curtain),
    ),
  rock: (random) =>
    concert(
      random,
      random.pick([ember, indigo]),
      ['guitar', 'drum', 'studio-microphone'],
      spotlights(random, ember),
    ),
  karaoke: (random) =>
    concert(
      random,
      random.pick([violet, cobalt]),
      ['microphone', 'tropical-drink', 'clinking-beer-mugs'],
      spotlights(random, violet),
    ),
  techno: (random) => danceFloor({ random, palette: laser }),
  funk: (random) => danceFloor({ random, palette: random.pick([ember, violet]) }),
  tasting: (random) =>
    counter({
      random,
      palette: random.pick([wine, jade]),
      seaside: false,
      fare: {
        plates: ['steak', 'cheeseBread'],
        servings: ['wine', 'stout', 'negroni'],
        signShows: 'serving',
      },
    }),
} satisfies Record<string, (random: Random) => string>;
