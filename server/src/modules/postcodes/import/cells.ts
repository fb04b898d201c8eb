import { getStates } from '@brazilian-utils/brazilian-utils/get-states';
import { isInBrazil, type Position } from '@partiu/contract';
import Papa from 'papaparse';

/** Why a row is left out, as the summary words it. */
export const reasons = {
  columns: 'the wrong number of columns',
  leading: 'a line above the first row',
  cep: 'not a CEP in plain digits',
  range: 'a range that ends before it starts',
  municipality: 'not an IBGE municipality code of 7 digits',
  name: 'no name',
  locality: 'a city that cities.csv and states.csv do not list',
  id: 'not an id',
  noPosition: 'coordinates that are missing or not plain numbers',
  abroad: 'coordinates outside Brazil',
  farSeat: 'over 100 km from where the town is known to be',
} as const;
export type Reason = (typeof reasons)[keyof typeof reasons];

/** No layout has a line break inside a cell, so a stray quote spoils one row and not the rest. */
export const cellsOf = (line: string, delimiter: string): string[] =>
  line.includes('"')
    ? (Papa.parse<string[]>(line, { delimiter, newline: '\n' }).data[0] ?? [])
    : line.split(delimiter);

/** A whole number, also as a spreadsheet formats one: `3550308.0`, `3.550.308`, `'01001000`. */
export function toInteger(cell = ''): number | undefined {
  if (/^\d{1,9}$/.test(cell)) return Number(cell);
  // With fewer digits than the exponent calls for, the spreadsheet has rounded the number.
  const [, units = '', decimals = '', exponent] = /^(\d)[.,](\d+)E\+0?(\d)$/i.exec(cell) ?? [];
  if (decimals.length >= Number(exponent))
    return Number(units + decimals.slice(0, Number(exponent)));
  const digits = cell
    .trim()
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[\s.,'="]/g, '');
  return /^\d{1,9}$/.test(digits) ? Number(digits) : undefined;
}

/** Seven digits are a CEP of São Paulo that lost its leading zero. No CEP starts with two. */
export function toCep(cell = ''): number | undefined {
  const cep = toInteger(cell) ?? toInteger(cell.replace(/(?<=\d)-(?=\d{3}\s*$)/, ''));
  return cep && cep >= 1_000_000 && cep <= 99_999_999 ? cep : undefined;
}

const states = new Map<number, string>(getStates().map((state) => [state.ibgeCode, state.code]));
export const stateOfMunicipality = (code: number) => states.get(Math.floor(code / 100_000));

export function toMunicipality(cell?: string): number | undefined {
  const code = toInteger(cell);
  return code && stateOfMunicipality(code) ? code : undefined;
}

const toDegrees = (cell = '') =>
  cell.trim() ? Number(cell.replace(',', '.').replace('−', '-')) : NaN;

export function toPosition(lat?: string, lng?: string): Position | Reason {
  const position = { lat: toDegrees(lat), lng: toDegrees(lng) };
  if (Number.isNaN(position.lat + position.lng)) return reasons.noPosition;
  return isInBrazil(position) ? position : reasons.abroad;
}

const UNTIDY = /[^ -[\]-~\u00a1-\u017f]|^ | $| {2}/;

/** A name on one line with single spaces. It holds nothing that COPY would read as an escape. */
export const toName = (cell = '') =>
  UNTIDY.test(cell)
    ? cell
        .normalize()
        .replace(/[\s\p{Cc}\\]+/gu, ' ')
        .trim()
    : cell;
