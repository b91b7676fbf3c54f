import { foldText, splitWords, type Language } from '@platazo/contract';
import { GLOSSARY_ROWS, isAdjective, listForms } from './glossary';
import { CONCEPTS } from './lexicon';

type WordSets = Record<Language, Set<string>>;

// Words that both languages have (no, me, son, come, has) are left out.
const COMMON_WORDS: Record<Language, string> = {
  es: `ahora algo allí antes aquí así aunque barrio bastante bien buen cada calidad cantidad casi comer comida como
    cuando demasiado dentro desde diez donde encanta encantó eran es esa ese eso esta está estaba estaban están estas
    este esto estos estuvo falta fue fuera gracias gran gusta gustó ha había hace hacen hasta hay hoy jaja jajaja
    le lleva llevan lo locura luego madre mal mala malo maravilla más mejor mejores menos merece mi mis mola mucha
    mucho muerte muy nada ni nos nunca ñam otra otro para pasada pedí pedimos pedir pena peor pero pica poco por porque
    precio probado probar puede q que ración recomendado recomiendo repetir repetiré repito sabe sabor se seguro
    ser si siempre sitio también tan tanto tiene tienen toda todas todo todos un una unas unos vale vaya verdad
    vez vida viene volver volveré volveremos xq ya yo`,
  en: `about after again all also always an another any are as at back be because been best better big bit but by
    came can can't could definitely did didn't do does doesn't don't eat enough even ever every everything for from
    get go got had have here how i'd i'll i'm i've if is isn't it it's just like little love loved made more most
    much must my need needs never not nothing one only or order ordered our out portion pretty price quite really
    recommend recommended should slaps small so some still such taste tasted tastes than that the their them there
    these they they're this tho though time too tried try up very was wasn't way we well were what when which
    will worst worth would you your yum`,
};

// These occur in dish names, so they say little about the sentence around the name.
const MENU_CONNECTORS: Record<Language, string> = {
  es: 'al con de del el en la las los sin y',
  en: 'and in of on with without',
};

const TYPICAL_SPELLINGS: Record<Language, RegExp> = {
  es: /[¿¡]|(?:isim[oa]s?|[a-z]{3}mente)\b/g,
  en: /[a-z]{2}(?:[cdenst]ly|[au]lly|ful|less|ness)\b/g,
};

// One foreign food word is often a loan: "Cheesecake!" is also Spanish.
const MIN_MENU_WORD_MARGIN = 2;

function listSentenceWords(language: Language): string[] {
  const tastingWords = GLOSSARY_ROWS.filter(({ role }) => isAdjective(role)).flatMap((row) =>
    row[language].filter((term) => !/[ -]/.test(term)).flatMap((term) => listForms(term, row.role, language)),
  );
  // Loans that both languages use.
  return [COMMON_WORDS[language], ...tastingWords, 'light meh ok regular terrible top veggie'];
}

function listMenuWords(language: Language): string[] {
  return CONCEPTS.flatMap(({ gender, terms }) =>
    terms[language].flatMap(({ text }) =>
      text.includes(' ') ? [] : listForms(text, gender ?? 'state', language),
    ),
  ).concat(MENU_CONNECTORS[language]);
}

function buildWordSets(listWords: (language: Language) => string[]): WordSets {
  return {
    es: new Set(listWords('es').flatMap(splitWords)),
    en: new Set(listWords('en').flatMap(splitWords)),
  };
}

const SENTENCE_WORDS = buildWordSets(listSentenceWords);
const MENU_WORDS = buildWordSets(listMenuWords);

/** Positive for Spanish, negative for English. */
function scoreWords(words: string[], { es, en }: WordSets): number {
  return words.filter((word) => es.has(word)).length - words.filter((word) => en.has(word)).length;
}

function countTypicalSpellings(text: string, language: Language): number {
  return foldText(text).match(TYPICAL_SPELLINGS[language])?.length ?? 0;
}

/**
 * Returns null when the text does not show its language. Food words count only when nothing else decides,
 * because an English note about "tortilla de patatas" is still English.
 */
export function detectLanguage(text: string): Language | null {
  const words = splitWords(text);
  const sentenceScore =
    scoreWords(words, SENTENCE_WORDS) + countTypicalSpellings(text, 'es') - countTypicalSpellings(text, 'en');
  if (sentenceScore !== 0) return sentenceScore > 0 ? 'es' : 'en';
  const menuScore = scoreWords(words, MENU_WORDS);
  if (Math.abs(menuScore) < MIN_MENU_WORD_MARGIN) return null;
  return menuScore > 0 ? 'es' : 'en';
}
