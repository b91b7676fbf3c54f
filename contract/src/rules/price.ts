import countryToCurrency from 'country-to-currency';
import type { Language, LocalizedText } from '../enums';
import { LIMITS } from '../limits';

const CURRENCY_BY_COUNTRY: Record<string, string> = countryToCurrency;
const DEFAULT_CURRENCY = 'EUR';

export const CURRENCIES = [...new Set(Object.values(CURRENCY_BY_COUNTRY))].sort();

export function getCountryCurrency(country: string | null): string {
  return CURRENCY_BY_COUNTRY[country ?? ''] ?? DEFAULT_CURRENCY;
}

export type ParsedPrice =
  | { status: 'valid'; price: number }
  | { status: 'ambiguous'; candidates: number[] }
  | { status: 'empty' | 'malformed' | 'too_high' };

const CURRENCY_PREFIX = /^(?:[a-z]{0,3}\p{Sc}|[a-z]{3})\s*/iu;
const CURRENCY_SUFFIX = /\s*(?:[a-z]{0,3}\p{Sc}|[a-z]{3}|euros?)$/iu;
const PLAIN_AMOUNT = /^(\d*)(?:[.,'](\d{0,2}))?$/;
const AMBIGUOUS_AMOUNT = /^([1-9]\d{0,2})[.,](\d{3})$/;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{1,2}))?$/;

function removeCurrency(text: string): string {
  const removeIfCurrency = (match: string) => {
    const isUnknownCode =
      /^[a-z]{3}$/i.test(match.trim()) && !CURRENCIES.includes(match.trim().toUpperCase());
    return isUnknownCode ? match : '';
  };
  return text.replace(CURRENCY_PREFIX, removeIfCurrency).replace(CURRENCY_SUFFIX, removeIfCurrency);
}

function buildPrice(integerDigits: string, fractionDigits: string): ParsedPrice {
  const price = Number(`0${integerDigits}.${fractionDigits}0`);
  return price > LIMITS.maxPrice ? { status: 'too_high' } : { status: 'valid', price };
}

/** Parses a typed price. Either decimal mark is accepted in either language, as is Spain's `5'50`. */
export function parsePrice(input: string): ParsedPrice {
  const amount = removeCurrency(input.replace(/[’´]/g, "'").normalize('NFKC').trim());
  if (amount === '') return { status: 'empty' };
  if (!/\d/.test(amount)) return { status: 'malformed' };

  const plain = PLAIN_AMOUNT.exec(amount);
  if (plain) return buildPrice(plain[1] ?? '', plain[2] ?? '');

  const ambiguous = AMBIGUOUS_AMOUNT.exec(amount);
  if (ambiguous) {
    const asInteger = Number(`${ambiguous[1]}${ambiguous[2]}`);
    const asDecimal = convertFromCents(Math.round(asInteger / 10));
    return {
      status: 'ambiguous',
      candidates: [asDecimal, asInteger].filter((price) => price <= LIMITS.maxPrice),
    };
  }

  const grouped = GROUPED_AMOUNT.exec(amount);
  if (grouped) return buildPrice((grouped[1] ?? '').replace(/\D/g, ''), grouped[3] ?? '');
  return { status: 'malformed' };
}

/** Prices are stored as integer hundredths of the currency unit. */
export function convertToCents(price: number): number {
  return Math.round(price * 100);
}

export function convertFromCents(cents: number): number {
  return cents / 100;
}

const FREE_LABEL: LocalizedText = { en: 'Free', es: 'Gratis' };
const priceFormatters = new Map<string, Intl.NumberFormat>();

export function formatPrice(price: number, currency: string, language: Language): string {
  if (price === 0) return FREE_LABEL[language];
  // A currency with no minor unit, such as COP, would otherwise round 4.50 to 5.
  const minimumFractionDigits = Number.isInteger(price) ? undefined : 2;
  // Constructing a NumberFormat is slow on Hermes, and every list row formats a price.
  const cacheKey = `${language}:${currency}:${minimumFractionDigits}`;
  const formatter =
    priceFormatters.get(cacheKey) ??
    new Intl.NumberFormat(language, { style: 'currency', currency, minimumFractionDigits });
  priceFormatters.set(cacheKey, formatter);
  return formatter.format(price);
}
