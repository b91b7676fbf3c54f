import type { Language } from '@platazo/contract';
import type { TranslationRequest } from '../../context';
import { segmentByLexicon } from '../../services/language/lexicon';
import { splitProtectedText } from '../../services/language/protected-text';
import { tokenize } from '../../services/language/tokens';
import { findGlossaryEntry, type GlossaryEntry } from './glossary-index';
import { isPlural } from '../../services/language/inflection';

/** A string is left to Apertium. */
type Piece = string | GlossaryEntry;

// Apertium reads the middle dot as a letter, as in Catalan.
const WORD = /([\p{L}\p{M}\p{N}·]+(?:['’]\p{L}+)*)/u;
const MAX_PHRASE_WORDS = 7;

/** Replaces the longest glossary phrases of `text`, from left to right. */
function replacePhrases(text: string, sourceLanguage: Language): Piece[] {
  // Words are at the odd indexes, and the text between them at the even ones.
  const chunks = text.split(WORD);
  const pieces: Piece[] = [];
  while (chunks.length > 0) {
    let length = Math.min(chunks.length, 2 * MAX_PHRASE_WORDS - 1);
    while (length > 1 && !findGlossaryEntry(chunks.slice(0, length).join(''), sourceLanguage)) length -= 1;
    const phrase = chunks.splice(0, length).join('');
    pieces.push(findGlossaryEntry(phrase, sourceLanguage) ?? phrase);
  }
  return pieces;
}

/** A name is a noun with the gender and number of its first food, if it has one. */
function describeName(name: string): GlossaryEntry {
  const concepts = segmentByLexicon(tokenize(name)).flatMap((segment) => segment.concepts);
  const gender = (concepts.find(({ kind }) => kind === 'dish') ?? concepts.find(({ gender }) => gender))
    ?.gender;
  return { role: gender ?? 'm', text: name, isPlural: Boolean(gender) && isPlural(name, 'es') };
}

function isFood(piece: Piece | undefined): piece is GlossaryEntry {
  return typeof piece === 'object' && piece.modifier !== undefined;
}

/** Turns "croquetas de jamón" into "ham croquettes", where Apertium would give "croquettes of ham". */
function joinEnglishCompounds(pieces: Piece[]): Piece[] {
  const joinedPieces: Piece[] = [];
  for (const piece of pieces) {
    const [head, ...link] = joinedPieces.slice(-4);
    if (isFood(piece) && isFood(head) && link.join('').toLowerCase() === ' de ') {
      joinedPieces.splice(-4, 4, { ...head, text: `${piece.modifier} ${head.text}` });
    } else {
      joinedPieces.push(piece);
    }
  }
  return joinedPieces;
}

/** Splits the text of `request` into what Apertium translates and what the glossary has translated. */
export function applyGlossary({ text, sourceLanguage, protectedNames }: TranslationRequest): Piece[] {
  const pieces = splitProtectedText(text, protectedNames).flatMap((part): Piece[] => {
    if (part.kind === 'plain') return replacePhrases(part.text, sourceLanguage);
    return [
      part.kind === 'name' ? describeName(part.text) : { role: 'phrase', text: part.text, isPlural: false },
    ];
  });
  return sourceLanguage === 'es' ? joinEnglishCompounds(pieces) : pieces;
}
