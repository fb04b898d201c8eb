import { themes } from '@partiu/app/src/utils/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function meetsAA(pair) {
  const levels = pair.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels) >= 4.5;
}

const on = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test('the measure draws the line where WCAG does', () => {
  expect(meetsAA(['#767676', '#FFFFFF'])).toBe(true);
  expect(meetsAA(['#777777', '#FFFFFF'])).toBe(false);
});

// axe cannot judge text over a gradient, so the pairs are checked here.
test.each(['light', 'dark'])(
  'every text colour of the %s theme is readable on its grounds',
  (name) => {
    const { colors, tones, buttons, gradients } = themes[name];
    const { primary, hero, points, success, danger, wash } = gradients;
    const grounds = [colors.background, colors.card, colors.raised, colors.sunken];
    const pairs = [
      ...on(
        [colors.text, colors.secondary, colors.quiet, colors.dangerText],
        [...grounds, ...wash],
      ),
      ...on([colors.link], [colors.card, colors.raised, ...wash]),
      ...on([colors.onLink], [colors.link]),
      ...on([colors.onFill], [colors.unread, primary, hero, points, success, danger].flat()),
      ...Object.values(tones).flatMap((tone) => on([tone.text], [tone.background, ...grounds])),
      ...Object.values(buttons).flatMap((button) => on([button.text], button.face)),
    ];
    expect(pairs.filter((pair) => !meetsAA(pair))).toEqual([]);
  },
);
