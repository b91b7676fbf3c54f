export const LANGUAGES = ['es', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** Ascending order. */
export const VERDICTS = ['good', 'very_good', 'perfect'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const DIET_TAGS = ['gluten_free', 'vegetarian', 'vegan', 'halal'] as const;
export type DietTag = (typeof DIET_TAGS)[number];

export const PORTIONS = ['tapa', 'half', 'full', 'per_person'] as const;
export type Portion = (typeof PORTIONS)[number];

export const CUISINES = [
  'tapas',
  'spanish',
  'italian',
  'japanese',
  'mexican',
  'chinese',
  'american',
  'indian',
  'thai',
  'vietnamese',
  'korean',
  'middle_eastern',
  'mediterranean',
  'french',
  'peruvian',
  'argentinian',
  'latin_american',
  'african',
  'seafood',
  'breakfast',
  'bakery',
  'desserts',
  'coffee',
  'drinks',
  'tasting_menu',
  'other',
] as const;
export type Cuisine = (typeof CUISINES)[number];
