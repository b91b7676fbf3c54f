import { splitWords, type Cuisine } from '@platazo/contract';
import { segmentByLexicon, type Concept, type Segment } from './lexicon';
import { tokenize } from './tokens';

// What follows these words is a garnish: "pollo al vino" is not a drink.
const GARNISH_START = / (?:a la|al|con|en|in|on|sobre|with) /;

/** These say what a dish is wherever it comes from: a Japanese cheesecake is a dessert. */
const COURSES = new Set<Cuisine | null>(['bakery', 'coffee', 'desserts', 'drinks', 'tasting_menu']);

function listCuisines(segments: Segment[], kind: Concept['kind']): (Cuisine | null)[] {
  return segments
    .flatMap(({ concepts }) => concepts.find((concept) => concept.kind === kind) ?? [])
    .map(({ cuisine }) => cuisine);
}

function isEnglish({ concepts, tokens }: Segment): boolean {
  return concepts.every(({ terms }) => terms.en.some((term) => term.tokens.join() === tokens.join()));
}

/** Returns the segments that start before the garnish, head noun first: "tarta de café", but "coffee cake". */
function listMainSegments(dishName: string, segments: Segment[]): Segment[] {
  const [mainPart = ''] = splitWords(dishName).join(' ').split(GARNISH_START);
  const mainTokenCount = tokenize(mainPart).length;
  const mainSegments = segments.filter(
    (_segment, index) => segments.slice(0, index).flatMap(({ tokens }) => tokens).length < mainTokenCount,
  );
  const isHeadLast = !mainPart.includes(' de ') && mainSegments.every(isEnglish);
  return isHeadLast ? mainSegments.reverse() : mainSegments;
}

function findDishCuisine(segments: Segment[]): Cuisine | null {
  const dishCuisine = listCuisines(segments, 'dish').find(Boolean) ?? null;
  if (COURSES.has(dishCuisine)) return dishCuisine;
  // "Marisco" names an ingredient more often than the cuisine.
  return segments.find(({ cuisine }) => cuisine && cuisine !== 'seafood')?.cuisine ?? dishCuisine;
}

/** Returns null when the lexicon knows nothing in `dishName` that points to a cuisine. */
export function suggestCuisine(dishName: string): Cuisine | null {
  const segments = segmentByLexicon(tokenize(dishName));
  const mainSegments = listMainSegments(dishName, segments);
  const dishCuisine = findDishCuisine(mainSegments);
  const ingredientCuisines = [...new Set(listCuisines(mainSegments, 'ingredient'))];

  // Beer-battered cod is not a drink, but a prawn taco is Mexican.
  if (ingredientCuisines.includes('seafood') && (!dishCuisine || COURSES.has(dishCuisine))) return 'seafood';
  if (dishCuisine) return dishCuisine;
  if (ingredientCuisines.length === 1 && ingredientCuisines[0]) return ingredientCuisines[0];

  // "Pollo al curry" shows its cuisine only in the garnish.
  const garnishCuisine = findDishCuisine(segments);
  return COURSES.has(garnishCuisine) ? null : garnishCuisine;
}
