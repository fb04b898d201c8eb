import { cycle } from '../../random';
import { CREAM, INK, LAMPLIGHT } from '../palettes';
import { bulb, fern, garland, lantern } from '../props/decor';
import { horizon } from '../props/horizon';
import { person } from '../props/people';
import { servings } from '../food/servings';
import type { Setting } from '../setting';
import { at, ellipse, glow, layers, mirrored, mix, rect, shape, stroke, times, wash } from '../svg';

const candle =
  glow(0, -40, 150, LAMPLIGHT, 0.8) +
  rect(-20, -56, 40, 56, '#FFFFFF60', 8) +
  rect(-13, -28, 26, 25, CREAM, 3) +
  shape('M0 -54Q13 -34 0 -30Q-13 -34 0 -54', '#FF9A2E');

export function terrace(setting: Setting) {
  const { random, palette, fare } = setting;
  const guest = () => person(random, { backlit: 0.3, shade: palette.deep });
  const couple = () => at(-80, 0, guest()) + at(80, 0, mirrored(guest()), 0.96);
  return layers(
    at(0, -50, horizon(setting)),
    wash(600, 200, mix(palette.wall, palette.deep, 0.6), palette.deep),
    stroke(`M0 556H1200${times(41, (i) => `M${i * 30} 556v46`)}`, palette.deep, 6),
    at(30, 700, fern(palette.deep), 1.7, 14),
    at(1170, 700, mirrored(fern(palette.deep)), 1.7, -14),
    at(235, 690, couple()),
    at(970, 684, couple()),
    ellipse(600, 790, 720, 170, mix(palette.accent, INK, 0.2)),
    shape('M500 622H700L800 800H400z', CREAM),
    at(630, 664, candle),
    at(470, 694, servings[cycle(fare.servings, 0)], 1.25),
    at(755, 690, servings[cycle(fare.servings, 1)], 1.1),
    fare.japanese
      ? garland(50, 70, 7, () => at(0, 0, lantern, 0.7))
      : garland(20, 130, 14, () => bulb) + garland(120, 0, 13, () => bulb),
  );
}
