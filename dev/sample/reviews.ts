import { VERDICTS, type LocalizedText, type Verdict } from '@platazo/contract';
import partition from 'lodash/partition.js';
import {
  DISHES,
  MEMBERS,
  NOTE_ENDINGS,
  NOTES,
  SCRIPTED_REVIEWS,
  type SampleDish,
  type SampleMember,
} from './content';
import { createRandom, type Random } from './random';

export interface SampleReview {
  key: string;
  dish: SampleDish;
  author: SampleMember;
  verdict: Verdict;
  price: number;
  note: LocalizedText | null;
  ageMinutes: number;
  likedBy: SampleMember[];
}

const MINUTES_PER_DAY = 24 * 60;
// Generated reviews are older than the scripted ones that open the feed.
const MIN_AGE_MINUTES = 200;
const ACTIVE_MEMBERS = MEMBERS.filter((member) => member.reviewWeight > 0);

function findScriptedReview(dish: SampleDish, author: SampleMember) {
  return SCRIPTED_REVIEWS.find((review) => review.dish === dish.key && review.author === author.key);
}

function matchesDiet({ recipe: { dietTags } }: SampleDish, { dietPrefs }: SampleMember): boolean {
  return dietPrefs.every(
    (tag) => dietTags.includes(tag) || (tag === 'vegetarian' && dietTags.includes('vegan')),
  );
}

function chooseAuthors(random: Random, dish: SampleDish): SampleMember[] {
  const requiredAuthors = MEMBERS.filter(
    (member) => member.podium.includes(dish.key) || findScriptedReview(dish, member),
  );
  const candidates = random.shuffleItems(
    ACTIVE_MEMBERS.filter((member) => matchesDiet(dish, member)),
    (member) => member.reviewWeight,
  );
  return [...new Set([...requiredAuthors, ...candidates])].slice(0, dish.reviewCount);
}

function chooseVerdict(random: Random, dish: SampleDish, author: SampleMember): Verdict {
  if (author.podium.includes(dish.key)) return 'perfect';
  if (random.getBoolean(0.65)) return dish.usualVerdict;
  return random.getBoolean(0.3) ? 'very_good' : random.pickItem(VERDICTS);
}

function choosePrice(random: Random, { price }: SampleDish): number {
  if (random.getBoolean(0.6)) return price;
  const stepsPerEuro = price < 8 ? 10 : 2;
  return Math.round(price * random.getNumber(0.9, 1.1) * stepsPerEuro) / stepsPerEuro;
}

/** The sentences that no review of `dish` has used yet, by tone. */
function createSentencePool(random: Random, dish: SampleDish) {
  const sentences = random.shuffleItems(NOTES.filter((note) => note.topic === dish.recipe.noteTopic));
  const [positive, mixed] = partition(sentences, (sentence) => sentence.tone === 'positive');
  return { positive, mixed };
}

type SentencePool = ReturnType<typeof createSentencePool>;

function composeNote(random: Random, verdict: Verdict, sentencePool: SentencePool): LocalizedText | null {
  const sentence = sentencePool[verdict === 'good' ? 'mixed' : 'positive'].pop();
  if (!sentence) return null;
  if (random.getBoolean(0.35)) return sentence;
  const ending = random.pickItem(NOTE_ENDINGS.filter((candidate) => candidate.verdict === verdict));
  return { es: `${sentence.es} ${ending.es}`, en: `${sentence.en} ${ending.en}` };
}

function chooseLikers(random: Random, author: SampleMember, probability: number): SampleMember[] {
  if (!ACTIVE_MEMBERS.includes(author)) return [];
  return ACTIVE_MEMBERS.filter((member) => member !== author && random.getBoolean(probability));
}

function generateReview(dish: SampleDish, author: SampleMember, sentencePool: SentencePool): SampleReview {
  const key = `${dish.key}/${author.key}`;
  const random = createRandom(key);
  const scriptedReview = findScriptedReview(dish, author);
  if (scriptedReview) {
    const { verdict, ageMinutes, es, en } = scriptedReview;
    const likedBy = chooseLikers(random, author, 0.75);
    return { key, dish, author, verdict, price: dish.price, note: { es, en }, ageMinutes, likedBy };
  }

  const verdict = chooseVerdict(random, dish, author);
  const maxAgeDays = random.pickItem([2, 7, 7, 30, 30, 90, 90, 180, 180, 180, 180, 180]);
  return {
    key,
    dish,
    author,
    verdict,
    price: choosePrice(random, dish),
    note: composeNote(random, verdict, sentencePool),
    ageMinutes: Math.round(random.getNumber(MIN_AGE_MINUTES, maxAgeDays * MINUTES_PER_DAY)),
    likedBy: chooseLikers(random, author, maxAgeDays <= 7 ? 0.25 : 0.07),
  };
}

export const REVIEWS = DISHES.flatMap((dish) => {
  const random = createRandom(dish.key);
  const sentencePool = createSentencePool(random, dish);
  return chooseAuthors(random, dish).map((author) => generateReview(dish, author, sentencePool));
});
