import type { Browser, Locator } from 'playwright-core';
import { createClient } from '../../support/client';

const ACTION_TIMEOUT_MS = 30_000;
// Chromium logs these for any failed request, including the failures that tests cause on purpose.
const NETWORK_LOG_PATTERN = /Failed to load resource|WebSocket connection to|Failed to fetch/;

export interface PhoneOptions {
  /** Starts signed in. */
  member?: { token: string };
  /** Opens a link, such as `/s/dish/<id>`. */
  path?: string;
  /** Shows onboarding, which is otherwise skipped. */
  isFreshInstall?: boolean;
  deviceLanguage?: 'en' | 'es';
  deviceRegion?: string;
  width?: number;
  deviceScaleFactor?: number;
  location?: 'madrid' | 'browser' | 'denied';
  camera?: 'allowed' | 'denied';
}

async function buildStorage(
  apiUrl: string,
  { member, isFreshInstall, location = 'madrid', camera = 'allowed' }: PhoneOptions,
) {
  const entries: Record<string, string> = {
    'preview-settings': JSON.stringify({ apiUrl, location, camera }),
  };
  if (!isFreshInstall)
    entries.preferences = JSON.stringify({ hasSeenOnboarding: true, hasAskedForLocation: true });
  if (member) {
    entries['session-token'] = member.token;
    entries.account = JSON.stringify(await createClient(apiUrl, member.token).get('/me'));
  }
  return Object.entries(entries).map(([name, value]) => ({ name, value }));
}

/** Opens the preview in a phone-sized browser context of its own, which stands for one installation of the app. */
export async function createPhone(
  browser: Browser,
  { previewUrl, apiUrl }: { previewUrl: string; apiUrl: string },
  options: PhoneOptions,
) {
  const { path = '/', width = 390, deviceLanguage = 'en', deviceRegion = 'ES', deviceScaleFactor } = options;
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width, height: width < 360 ? 640 : 844 },
    deviceScaleFactor,
    hasTouch: true,
    locale: `${deviceLanguage}-${deviceRegion}`,
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: await buildStorage(apiUrl, options) }],
    },
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();

  const consoleErrors: string[] = [];
  page.on('pageerror', (error) => consoleErrors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
      consoleErrors.push(message.text());
  });

  // Chromium's own offline mode would also block the app's and the map's scripts, which a phone has installed.
  let isOffline = false;
  await page.addInitScript(() =>
    Object.defineProperty(navigator, 'onLine', { get: () => sessionStorage.isOffline !== 'true' }),
  );
  async function setOffline(value: boolean) {
    if (value && !isOffline)
      await context.route(
        (url) => url.origin === apiUrl && !url.pathname.endsWith('.mjs'),
        (route) => (isOffline ? route.abort() : route.fallback()),
      );
    isOffline = value;
    await page.evaluate((offline) => {
      sessionStorage.isOffline = offline;
      window.dispatchEvent(new Event(offline ? 'offline' : 'online'));
    }, value);
  }

  // Covered pages stay in the document, hidden from assistive technology as they are from the eye.
  const keepVisible = (locator: Locator) =>
    locator.filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));
  const getByRole = (role: Parameters<typeof page.getByRole>[0], name?: string | RegExp) =>
    page.getByRole(role, { name, exact: true });
  const getByText = (text: string | RegExp) => keepVisible(page.getByText(text)).first();

  await page.goto(path);
  return {
    page,
    context,
    consoleErrors,
    setOffline,
    getByRole,
    getByText,
    getByTestId: (testId: string) => keepVisible(page.getByTestId(testId)),
    tapButton: (name: string | RegExp) => getByRole('button', name).first().click(),
    tapText: (text: string | RegExp) => getByText(text).click(),
    tapTab: (name: string) => getByRole('tab', new RegExp(`${name}$`)).click(),
    fillField: (label: string, text: string) => getByRole('textbox', label).fill(text),
    /** The `expect` methods wait for their condition and fail the test on timeout. */
    expectRole: (...query: Parameters<typeof getByRole>) => getByRole(...query).waitFor(),
    expectText: (text: string | RegExp) => getByText(text).waitFor(),
    expectNoText: (text: string | RegExp) => getByText(text).waitFor({ state: 'detached' }),
    /** Waits until the offline cache, which is written at most once a second, holds `text`. */
    waitForSavedCopy: (text: string) =>
      page.waitForFunction((expected) => localStorage['query-cache']?.includes(expected), text),
    /** Closes the app and starts it again with its stored data. */
    relaunch: (launchPath = '/') => page.goto(launchPath),
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
