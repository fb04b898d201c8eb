import { isAfterMidnight, serviceDayOf, shiftDate, weekdayOf } from '@partiu/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { currentLanguage, i18n } from '../i18n';

const dateLocales = { 'pt-BR': ptBR, en: enUS };
const MINUTES_IN_DAY = 24 * 60;

const numberFormats = new Map<string, Intl.NumberFormat>();

/** `1.234` or `4,5`, with the separators of the language. */
export function formatNumber(value: number, decimals = 0, language: string = currentLanguage()) {
  // Building a formatter costs Hermes far more than using one.
  const key = `${language}:${decimals}`;
  const formatter =
    numberFormats.get(key) ??
    new Intl.NumberFormat(language, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  numberFormats.set(key, formatter);
  return formatter.format(value);
}

/** `R$ 1.234,50` in both languages, as on the venue's own menu. */
export const formatMoney = (cents: number) => `R$\u00a0${formatNumber(cents / 100, 2, 'pt-BR')}`;

/** `850 m`, `2,3 km` or `20 km`, after a `~` when it is measured from an approximate address. */
export function formatDistance(km: number, approximate = false) {
  const metres = Math.round(km * 100) * 10;
  const distance =
    metres < 1000 ? `${metres}\u00a0m` : `${formatNumber(km, km < 9.95 ? 1 : 0)}\u00a0km`;
  return approximate ? `~${distance}` : distance;
}

/** A `YYYY-MM-DD` date, or an instant in the phone's zone, in a pattern of `common.datePatterns`. */
export function formatDate(
  date: string,
  style: 'short' | 'long' | 'weekday' | 'day' | 'month' | 'dayMonth' | 'withYear' = 'short',
) {
  const day = parseISO(date);
  // date-fns spells "sáb" without its accent.
  const weekday = i18n.t(`common.weekdaysShort.${weekdayOf(format(day, 'yyyy-MM-dd'))}`);
  const pattern = i18n.t(`common.datePatterns.${style}`, { weekday });
  return format(day, pattern, { locale: dateLocales[currentLanguage()] });
}

/** The phone's own wall clock and service day, for where the server has not given the venue's. */
export const phoneLocalNow = (now: Date) => format(now, "yyyy-MM-dd'T'HH:mm");
export const phoneToday = (now: Date) => serviceDayOf(phoneLocalNow(now));

/** `Hoje`, `Amanhã`, `Ontem` or `sex, 8 jan`. `today` is the venue's, as the server sends it. */
export function formatDay(date: string, today: string) {
  const offset = differenceInCalendarDays(parseISO(date), parseISO(today));
  const word = (['yesterday', 'today', 'tomorrow'] as const)[offset + 1];
  return word ? i18n.t(`common.${word}`) : formatDate(date);
}

/** `23:00`, or `00:30 (early Sat)` on Friday's service day. */
export const formatTimeOfNight = (date: string, time: string) =>
  isAfterMidnight(time)
    ? i18n.t('common.nightOf', { time, weekday: formatDate(shiftDate(date, 1), 'weekday') })
    : time;

/** `Early on Saturday, 9 January`, for what follows midnight on Friday's service day. */
export const formatSmallHours = (date: string) =>
  i18n.t('reservations.form.smallHours', { day: formatDate(shiftDate(date, 1), 'long') });

export const formatOpeningHours = ({ opens, closes }: { opens: string; closes: string }) =>
  `${opens} – ${closes}`;

function formatSpan(minutes: number) {
  if (minutes < 60) return i18n.t('common.minutes', { minutes });
  if (minutes < MINUTES_IN_DAY) return i18n.t('common.hours', { hours: Math.floor(minutes / 60) });
  return i18n.t('common.days', { count: Math.floor(minutes / MINUTES_IN_DAY) });
}

/** `agora`, `há 2 h`, `há 3 dias`, and after a month the date. */
export function formatAge(instant: string, now: Date) {
  const minutes = differenceInMinutes(now, instant);
  if (minutes <= 0) return i18n.t('common.now');
  return minutes > 30 * MINUTES_IN_DAY
    ? formatDate(instant, 'withYear')
    : i18n.t('common.ago', { span: formatSpan(minutes) });
}

/** `em 25 min`, `em 2 h 15 min` or `em 3 dias`, and `agora` once the moment has come. */
export function formatCountdown(instant: string, now: Date) {
  const minutes = differenceInMinutes(instant, now, { roundingMethod: 'ceil' });
  if (minutes <= 0) return i18n.t('common.now');
  const hasRest = minutes > 60 && minutes < MINUTES_IN_DAY && minutes % 60 > 0;
  const span = hasRest ? `${formatSpan(minutes)} ${formatSpan(minutes % 60)}` : formatSpan(minutes);
  return i18n.t('common.in', { span });
}
