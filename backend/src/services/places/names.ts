import { normalizeDishName, splitWords } from '@platazo/contract';
import { isNearSpelling } from '../language/spelling';
import { isStopWord, stemWord, tokenize } from '../language/tokens';

/** Words that say what kind of place it is, not which one. */
const VENUE_TOKENS = new Set(
  tokenize(`asador bakery bar bistro bodega brasserie cafe cafeteria cantina casa cerveceria churreria coffee diner
    gastrobar grill heladeria marisqueria meson panaderia pasteleria pizzeria pub restaurant restaurante ristorante
    shop sidreria taberna taqueria tasca tavern trattoria`),
);

/** Drops the words that match `isIgnored`, unless that leaves none ("El Bar"). */
export function dropWords(words: string[], isIgnored: (word: string) => boolean): string[] {
  const remainingWords = words.filter((word) => !isIgnored(word));
  return remainingWords.length > 0 ? remainingWords : words;
}

export function listSearchWords(text: string): string[] {
  return dropWords(splitWords(text), isStopWord);
}

export function dropVenueWords(words: string[]): string[] {
  return dropWords(words, (word) => VENUE_TOKENS.has(stemWord(word)));
}

/** Two spellings of one town name ("A Coruña", "la coruna") have the same key. */
export function buildNameKey(name: string): string {
  return listSearchWords(name).join(' ');
}

/** Such a prefix matches a large part of a name index. */
export function isShortPrefix(word: string): boolean {
  return word.length < 3;
}

export function isVenuePrefix(word: string): boolean {
  return [...VENUE_TOKENS].some((token) => token.startsWith(stemWord(word)));
}

/** Returns a tsquery that needs every word, as a prefix or in the singular. Words hold no tsquery syntax. */
export function buildPrefixQuery(words: string[]): string {
  return words
    .map((word) => `('${word}':* | '${stemWord(word)}' | '${word.replace(/(?<=...)s$/, '')}')`)
    .join(' & ');
}

/** The name of a place, prepared for comparison. */
interface ComparableName {
  /** The stems of its distinctive words. */
  tokens: string[];
  venueTokens: string[];
  /** The whole name without spaces, so that "Bar Celona" equals "Barcelona". */
  joinedName: string;
}

export function parsePlaceName(name: string): ComparableName {
  const words = listSearchWords(name);
  if (words.length === 0) {
    const symbols = normalizeDishName(name);
    return { tokens: [symbols], venueTokens: [], joinedName: symbols };
  }
  return {
    tokens: dropVenueWords(words).map(stemWord),
    venueTokens: words.map(stemWord).filter((token) => VENUE_TOKENS.has(token)),
    joinedName: splitWords(name).join(''),
  };
}

const areNearSpellings = (first: string, second: string) =>
  isNearSpelling(first, second) || isNearSpelling(second, first);

function includesNearSpellings(tokens: string[], requiredTokens: string[]): boolean {
  return requiredTokens.every((required) => tokens.some((token) => areNearSpellings(token, required)));
}

function differOnlyInSpacing(first: ComparableName, second: ComparableName): boolean {
  return first.joinedName === second.joinedName || first.tokens.join('') === second.tokens.join('');
}

/** Whether to ask a member about a duplicate: one name has all the words of the other ("Botín", "Sobrino de Botín"). */
export function isSimilarPlaceName(first: ComparableName, second: ComparableName): boolean {
  return (
    differOnlyInSpacing(first, second) ||
    includesNearSpellings(first.tokens, second.tokens) ||
    includesNearSpellings(second.tokens, first.tokens)
  );
}

/** The stricter rule for imports, where nobody can be asked: "Café del Real" is not "Asador Real". */
export function isSamePlaceName(first: ComparableName, second: ComparableName): boolean {
  const hasSameWords =
    includesNearSpellings(first.tokens, second.tokens) && includesNearSpellings(second.tokens, first.tokens);
  const hasCompatibleVenueWords =
    includesNearSpellings(first.venueTokens, second.venueTokens) ||
    includesNearSpellings(second.venueTokens, first.venueTokens);
  return (hasSameWords || differOnlyInSpacing(first, second)) && hasCompatibleVenueWords;
}

/** Whether `dishName` completes `typedText`, is a near spelling of it, or is a shorter form of it. */
export function isDishNameSuggested(typedText: string, dishName: string): boolean {
  if (normalizeDishName(dishName).startsWith(normalizeDishName(typedText))) return true;
  const typedWords = listSearchWords(typedText);
  const dishWords = splitWords(dishName);
  const dishTokens = tokenize(dishName);
  if (typedWords.length === 0 || dishTokens.length === 0) return false;
  const matchesDishWord = (typedWord: string) =>
    dishWords.some((word) => word.startsWith(typedWord) || isNearSpelling(typedWord, word)) ||
    includesNearSpellings(dishTokens, [stemWord(typedWord)]);
  return typedWords.every(matchesDishWord) || includesNearSpellings(tokenize(typedText), dishTokens);
}
