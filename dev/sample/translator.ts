import type { Translator } from '@platazo/backend/context';
import { REVIEWS } from './reviews';

/** A stand-in for machines with no translation engine. It rejects any text that is not a sample note. */
export const sampleTranslator: Translator = {
  async translate({ text, targetLanguage }) {
    const note = REVIEWS.find((review) => review.note?.[review.author.language] === text)?.note;
    if (!note) throw new Error('The stand-in translator translates only the sample notes.');
    return note[targetLanguage];
  },
};
