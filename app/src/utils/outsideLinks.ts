import type { Position } from '@partiu/contract';
import { currentLanguage } from '../i18n';
import { serverUrl } from '../services/http';

// Macapá is on the equator, where a latitude would otherwise print as `1e-7`.
const degrees = (value: number) => value.toFixed(7).replace(/\.?0+$/, '');
const pair = ({ lat, lng }: Position) => `${degrees(lat)}%2C${degrees(lng)}`;

export const wazeLink = (to: Position) => `https://waze.com/ul?ll=${pair(to)}&navigate=yes`;

export const googleMapsLink = (to: Position) =>
  `https://www.google.com/maps/dir/?api=1&destination=${pair(to)}`;

export const mapPinLink = (at: Position) =>
  `https://www.google.com/maps/search/?api=1&query=${pair(at)}`;

export const callLink = (phone: string) => `tel:${phone.replace(/[^\d+]/g, '')}`;

/** WhatsApp needs a country and an area code, so a local or an 0800 number has no link. */
export function whatsAppLink(phone: string) {
  const digits = phone.replace(/\D/g, '');
  if (phone.startsWith('+')) return `https://wa.me/${digits}`;
  const national = /^(?:55|0)?([1-9]{2}\d{8,9})$/.exec(digits)?.[1];
  return national && `https://wa.me/55${national}`;
}

export const legalPageLink = (page: 'terms' | 'privacy') =>
  serverUrl(`/${page}?lang=${currentLanguage()}`);
