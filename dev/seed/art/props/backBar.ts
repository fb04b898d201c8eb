import { CREAM, INK, LAMPLIGHT } from '../palettes';
import type { Setting } from '../setting';
import { at, fade, glow, layers, mix, rect, shape, times } from '../svg';
import { fern } from './decor';
import { bottle, servings } from '../food/servings';

// What stands against the wall behind a counter, centred on x = 0.

const BOTTLE_GLASS = ['#1F6B43', '#8A3B12', '#C9761C', '#6B1530', '#2B7F96', '#35200F'];

function shelf({ random, palette, fare }: Setting) {
  const label = () => random.pick([palette.accent, palette.trim]);
  const crockery = () =>
    random.pick([
      rect(-22, -66, 44, 66, '#5A2C14', 8) +
        rect(-24, -74, 48, 12, label(), 4) +
        rect(-14, -44, 28, 24, CREAM, 3),
      at(0, -30, fern(palette.deep), 0.26) + shape('M-20 -34H20L14 0H-14z', label()),
      at(0, 0, fare.japanese ? servings.sake : servings.espresso, 0.42),
    ]);
  const goods =
    fare.backBar === 'crockery'
      ? times(4, (i) => at(i * 68 - 102, 0, crockery()))
      : times(6, (i) =>
          at(i * 44 - 110, 0, bottle(random.pick(BOTTLE_GLASS), random.between(76, 104), label())),
        );
  return goods + rect(-145, 0, 290, 10, palette.deep);
}

export function alcove(setting: Setting, cornerRadius: number) {
  const { wall, deep } = setting.palette;
  return layers(
    rect(-157, 88, 314, 700, deep, cornerRadius + 12),
    fade([mix(wall, '#E8842E', 0.6), LAMPLIGHT, '#C9661F', deep], (fill) =>
      rect(-145, 100, 290, 680, fill, cornerRadius),
    ),
    times(3, (row) => at(0, 280 + row * 125, shelf(setting))),
  );
}

export function hearth({ random }: Setting) {
  const flames = (colour: string, size: number) =>
    times(7, (i) =>
      at(
        (i - 3) * 34,
        0,
        shape('M-26 0C-44 -50 -4 -70 -4 -130C30 -84 44 -44 26 0z', colour),
        size * (1 - Math.abs(i - 3) * 0.14) * random.between(0.85, 1.1),
        random.between(-8, 8),
      ),
    );
  return (
    rect(-80, 0, 160, 200, '#6E2C1A') +
    at(
      0,
      380,
      layers(
        shape('M-270 220V0A270 250 0 0 1 270 0V220z', '#8E3B20'),
        shape('M-170 110V0A170 170 0 0 1 170 0V110z', INK),
        times(15, (i) =>
          at(
            0,
            0,
            rect(-17, -222, 34, 52, random.pick(['#D9814A', '#C4652F', '#E89B5F']), 4),
            1,
            (i - 7) * 12.6,
          ),
        ),
        glow(0, 30, 260, '#FF6A1F', 1),
        at(0, 100, flames('#F0501E', 1.75) + flames('#FF9A2E', 1.25) + flames('#FFE28A', 0.7)),
        rect(-230, 100, 460, 22, '#D9814A', 4),
      ),
    )
  );
}
