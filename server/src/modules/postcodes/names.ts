import { foldText } from '@partiu/contract';
import { ABBREVIATIONS, DAYS, PARTICLES, STREET_TYPES, TITLES } from './vocabulary';

// An import runs these for a million names, most of which can skip the slow steps.
const plainWords = (name: string) =>
  (/[^ -~]/.test(name) ? foldText(name) : name.toLowerCase()).match(/[a-z0-9]+/g) ?? [];

/** Old and new spellings live side by side: Luiz and Luís, Paraty and Parati, Thomé and Tomé. */
const respell = (word: string) =>
  /z|y|th/.test(word) ? word.replace(/z/g, 's').replace(/y/g, 'i').replace(/th/g, 't') : word;

function spellOut(typed: string[]): string[] {
  const words: string[] = [];
  typed.forEach((word, index) => {
    const last = words.at(-1);
    const day = DAYS.get(word);
    if (PARTICLES.has(word) && index < typed.length - 1) return;
    if (last === 'n' && (word === 's' || word === 'sra')) words.splice(-1, 1, 'nossa', 'senhora');
    else if (day && day < 10 && (last === '20' || last === '30'))
      words.splice(-1, 1, String(Number(last) + day));
    else words.push(day ? String(day) : (TITLES.get(word) ?? ABBREVIATIONS.get(word) ?? word));
  });
  return words;
}

/** What every way of writing a city's or a district's name has in common. */
export const placeKey = (name: string) => respell(spellOut(plainWords(name)).join(''));

function streetWords(street: string): string[] {
  const words = spellOut(plainWords(street));
  const type = STREET_TYPES.get(words[0] ?? '');
  if (type) words[0] = type;
  return words;
}

/** A street's name without its type and titles. Streets that share it are told apart by `bestNamed`. */
export function streetKey(street: string): string {
  const words = streetWords(street);
  const isName = (word: string, index: number) =>
    index === words.length - 1 || !(TITLES.has(word) || (index === 0 && STREET_TYPES.has(word)));
  return respell(words.filter(isName).join(' '));
}

/**
 * Of streets with one key, those that `typed` can mean. It may leave out a type or a title, but
 * not give another: Rua Paulista is not Avenida Paulista.
 */
export function bestNamed<T extends { street: string }>(typed: string, streets: T[]): T[] {
  const wanted = streetWords(typed).map(respell);
  const matches = streets
    .map((item) => ({ item, words: streetWords(item.street).map(respell) }))
    .filter(({ words }) => wanted.every((word) => words.includes(word)));
  const fewest = Math.min(...matches.map(({ words }) => words.length));
  return matches.filter(({ words }) => words.length === fewest).map(({ item }) => item);
}

/** Drops a door number, and what follows it: "Rua Augusta, 1500 - loja 2". */
export const withoutDoorNumber = (street: string) =>
  street.includes(',')
    ? street.replace(/\s*,\s*(n[.º°o ]*)?(\d|s\/?n(?!\p{Ll})).*$/iu, '')
    : street;
