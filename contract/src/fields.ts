import { z } from 'zod';
import { limits } from './limits';
import { photoIdOf } from './links';
import { parseCep } from './rules/cep';

// PostgreSQL cannot store NUL, and a calendar file may hold no control character at all.
const isControl = (char: string) => (char < ' ' && char.trim() !== '') || char === '\x7f';
const isHalfOfPair = (char: string) => char.length === 1 && char >= '\ud800' && char <= '\udfff';
const isText = (value: string) => ![...value].some((char) => isControl(char) || isHalfOfPair(char));

const ONLY_INVISIBLE = /^[\s\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\u2800\u3164]+$/;

/** Text that a person typed, which may be empty and may have several lines. */
export const text = (max: number) =>
  z.string().trim().max(max).refine(isText, 'holds a character that is not text');

/** One required line, such as a name. */
export const line = (max: number = limits.name) =>
  text(max)
    .overwrite((value) => value.replace(ONLY_INVISIBLE, '').replace(/\s+/g, ' '))
    .min(1);

export const count = (min: number, max: number) => z.int().min(min).max(max);

export const id = z.guid().toLowerCase();
export const email = z.string().trim().toLowerCase().max(254).check(z.email());
export const phone = z
  .string()
  .trim()
  .max(30)
  .regex(/^\+?[ ().-]*(\d[ ().-]*){8,15}$/, 'expected a phone number');

const plausibleYear = z.refine<string>(
  (value) => /^2[01]/.test(value),
  'expected a year from 2000 to 2199',
);
export const date = z.iso.date().check(plausibleYear);
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected HH:MM');
/** A wall-clock date and time at a venue: `2027-03-05T23:00`. */
export const localDateTime = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/, 'expected YYYY-MM-DDTHH:MM')
  .refine((value) => date.safeParse(value.slice(0, 10)).success, 'no such date');

const asDate = {
  decode: (value: string) => new Date(value),
  encode: (value: Date) => value.toISOString(),
};
/** An instant in an answer: ISO 8601 text in UTC on the wire, a `Date` in the server. */
export const instant = z.codec(z.iso.datetime(), z.date(), asDate);

/** ISO 8601 may leave out the seconds, and may write an offset as `-0300` or `-03`. */
const inFullForm = (value: string) =>
  value
    .replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00')
    .replace(/([+-]\d\d)(\d\d)?$/, (_, hours, minutes = '00') => `${hours}:${minutes}`);
/** An instant in a request, with any offset. */
export const givenInstant = z.codec(
  z
    .string()
    .overwrite(inFullForm)
    .check(z.iso.datetime({ offset: true }), plausibleYear),
  z.date(),
  asDate,
);

// PostgreSQL raises an error for a number too small to square, as a distance would.
const degrees = (max: number) =>
  z
    .number()
    .min(-max)
    .max(max)
    .overwrite((value) => (Math.abs(value) < 1e-12 ? 0 : value));
export const latitude = degrees(90);
export const longitude = degrees(180);
export const priceCents = count(0, limits.priceCents);

export const cep = z
  .string()
  .overwrite((value) => parseCep(value) ?? value)
  .regex(/^\d{8}$/, 'a CEP has 8 digits');
export const state = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    /^(A[CLMP]|BA|CE|DF|ES|GO|M[AGST]|P[ABEIR]|R[JNORS]|S[CEP]|TO)$/,
    'expected a state such as SP',
  );

export const photoUrl = z
  .string()
  .max(500)
  .refine((url) => photoIdOf(url) !== undefined, 'expected a URL from POST /photos');

export const languages = ['pt-BR', 'en'] as const;
export const language = z.enum(languages);
export type Language = z.input<typeof language>;

export const paging = z.object({
  cursor: z.string().max(300).optional(),
  limit: count(1, limits.maxPageSize).default(limits.pageSize),
});
export const pageOf = <T extends z.ZodType>(item: T) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
