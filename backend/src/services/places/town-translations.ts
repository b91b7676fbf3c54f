import type { LocalizedText } from '@platazo/contract';

/** The GeoNames name is given when it is neither the English nor the Spanish one. */
const TRANSLATIONS: [country: string, en: string, es: string, geoNamesName?: string][] = [
  ['AE', 'Abu Dhabi', 'Abu Dabi'],
  ['AT', 'Vienna', 'Viena'],
  ['AU', 'Sydney', 'Sídney'],
  ['BE', 'Antwerp', 'Amberes', 'Antwerpen'],
  ['BE', 'Bruges', 'Brujas', 'Brugge'],
  ['BE', 'Brussels', 'Bruselas'],
  ['BE', 'Ghent', 'Gante', 'Gent'],
  ['CH', 'Basel', 'Basilea'],
  ['CH', 'Bern', 'Berna'],
  ['CH', 'Geneva', 'Ginebra', 'Genève'],
  ['CN', 'Beijing', 'Pekín'],
  ['CU', 'Havana', 'La Habana'],
  ['CZ', 'Prague', 'Praga'],
  ['DE', 'Cologne', 'Colonia', 'Köln'],
  ['DE', 'Frankfurt', 'Fráncfort', 'Frankfurt am Main'],
  ['DE', 'Hamburg', 'Hamburgo'],
  ['DE', 'Nuremberg', 'Núremberg', 'Nürnberg'],
  ['DK', 'Copenhagen', 'Copenhague'],
  ['DZ', 'Algiers', 'Argel'],
  ['EG', 'Cairo', 'El Cairo'],
  ['ES', 'Cádiz', 'Cádiz', 'Cadiz'],
  ['ES', 'Castellón de la Plana', 'Castellón de la Plana', 'Castelló de la Plana'],
  ['ES', 'Palma de Mallorca', 'Palma de Mallorca', 'Palma'],
  ['ES', 'San Sebastián', 'San Sebastián', 'Donostia / San Sebastián'],
  ['ES', 'Seville', 'Sevilla'],
  ['ES', 'Vitoria-Gasteiz', 'Vitoria-Gasteiz', 'Gasteiz / Vitoria'],
  ['FR', 'Bordeaux', 'Burdeos'],
  ['FR', 'Marseille', 'Marsella'],
  ['FR', 'Nice', 'Niza'],
  ['FR', 'Strasbourg', 'Estrasburgo'],
  ['GB', 'Edinburgh', 'Edimburgo'],
  ['GB', 'London', 'Londres'],
  ['GR', 'Athens', 'Atenas'],
  ['GT', 'Guatemala City', 'Ciudad de Guatemala'],
  ['IN', 'Mumbai', 'Bombay'],
  ['IN', 'New Delhi', 'Nueva Delhi'],
  ['IT', 'Bologna', 'Bolonia'],
  ['IT', 'Florence', 'Florencia'],
  ['IT', 'Genoa', 'Génova'],
  ['IT', 'Naples', 'Nápoles'],
  ['IT', 'Rome', 'Roma'],
  ['IT', 'Venice', 'Venecia'],
  ['JP', 'Kyoto', 'Kioto'],
  ['JP', 'Tokyo', 'Tokio'],
  ['KR', 'Seoul', 'Seúl'],
  ['MA', 'Marrakesh', 'Marrakech'],
  ['MA', 'Tangier', 'Tánger'],
  ['MX', 'Mexico City', 'Ciudad de México'],
  ['NL', 'The Hague', 'La Haya'],
  ['PA', 'Panama City', 'Ciudad de Panamá', 'Panamá'],
  ['PL', 'Kraków', 'Cracovia'],
  ['PL', 'Warsaw', 'Varsovia'],
  ['PT', 'Lisbon', 'Lisboa'],
  ['PT', 'Porto', 'Oporto'],
  ['RO', 'Bucharest', 'Bucarest'],
  ['RS', 'Belgrade', 'Belgrado'],
  ['RU', 'Moscow', 'Moscú'],
  ['RU', 'Saint Petersburg', 'San Petersburgo'],
  ['SE', 'Stockholm', 'Estocolmo'],
  ['SG', 'Singapore', 'Singapur'],
  ['TR', 'Istanbul', 'Estambul'],
  ['US', 'New Orleans', 'Nueva Orleans'],
  ['US', 'New York', 'Nueva York', 'New York City'],
  ['US', 'Philadelphia', 'Filadelfia'],
  ['ZA', 'Cape Town', 'Ciudad del Cabo'],
];

/** Names that find a town but are never shown. Keys are a country and a GeoNames name. */
const ALIASES: Record<string, string> = {
  'DE Munich': 'München',
  'ES Girona': 'Gerona',
  'ES Lleida': 'Lérida',
  'ES Ourense': 'Orense',
  'MX Mexico City': 'CDMX',
  'US New York City': 'NYC',
  'US Washington, D.C.': 'Washington',
};

const TRANSLATIONS_BY_KEY = new Map(
  TRANSLATIONS.flatMap(([country, en, es, geoNamesName]) =>
    (geoNamesName ? [geoNamesName] : [en, es]).map((name) => [`${country} ${name}`, { en, es }]),
  ),
);

export function findOtherTownNames(
  country: string,
  name: string,
): Partial<LocalizedText> & { alias?: string } {
  const key = `${country} ${name}`;
  return { ...TRANSLATIONS_BY_KEY.get(key), alias: ALIASES[key] };
}
