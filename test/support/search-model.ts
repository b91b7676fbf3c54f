/** The matching and ranking rules over a small set of words, written without the product's tokenizer, lexicon or index. */
import { computeDistanceKm, VERDICTS, type Dish } from '@platazo/contract';
import fc from 'fast-check';

const BOOSTS = { whole_name: 0.5, all_words: 0.3, lexicon: 0.2, cuisine: 0.1, corrected: 0.05 };

const NAME_WORDS = [
  'pulpo',
  'octopus',
  'limón',
  'limones',
  'lemon',
  'melón',
  'pistacho',
  'pistachio',
  'zarvek',
  'vegan',
];
const BASE_FORMS: Record<string, string> = { limón: 'limon', limones: 'limon', melón: 'melon' };
const TRANSLATIONS: Record<string, string> = { pulpo: 'octopus', limon: 'lemon', pistacho: 'pistachio' };
const CUISINE_WORDS: Record<string, string> = { italiana: 'italian', japanese: 'japanese' };
const DIET_WORDS: Record<string, string> = { vegan: 'vegan', 'sin-gluten': 'gluten_free' };
const CORRECTIONS: Record<string, string> = { otcopus: 'octopus', zarvk: 'zarvek' };
const PREFIXES = ['p', 'pi', 'pis', 'l', 'zar'];

export const dishNameArbitrary = fc
  .shuffledSubarray(NAME_WORDS, { minLength: 1, maxLength: 3 })
  .map((words) => words.join(' con '));

const searchWordArbitrary = fc.constantFrom(
  ...NAME_WORDS,
  ...Object.keys({ ...CUISINE_WORDS, ...DIET_WORDS, ...CORRECTIONS }),
);

/** Texts that a third or more of the dishes match. */
export const broadTextArbitrary = fc.constantFrom('', 'p', 'l', 'lemon', 'pulpo', 'italiana', 'otcopus');

export const searchTextArbitrary = fc.oneof(
  fc.constant(''),
  searchWordArbitrary,
  fc.constantFrom(...PREFIXES),
  fc
    .tuple(searchWordArbitrary, fc.oneof(searchWordArbitrary, fc.constantFrom(...PREFIXES)))
    .map((words) => words.join(' ')),
);

const listBaseForms = (text: string) =>
  text
    .split(' ')
    .filter((word) => word !== '' && word !== 'con')
    .map((word) => BASE_FORMS[word] ?? word);

/** Returns undefined when `dish` does not match, and null when it matches with no boost. */
function findMatchType(dish: Dish, text: string): keyof typeof BOOSTS | null | undefined {
  const nameWords = listBaseForms(dish.name);
  const isWholeName = (words: string[]) => words.toSorted().join() === nameWords.toSorted().join();
  const typedWords = listBaseForms(text);
  if (isWholeName(typedWords)) return 'whole_name';

  const dietTags: string[] = dish.dietTags;
  if (typedWords.some((word) => word in DIET_WORDS && !dietTags.includes(DIET_WORDS[word]))) return undefined;
  const words = typedWords.filter((word) => !(word in DIET_WORDS));
  if (words.length === 0) return null;

  const translate = (word: string) => TRANSLATIONS[word] ?? word;
  const hasWord = (word: string) =>
    nameWords.some((nameWord) => (PREFIXES.includes(word) ? nameWord.startsWith(word) : nameWord === word));
  const hasMeaning = (word: string) => hasWord(word) || nameWords.map(translate).includes(translate(word));
  const hasMeaningOrCuisine = (word: string) => hasMeaning(word) || CUISINE_WORDS[word] === dish.cuisine;
  if (isWholeName(words)) return 'whole_name';
  if (words.every(hasWord)) return 'all_words';
  if (words.every(hasMeaning)) return 'lexicon';
  if (words.every(hasMeaningOrCuisine)) return 'cuisine';
  return words.map((word) => CORRECTIONS[word] ?? word).every(hasMeaningOrCuisine) ? 'corrected' : undefined;
}

function passesFilters(dish: Dish, { cuisine, diet, verdict, maxPrice }: Record<string, any>): boolean {
  const { good, veryGood, perfect } = dish.verdictCounts;
  const verdictIndexes = [good, veryGood, perfect].flatMap((count, index) => Array(count).fill(index));
  return (
    dish.reviewCount > 0 &&
    dish.cuisine === (cuisine ?? dish.cuisine) &&
    (diet?.split(',') ?? []).every((tag: any) => dish.dietTags.includes(tag)) &&
    verdictIndexes[Math.floor((dish.reviewCount - 1) / 2)] >= VERDICTS.indexOf(verdict) &&
    Number(dish.medianPrice) <= (maxPrice ?? Infinity)
  );
}

export function listExpectedMatches(dishes: Dish[], filters: Record<string, any>) {
  return dishes.flatMap((dish) => {
    const matchType = findMatchType(dish, filters.q);
    if (matchType === undefined || !passesFilters(dish, filters)) return [];
    return [{ ...dish, matchType, boost: matchType ? BOOSTS[matchType] : 0 }];
  });
}

export function sortBy<Item extends Dish>(items: Item[], getSortValue: (item: Item) => number): Item[] {
  return items.toSorted((a, b) => getSortValue(a) - getSortValue(b) || (a.id < b.id ? -1 : 1));
}

/** Returns every match inside the radius, in the order of `search.sort`. */
export function rankExpectedMatches(dishes: Dish[], search: any) {
  const matches = listExpectedMatches(dishes, search)
    .map((dish) => ({ ...dish, distanceKm: computeDistanceKm(search, dish.place) }))
    .filter((dish) => dish.distanceKm <= search.radius);
  return sortBy(matches, (dish) => {
    const sortValues: Record<string, number> = {
      best: -(dish.score * (1 - dish.distanceKm / (2 * search.radius)) + dish.boost),
      nearest: dish.distanceKm,
      cheapest: Number(dish.medianPrice),
      most_reviewed: -dish.reviewCount,
    };
    return sortValues[search.sort];
  });
}
