import { en } from '@platazo/frontend/src/i18n/en';
import { es } from '@platazo/frontend/src/i18n/es';
import axe from 'axe-core';
import type { Page } from 'playwright-core';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { usePhones } from '../e2e/support/app';
import type { Phone } from '../e2e/support/phone';
import { useTestServer } from '../support/server';
import { createFixtures, SAMPLE_PACK_DIRECTORY, type Fixtures } from './fixtures';
import { SCENES, type Scene } from './scenes';

const TEXTS = { en, es };
const ANIMATION_TIME_MS = 700;
const MAP_RENDER_TIME_MS = 3000;
const UNTRANSLATED_PATTERN = new RegExp(`\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|\\{\\{|undefined|NaN`);

const server = useTestServer({ packDirectory: SAMPLE_PACK_DIRECTORY });
const openPhone = usePhones(server);
let fixtures: Fixtures;

beforeAll(async () => {
  fixtures = await createFixtures(server);
});
afterEach(() => fixtures.undoPublishing());

async function breakNetwork(phone: Phone, mode: Scene['network']) {
  await phone.page.route(`${server.url}/**`, (route) => mode === 'error' && route.abort());
  await phone.page.addInitScript(() => localStorage.removeItem('query-cache'));
  await phone.relaunch();
}

async function waitUntilSettled({ page, getByRole }: Phone, scene: Scene) {
  await getByRole('button').first().waitFor();
  await page.waitForTimeout(ANIMATION_TIME_MS);
  if (scene.network !== 'loading') await getByRole('progressbar').first().waitFor({ state: 'detached' });
  await page.waitForTimeout(
    (await page.locator('canvas:visible').count()) > 0 ? MAP_RENDER_TIME_MS : ANIMATION_TIME_MS,
  );
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
}

describe.each([
  ['en', 390],
  ['es', 390],
  ['en', 320],
  ['es', 320],
] as const)('%s-%i', (language, width) => {
  test.each(Object.entries(SCENES))('%s', async (name, scene) => {
    const { user = 'member', link, network, arrange, ...options } = scene;
    const member = user === 'guest' ? undefined : fixtures.members[user];
    const phone = await openPhone({
      ...options,
      member,
      path: link && fixtures.links[link],
      deviceLanguage: language,
      width,
      deviceScaleFactor: 2,
    });
    if (network) await breakNetwork(phone, network);

    await arrange?.(phone, TEXTS[language], fixtures);
    await waitUntilSettled(phone, scene);
    await phone.page.screenshot({ path: `screenshots/${language}-${width}/${name}.png` });

    expect(await phone.page.locator('#root').innerText()).not.toMatch(UNTRANSLATED_PATTERN);
    expect(await listSeriousViolations(phone.page)).toEqual([]);
  });
});
