import type { Position } from './distance';

/** Whether a position lies in the box around Brazil and its islands. */
export const isInBrazil = ({ lat, lng }: Position) =>
  lat >= -34 && lat <= 5.5 && lng >= -74.1 && lng <= -28.8;

const DECIMAL = String.raw`(-?\d{1,3}\.\d+)`;
// A place's pin comes first: `@` is only where the map was centred.
const IN_LINKS = [
  new RegExp(`.*!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`(?:[=/]|geo:|ll\\.)${DECIMAL},[ +]?${DECIMAL}`),
  new RegExp(`@${DECIMAL},${DECIMAL}`),
];

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const WITH_HEMISPHERE = new RegExp(
  String.raw`(${NUMBER})\s*[°º]?\s*(?:(${NUMBER})\s*['′’]\s*)?(?:(${NUMBER})\s*(?:["″”]|'')\s*)?([NSEWLO])\b`,
  'gi',
);

const toNumber = (text = '0') => Number(text.replace(',', '.'));

function fromLink(text: string): number[] {
  const link = text.replace(/%2C/gi, ',').replace(/%20/g, ' ');
  const match = IN_LINKS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? match.slice(1).map(Number) : [];
}

function fromText(text: string): number[] {
  const angles = [...text.matchAll(WITH_HEMISPHERE)].map(
    ([, degrees, minutes, seconds, hemisphere = '']) =>
      (toNumber(degrees) + toNumber(minutes) / 60 + toNumber(seconds) / 3600) *
      (/[SWO]/i.test(hemisphere) ? -1 : 1),
  );
  return angles.length === 2 ? angles : (text.match(/-?\d+[.,]\d+/g) ?? []).map(toNumber);
}

/**
 * The position in what a maps app copies: decimals with points or commas, degrees and minutes, or
 * a link. Nothing when the text holds no position in Brazil, as when a minus sign was lost.
 */
export function parseCoordinates(pasted: string): Position | undefined {
  const text = pasted.replace(/[\u2010-\u2015\u2212]/g, '-');
  const [first, second, extra] = /:\/\/|^\s*geo:/.test(text) ? fromLink(text) : fromText(text);
  if (first === undefined || second === undefined || extra !== undefined) return undefined;
  return [
    { lat: first, lng: second },
    { lat: second, lng: first },
  ].find(isInBrazil);
}
