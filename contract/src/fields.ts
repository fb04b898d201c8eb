import { z } from 'zod';
import { limits } from './limits';
import { photoIdOf } from './links';
import { parseCep } from './rules/cep';

// PostgreSQL cannot store NUL, and half of a surrogate pair is not text.
const isStorable = (value: string) =>
  [...value].every(
    (char) => char !== '\0' && (char.length > 1 || char < '\ud800' || char > '\udfff'),
  );

/** Text that a person typed, which may be empty and may have several lines. */
export const text = (max: number) =>
  z.string().trim().max(max).refine(isStorable, 'holds a character that is not text');

/** One required line, such as a name. */
export const line = (max: number = limits.name) =>
  text(max)
    .min(1)
    .overwrite((value) => value.replace(/\s+/g, ' '));

export const count = (min: number, max: number) => z.int().min(min).max(max);

export const id = z.guid().toLowerCase();
export const email = z.string().trim().toLowerCase().max(254).check(z.email());
export const phone = z
  .string()
  .trim()
  .max(30)
  .regex(/^\+?[ ().-]*(\d[ ().-]*){8,15}$/, 'expected a phone number');

const plausibleYear = z.regex(/^2[01]/, 'expected a year from 2000 to 2199');
export const date = z.iso.date().check(plausibleYear);
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'expected HH:MM');
/** A wall-clock date and time at a venue: `2027-03-05T23:00`. */
export const localDateTime = z
  .string()
  .regex(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/, 'expected YYYY-MM-DDTHH:MM')
  .refine((value) => date.safeParse(value.slice(0, 10)).success, 'no such date');
/** ISO 8601 text on the wire, a `Date` in the server. */
export const instant = z.codec(z.iso.datetime({ offset: true }).check(plausibleYear), z.date(), {
  decode: (value) => new Date(value),
  encode: (value) => value.toISOString(),
});

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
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
