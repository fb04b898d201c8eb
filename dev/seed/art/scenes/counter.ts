import { cycle } from '../../random';
import { INK, LAMPLIGHT, WOOD } from '../palettes';
import { alcove, hearth } from '../props/backBar';
import { bricks, fern, lantern, pendant, tiles } from '../props/decor';
import { plates } from '../food/plates';
import { servings } from '../food/servings';
import type { Setting } from '../setting';
import { alpha, at, glow, layers, mix, rect, stroke, times, wash } from '../svg';

const foreshortened = (content: string) => `<g transform="scale(1 0.42)">${content}</g>`;

export function counter(setting: Setting) {
  const { random, palette, fare } = setting;
  const cornerRadius = random.pick([145, 20]);
  const hasHearth = fare.backBar === 'hearth';
  const serving = (index: number) => servings[cycle(fare.servings, index)];
  const lamp = stroke('M0 -200V0', INK, 3) + (fare.japanese ? lantern : pendant(palette.accent));
  return layers(
    wash(0, 600, mix(palette.wall, palette.deep, 0.2), palette.wall),
    bricks(random, 16, 19),
    times(2, (i) => at(150 + i * 900, 0, alcove(setting, cornerRadius))),
    !hasHearth && at(600, 0, alcove(setting, cornerRadius)),
    wash(160, 400, alpha(palette.deep, 0), alpha(palette.deep, 0.5), alpha(palette.deep, 0.8)),
    hasHearth && at(600, -50, hearth(setting)),
    at(20, -20, fern(palette.deep), 1.1, 160),
    at(1180, -20, fern(palette.deep), 1.1, 205),
    at(0, 700, tiles(random, palette, 12, 1)),
    wash(700, 100, alpha(palette.deep, 0.7), alpha(palette.deep, 0.1)),
    wash(530, 155, mix(WOOD, INK, 0.4), '#D8934C'),
    rect(0, 685, 1200, 22, mix(WOOD, INK, 0.45)),
    rect(0, 683, 1200, 3, '#FFDFA0'),
    times(2, (i) => at(375 + i * 450, 140, lamp, 1.15)),
    glow(600, 500, 300, LAMPLIGHT, 0.45),
    at(385, 590, serving(1), 1.15),
    at(820, 590, serving(2), 1.15),
    at(600, 650, serving(0), hasHearth ? 1.25 : 1.6),
    times(2, (i) =>
      at(200 + i * 805, 615, foreshortened(plates[cycle(fare.plates, i)](random)), 1.3),
    ),
  );
}
