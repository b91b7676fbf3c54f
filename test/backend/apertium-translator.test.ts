import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApertiumTranslator, isApertiumInstalled } from '@platazo/backend/adapters/apertium-translator';
import { CONCEPTS } from '@platazo/backend/services/language/lexicon';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

const translator = createApertiumTranslator();

function translateToEnglish(text: string, protectedNames: string[] = []) {
  return translator.translate({ text, sourceLanguage: 'es', targetLanguage: 'en', protectedNames });
}

function translateToSpanish(text: string, protectedNames: string[] = []) {
  return translator.translate({ text, sourceLanguage: 'en', targetLanguage: 'es', protectedNames });
}

describe.skipIf(!isApertiumInstalled())('with Apertium installed', () => {
  test.each([
    ['a dish name', 'Los tacos al pastor están de muerte', 'The tacos al pastor are to die for'],
    ['allergens', 'No lleva frutos secos ni lácteos.', 'It does not contain nuts or dairy.'],
    ['a false friend', 'El rape estaba soso', 'The monkfish was bland'],
    ['a word with a vulgar reading', 'Un pincho enorme', 'A huge pintxo'],
    ['a compound', 'Las croquetas de jamón', 'The ham croquettes'],
    ['the article before a vowel', 'Con una ostra', 'With an oyster'],
    ['missing accents', 'el salmon esta buenisimo', 'The salmon is really good'],
    ['a missing space', 'Con sésamo.Un poco seco', 'With sesame.A bit dry'],
    ['inverted punctuation', '¡Volveré!', "I'll be back!"],
    ['capitals', 'EL MEJOR PULPO', 'THE BEST OCTOPUS'],
  ])('translates %s to English', async (_description, text, expected) => {
    expect(await translateToEnglish(text)).toBe(expected);
  });

  test.each([
    ['allergens', "It doesn't contain nuts or dairy.", 'No contiene frutos secos ni lácteos.'],
    ['an excluded ingredient', 'A sesame-free bun', 'Un bollo sin sésamo'],
    ['a list of allergens', 'It contains egg/milk', 'Contiene huevo, leche'],
    ['a word with a vulgar reading', 'The pad thai was spicy', 'El pad thai estaba picante'],
    ['gender and number', 'The prawns were juicy and tender', 'Las gambas estaban jugosas y tiernas'],
    ['a lasting quality', 'The portions are huge', 'Las raciones son enormes'],
    ['a superlative', 'The best burger in town', 'La mejor hamburguesa de la ciudad'],
    ['an adjective of one noun', 'Vegan cheese and ham', 'Queso vegano y jamón'],
    ['the conjunction before "hi"', 'Cheese and figs', 'Queso e higos'],
    ['a quoted word', 'It contains ‘cheese’', 'Contiene "queso"'],
    ['an idiom before an article', 'Don’t skip the wings!', '¡No te pierdas las alitas de pollo!'],
  ])('translates %s to Spanish', async (_description, text, expected) => {
    expect(await translateToSpanish(text)).toBe(expected);
  });

  test('keeps dish and place names as the author typed them', async () => {
    const translation = await translateToEnglish('La ropa vieja en El Rincon Feliz', [
      'Ropa vieja',
      'El Rincón Feliz',
    ]);

    expect(translation).toBe('The ropa vieja in El Rincon Feliz');
  });

  test('keeps emoji and line breaks', async () => {
    const translation = await translateToSpanish('Crispy skin 👨‍🍳\nHuge portion.\n\nSpicy 🌶️🌶️');

    expect(translation).toBe('Piel crujiente 👨‍🍳\nRación enorme.\n\nPicante 🌶️🌶️');
  });

  test.each([
    'zqxa ZQXB zqx0',
    '@queso #pan https://example.test/pollo?con=arroz',
    '[1] ^$ <3 \\ {4} * $& $(5) `6`',
  ])('keeps %s unchanged', async (text) => {
    expect(await translateToEnglish(`Volveré, ${text}`)).toBe(`I'll be back, ${text}`);
  });

  test("does not take the author's own words for proxies", async () => {
    expect(await translateToEnglish('Un telescope, un telescopio y un pulpo')).toBe(
      'A telescope, a telescope and an octopus',
    );
  });

  test('translates every ingredient of the lexicon to a Spanish name of that ingredient', async () => {
    const ingredients = CONCEPTS.filter(
      ({ kind, terms }) => kind === 'ingredient' && !terms.en[0]?.isSearchOnly,
    );
    const sentences = ingredients.map(({ terms }) => `It contains ${terms.en[0]?.text}.`);

    const translations = (await translateToSpanish(sentences.join('\n'))).split('\n');

    expect(translations).toEqual(ingredients.map(({ terms }) => `Contiene ${terms.es[0]?.text}.`));
  });
});

describe('with a faulty apertium command', () => {
  /** Puts an `apertium` that runs `script` first on the PATH of the current test. */
  async function installFakeApertium(script: string) {
    const directory = await mkdtemp(path.join(tmpdir(), 'platazo-apertium-'));
    await writeFile(path.join(directory, 'apertium'), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
    vi.stubEnv('PATH', `${directory}${path.delimiter}${process.env.PATH}`);
    onTestFinished(async () => {
      vi.unstubAllEnvs();
      vi.useRealTimers();
      await rm(directory, { recursive: true });
    });
  }

  test('rejects with the error output of a failed command', async () => {
    await installFakeApertium('echo "Mode does not exist" >&2; exit 1');

    await expect(translateToEnglish('Hola')).rejects.toThrow('Mode does not exist');
  });

  test('rejects when the command loses a food word', async () => {
    await installFakeApertium('echo "It contains"');

    await expect(translateToEnglish('Lleva cacahuetes')).rejects.toThrow('dropped 1 proxy');
  });

  test('ends a command that hangs', async () => {
    await installFakeApertium('sleep 600');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

    const translation = translateToEnglish('Hola');
    vi.runAllTimers();

    await expect(translation).rejects.toThrow('SIGTERM');
  });

  test('is not installed without the English-Spanish pair', async () => {
    await installFakeApertium('echo "  fra-spa"');

    expect(isApertiumInstalled()).toBe(false);
  });
});
