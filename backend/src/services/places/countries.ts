import { LANGUAGES, type Language } from '@platazo/contract';
import { buildNameKey } from './names';

const DISPLAY_NAMES: Record<Language, Intl.DisplayNames> = {
  es: new Intl.DisplayNames('es', { type: 'region' }),
  en: new Intl.DisplayNames('en', { type: 'region' }),
};

const INFORMAL_NAMES: Record<string, string[]> = {
  GB: ['UK', 'England', 'Inglaterra', 'Scotland', 'Escocia', 'Wales', 'Gales'],
  NL: ['Holland', 'Holanda'],
  US: ['USA', 'EEUU', 'EE. UU.'],
};

export function getCountryName(country: string, language: Language): string {
  return DISPLAY_NAMES[language].of(country) ?? country;
}

// Intl cannot list regions, but it returns the code itself for a region that it does not know.
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const COUNTRIES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
  .filter((code) => getCountryName(code, 'en') !== code)
  .map((code) => {
    const names = LANGUAGES.map((language) => getCountryName(code, language));
    return { code, nameKeys: [code, ...names, ...(INFORMAL_NAMES[code] ?? [])].map(buildNameKey) };
  });

/** Returns the countries whose code, Spanish name or English name starts with `text`. */
export function findCountries(text: string): string[] {
  const key = buildNameKey(text);
  if (key === '') return [];
  return COUNTRIES.filter(({ nameKeys }) => nameKeys.some((nameKey) => nameKey.startsWith(key))).map(
    ({ code }) => code,
  );
}
