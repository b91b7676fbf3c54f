import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import type { Language } from '@platazo/contract';
import type { TranslationRequest, Translator } from '../context';
import { correctSource, correctTranslation, correctSpelling } from './apertium/corrections';
import { insertProxies } from './apertium/proxies';
import { applyGlossary } from './apertium/substitutions';

const PROCESS_TIMEOUT_MS = 8000;
const MODE_BY_SOURCE_LANGUAGE: Record<Language, string> = { es: 'spa-eng', en: 'eng-spa' };

// Ends at punctuation, at an emoji or with its line.
const SENTENCE = /\S.*?(?:[.!?…](?=[\s\p{L}])|\p{Extended_Pictographic}[^\s\p{L}]*|$)/gmu;
// Apertium ends a sentence at a blank line and never moves words across one.
const SENTENCE_SEPARATOR = '\n\n';

/** True when the `apertium` command and its English-Spanish language pair are installed. */
export function isApertiumInstalled(): boolean {
  const { status, stdout } = spawnSync('apertium', ['-l'], { encoding: 'utf8' });
  const installedModes = status === 0 ? stdout.split(/\s+/) : [];
  return Object.values(MODE_BY_SOURCE_LANGUAGE).every((mode) => installedModes.includes(mode));
}

async function runApertium(input: string, mode: string): Promise<string> {
  // Apertium reopens /dev/stdin, which silently reads nothing from Node's socket; `cat` gives it a real pipe.
  const child = spawn('sh', ['-c', 'cat | apertium -u "$0"', mode], {
    env: { PATH: process.env.PATH, LC_ALL: 'C.UTF-8' },
    // Its own process group, so that the timeout ends every stage of the pipeline.
    detached: true,
  });
  const timer = setTimeout(() => child.pid && process.kill(-child.pid), PROCESS_TIMEOUT_MS);
  child.on('exit', () => clearTimeout(timer));
  // A process that ends before reading its input causes EPIPE here; its exit code reports the failure.
  child.stdin.on('error', () => undefined).end(input);

  const [output, errorOutput, [exitCode, signal]] = await Promise.all([
    readText(child.stdout),
    readText(child.stderr),
    once(child, 'close'),
  ]);
  if (exitCode !== 0) throw new Error(`apertium ${mode} ended with ${signal ?? exitCode}: ${errorOutput}`);
  return output;
}

async function translateSentences(
  sentences: string[],
  { sourceLanguage, targetLanguage }: TranslationRequest,
): Promise<string[]> {
  const sources = sentences.map((sentence) => correctSource(sentence, sourceLanguage));
  const output = await runApertium(sources.join(SENTENCE_SEPARATOR), MODE_BY_SOURCE_LANGUAGE[sourceLanguage]);
  const translations = output.split(SENTENCE_SEPARATOR);
  if (translations.length !== sources.length) {
    throw new Error(`apertium returned ${translations.length} sentences for ${sources.length}`);
  }
  return sources.map((source, index) =>
    correctTranslation(translations[index] ?? '', source, targetLanguage),
  );
}

/** Apertium handles the grammar, and our glossary the food words and idioms. See docs/translation.md. */
export function createApertiumTranslator(): Translator {
  return {
    async translate(request) {
      const { text, restoreProxies } = insertProxies(applyGlossary(request), request);
      const sentences = restoreProxies(await translateSentences(text.match(SENTENCE) ?? [], request));
      const translation = text.replace(SENTENCE, () =>
        correctSpelling(sentences.shift() ?? '', request.targetLanguage),
      );
      return /\p{Ll}/u.test(request.text) ? translation : translation.toUpperCase();
    },
  };
}
