import { splitWords, type Cuisine } from '@platazo/contract';
import { segmentByLexicon, type Concept, type Segment } from './lexicon';
import { tokenize } from './tokens';

// What follows these words is a garnish: "pollo al vino" is not a drink.
const GARNISH_START = / (?:a la|al|con|en|in|on|sobre|with) /;

/** These say what a dish is wherever it comes from: a Japanese cheesecake is a dessert. */
const COURSE_CUISINES = new Set<Cuisine>(['bakery', 'coffee', 'desserts', 'drinks', 'tasting_menu']);

function listConcepts(segments: Segment[], kind: Concept['kind']): Concept[] {
  return segments.flatMap(({ concepts }) => concepts.find((concept) => concept.kind === kind) ?? []);
}

function findDishCuisine(segments: Segment[]): Cuisine | undefined {
  const dishCuisine = listConcepts(segments, 'dish').find(({ cuisine }) => cuisine)?.cuisine;
  if (dishCuisine && COURSE_CUISINES.has(dishCuisine)) return dishCuisine;
  return (
    segments.find(({ cuisine }) => cuisine && cuisine !== 'seafood')?.cuisine ?? dishCuisine ?? undefined
  );
}

function findIngredientCuisine(segments: Segment[]): Cuisine | null {
  const cuisines = new Set(listConcepts(segments, 'ingredient').map(({ cuisine }) => cuisine));
  if (cuisines.has('seafood')) return 'seafood';
  const [cuisine = null] = cuisines;
  return cuisines.size === 1 ? cuisine : null;
}

/** Returns null when the lexicon knows nothing in `dishName` that points to a cuisine. */
export function suggestCuisine(dishName: string): Cuisine | null {
  const [mainPart = ''] = splitWords(dishName).join(' ').split(GARNISH_START);
  const mainSegments = segmentByLexicon(tokenize(mainPart));
  const mainCuisine = findDishCuisine(mainSegments) ?? findIngredientCuisine(mainSegments);
  if (mainCuisine) return mainCuisine;
  // "Pollo al curry" shows its cuisine only in the garnish.
  const cuisine = findDishCuisine(segmentByLexicon(tokenize(dishName)));
  return cuisine && !COURSE_CUISINES.has(cuisine) ? cuisine : null;
}
