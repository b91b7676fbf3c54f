import type { Language } from '@platazo/contract';
import dayjs from 'dayjs';
import 'dayjs/locale/es';
import localizedFormat from 'dayjs/plugin/localizedFormat';
import relativeTime from 'dayjs/plugin/relativeTime';

dayjs.extend(localizedFormat);
dayjs.extend(relativeTime);

export function formatDecimal(value: number, fractionDigits: number, language: Language): string {
  const text = value.toFixed(fractionDigits);
  return language === 'es' ? text.replace('.', ',') : text;
}

/** A price as a person would type it: no currency and no digit grouping. */
export function formatAmount(price: number, language: Language): string {
  return formatDecimal(price, Number.isInteger(price) ? 0 : 2, language);
}

export function formatDistance(distanceKm: number, language: Language): string {
  const meters = Math.max(10, Math.round(distanceKm * 100) * 10);
  if (meters < 1000) return `${meters}\u00a0m`;
  return `${formatDecimal(distanceKm, distanceKm < 10 ? 1 : 0, language)}\u00a0km`;
}

export function formatTimeAgo(timestamp: string | number, language: Language): string {
  // A device clock that runs behind the server's must not give "in a few seconds".
  return dayjs(Math.min(dayjs(timestamp).valueOf(), Date.now()))
    .locale(language)
    .fromNow()
    .replace(/minut[eo]s/, 'min');
}

export function formatDate(timestamp: string, language: Language): string {
  return dayjs(timestamp).locale(language).format('ll');
}
