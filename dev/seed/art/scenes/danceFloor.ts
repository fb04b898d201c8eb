import { cycle, type Random } from '../../random';
import { CREAM, type Palette } from '../palettes';
import { beam, confetti, mirrorBall } from '../props/decor';
import { person } from '../props/people';
import { alpha, at, circle, glow, layers, mix, rect, ring, stroke, times, wash } from '../svg';

export const spotlights = (random: Random, { accent, trim }: Palette) =>
  times(8, (i) => {
    const colour = cycle([accent, trim], i);
    return at(
      75 + i * 150,
      40,
      beam(colour, random.between(60, 130), 820) +
        glow(0, 0, 70, colour, 1) +
        circle(0, 0, 13, CREAM),
      1,
      random.between(-26, 26) + (i - 3.5) * 6,
    );
  });

/** Rows of dancers, darker and larger towards the viewer. */
export const audience = (random: Random, { wall, deep, accent }: Palette) =>
  times(
    3,
    (row) =>
      glow(600, 640 + row * 60, 520, accent, 0.3) +
      times(15 - row * 3, (i) =>
        at(
          (i + random.between(0.2, 0.8)) * (1200 / (15 - row * 3)),
          770 + row * 115 + random.between(-14, 20),
          person(random, {
            arms: [random.pick(['up', 'down']), random.pick(['up', 'up', 'down'])],
            backlit: 0.55 + row * 0.2,
            shade: mix(wall, deep, 0.3 + row * 0.35),
          }),
          0.9 + row * 0.3,
          random.between(-6, 6),
        ),
      ),
  );

export function danceFloor({ random, palette }: { random: Random; palette: Palette }) {
  const { wall, deep, accent, trim } = palette;
  const equaliser = times(26, (x) =>
    times(random.int(3, 13), (y) =>
      rect(86 + x * 40, 540 - y * 24, 30, 16, alpha(mix(accent, trim, y / 12), 0.6), 3),
    ),
  );
  const halos = at(
    600,
    420,
    times(
      7,
      (i) =>
        ring(130 + i * 70, alpha(cycle([accent, trim], i), 0.14), 24) +
        ring(130 + i * 70, alpha(cycle([accent, trim], i), 0.9 - i * 0.1), 5),
    ),
  );
  const speaker =
    rect(-56, 0, 112, 280, deep, 8) +
    times(2, (i) => at(0, 60 + i * 100, ring(38, trim, 3) + circle(0, 0, 16, wall)));
  return layers(
    wash(0, 800, deep, wall, deep),
    random.pick([equaliser, halos]),
    glow(600, 420, 380, accent, 0.9),
    stroke(`M0 14H1200M0 40H1200M0 40${'l20 -26l20 26'.repeat(30)}`, mix(wall, CREAM, 0.2), 3),
    spotlights(random, palette),
    at(600, 200, mirrorBall(random, palette), 0.9),
    at(290, 400, speaker),
    at(910, 400, speaker),
    at(600, 630, person(random, { arms: ['down', 'up'], backlit: 0.3, shade: deep }), 1.2),
    rect(450, 495, 300, 160, deep, 8),
    rect(450, 495, 300, 6, trim, 3),
    audience(random, palette),
    confetti(random, palette),
  );
}
