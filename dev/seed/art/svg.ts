export const WIDTH = 1200;
export const HEIGHT = 800;

export const layers = (...parts: (string | false)[]) => parts.filter(Boolean).join('');

export const times = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

export const grid = (
  columns: number,
  rows: number,
  draw: (column: number, row: number) => string,
) => times(rows, (row) => times(columns, (column) => draw(column, row)));

export const rect = (x: number, y: number, w: number, h: number, fill: string, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;

export const ellipse = (x: number, y: number, rx: number, ry: number, fill: string) =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const circle = (x: number, y: number, r: number, fill: string) => ellipse(x, y, r, r, fill);

export const ring = (r: number, colour: string, width: number, dashes = 'none') =>
  `<circle r="${r}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-dasharray="${dashes}"/>`;

export const shape = (d: string, fill: string) => `<path d="${d}" fill="${fill}"/>`;

export const stroke = (d: string, colour: string, width: number) =>
  `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const at = (x: number, y: number, content: string, scale = 1, degrees = 0) =>
  `<g transform="translate(${x} ${y}) rotate(${degrees}) scale(${scale})">${content}</g>`;

export const mirrored = (content: string) => `<g transform="scale(-1 1)">${content}</g>`;

/** Pieces spaced evenly on a circle, each with its top pointing outwards. */
export const around = (count: number, radius: number, draw: (index: number) => string, from = 0) =>
  times(count, (i) => at(0, 0, at(0, -radius, draw(i)), 1, from + (i * 360) / count));

function gradient(tag: string, axis: string, colours: string[], draw: (fill: string) => string) {
  const id = tag + colours.join('').replaceAll('#', '-');
  const stops = colours.map(
    (c, i) => `<stop offset="${i / (colours.length - 1)}" stop-color="${c}"/>`,
  );
  return `<${tag} id="${id}" ${axis}>${stops.join('')}</${tag}>${draw(`url(#${id})`)}`;
}

/** Hands `draw` a fill that runs through the colours from top to bottom. */
export const fade = (colours: string[], draw: (fill: string) => string) =>
  gradient('linearGradient', 'x2="0" y2="1"', colours, draw);

export const wash = (top: number, height: number, ...colours: string[]) =>
  fade(colours, (fill) => rect(0, top, WIDTH, height, fill));

const hexByte = (value: number) => Math.round(value).toString(16).padStart(2, '0');

export const alpha = (colour: string, opacity: number) => colour + hexByte(opacity * 255);

export function mix(from: string, to: string, share: number) {
  const channel = (colour: string, i: number) => parseInt(colour.slice(1 + i * 2, 3 + i * 2), 16);
  return `#${times(3, (i) => hexByte(channel(from, i) * (1 - share) + channel(to, i) * share))}`;
}

/** Light as a radial gradient, which renders far faster than a blur filter. */
export const glow = (x: number, y: number, r: number, colour: string, strength = 0.6) =>
  gradient(
    'radialGradient',
    '',
    [1, 0.42, 0.12, 0].map((step) => alpha(colour, step * strength)),
    (fill) => circle(x, y, r, fill),
  );

export const vignette = (colour: string) =>
  gradient(
    'radialGradient',
    'r="0.75"',
    [0, 0, 0.06, 0.45].map((step) => alpha(colour, step)),
    (fill) => rect(0, 0, WIDTH, HEIGHT, fill),
  );
