import { timeOf, venueToday, type EventSummary } from '@partiu/contract';
import { i18n } from '../../i18n';
import {
  formatDate,
  formatDay,
  formatMoney,
  formatNumber,
  formatTimeOfNight,
} from '../../utils/format';

/** Picks a plural, and writes the number with its separators. */
export const counted = (count: number) => ({ count, number: formatNumber(count) });

export const entryPrice = (cents: number) =>
  cents === 0 ? i18n.t('events.free') : formatMoney(cents);

export function priceRange({ priceTiers }: EventSummary) {
  if (priceTiers.length === 0) return i18n.t('events.noPrice');
  const prices = priceTiers.map(({ priceCents }) => priceCents);
  const [from, to] = [entryPrice(Math.min(...prices)), entryPrice(Math.max(...prices))];
  return from === to ? from : i18n.t('events.priceRange', { from, to });
}

// Not the answer's own `today`, which a copy kept offline can outlive.
const eventDay = (event: EventSummary, now: Date) => formatDay(event.date, venueToday(event, now));

export const eventTime = ({ date, localStartsAt }: EventSummary) =>
  formatTimeOfNight(date, timeOf(localStartsAt));

export const eventWhen = (event: EventSummary, now: Date) =>
  `${eventDay(event, now)} · ${eventTime(event)}`;

/** Portuguese writes its weekdays in lower case, even where they open a line. */
export const sentenceCase = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

/** `Today`, `Tomorrow`, and after that the date in full. */
export function dayHeading(event: EventSummary, now: Date) {
  const day = eventDay(event, now);
  return day === formatDate(event.date) ? sentenceCase(formatDate(event.date, 'long')) : day;
}
