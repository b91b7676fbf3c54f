import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import type { Language } from '@platazo/contract';
import type { Translator } from '../context';
import { correctSource, correctTranslation, polishSentence } from './apertium/corrections';
import { applyGlossary } from './apertium/substitutions';
import { insertProxies } from './apertium/proxies';

const PROCESS_TIMEOUT_MS = 8000;
const MODE_BY_SOURCE_LANGUAGE: Record<Language, string> = { es: 'spa-eng', en: 'eng-spa' };

const SENTENCE = /\S.*?(?:[.!?…]+(?=\s)|$)/gm;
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

async function translateSentences(sentences: string[], sourceLanguage: Language): Promise<string[]> {
  const output = await runApertium(
    sentences.join(SENTENCE_SEPARATOR),
    MODE_BY_SOURCE_LANGUAGE[sourceLanguage],
  );
  const translations = output.split(SENTENCE_SEPARATOR);
  if (translations.length !== sentences.length) {
    throw new Error(`apertium returned ${translations.length} sentences for ${sentences.length}`);
  }
  return translations;
}

export function createApertiumTranslator(): Translator {
  return {
    async translate(request) {
      const { sourceLanguage, targetLanguage } = request;
      const proxies = insertProxies(applyGlossary(request), request);
      const sentences = (proxies.text.match(SENTENCE) ?? []).map((text) =>
        correctSource(text, sourceLanguage),
      );
      const translations = await translateSentences(sentences, sourceLanguage);
      const restored = proxies.restore(translations.map((text) => correctTranslation(text, targetLanguage)));
      return proxies.text.replace(SENTENCE, () => polishSentence(restored.shift() ?? '', targetLanguage));
    },
  };
}
