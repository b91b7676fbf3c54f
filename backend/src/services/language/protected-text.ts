interface TextPart {
  text: string;
  /** A translation keeps `name` and `literal` parts unchanged. */
  kind: 'plain' | 'name' | 'literal';
}

/** Starts the made-up words that stand for protected text, which an engine passes through as unknown. */
export const PLACEHOLDER_PREFIX = 'zqx';

const ACCENT = '[\\u0300-\\u036f]';
const WORD_CHARACTER = '[\\p{L}\\p{N}\\p{M}_]';

// Links, mail addresses, mentions, hashtags, and the author's own words that look like placeholders.
const LITERAL_PATTERN = [
  '(?:https?://|www\\.)\\S*[\\w/]',
  '[\\w-]+\\.(?:com|net|org)',
  '[\\w.+-]+@[\\w.-]*\\w',
  `[@#]${WORD_CHARACTER}+`,
  `${PLACEHOLDER_PREFIX}${WORD_CHARACTER}*`,
].join('|');
const LITERAL = new RegExp(`^(?:${LITERAL_PATTERN})$`, 'iu');

/** Matches `name` in decomposed text with any accents and punctuation. Empty when `name` has no word. */
function buildNamePattern(name: string): string {
  const words = name
    .normalize('NFD')
    .replace(new RegExp(`${ACCENT}|['’]`, 'g'), '')
    .match(new RegExp(`${WORD_CHARACTER}+`, 'gu'));
  return (words ?? []).map((word) => `${[...word].join(`${ACCENT}*['’]?`)}${ACCENT}*`).join('[ &,./-]+');
}

/** Splits `text` into parts that join to `text` again. */
export function splitProtectedText(text: string, protectedNames: string[]): TextPart[] {
  const namePatterns = protectedNames
    .map(buildNamePattern)
    .filter((pattern) => pattern !== '')
    .sort((first, second) => second.length - first.length);
  const alternatives = [LITERAL_PATTERN, ...namePatterns].join('|');
  return text
    .normalize('NFD')
    .split(new RegExp(`(?<![\\p{L}\\p{N}]${ACCENT}?)(${alternatives})(?!${WORD_CHARACTER})`, 'iu'))
    .map((part, index) => {
      // split() puts the captured separators at the odd indexes.
      const protectedKind = LITERAL.test(part) ? 'literal' : 'name';
      return { text: part.normalize('NFC'), kind: index % 2 === 1 ? protectedKind : 'plain' };
    });
}
