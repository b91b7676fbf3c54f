import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, beforeEach, expect, inject } from 'vitest';
import { startTestServer, type TestServer } from '../../support/server';
import { launchChromium } from './chromium';
import { createPhone, type Phone, type PhoneOptions } from './phone';

/** Where the preview places the phone. */
export const PHONE_POSITION = { lat: 40.4215, lng: -3.7035 };

/** Runs one browser for the enclosing file. A console error in any phone fails its test. */
export function usePhones(server: TestServer) {
  const phones: Phone[] = [];
  let browser: Browser;

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterAll(() => browser.close());

  afterEach(async ({ task }) => {
    const usedPhones = phones.splice(0);
    for (const [index, phone] of usedPhones.entries()) {
      const fileName = `${task.name.replace(/\W+/g, '-')}-${index}.png`;
      if (task.result?.state === 'fail')
        await phone.page.screenshot({ path: `screenshots/failures/${fileName}` });
      await phone.context.close();
    }
    expect(usedPhones.flatMap((phone) => phone.consoleErrors)).toEqual([]);
  });

  async function openPhone(options: PhoneOptions = {}): Promise<Phone> {
    const phone = await createPhone(
      browser,
      { previewUrl: inject('previewUrl'), apiUrl: server.url },
      options,
    );
    phones.push(phone);
    return phone;
  }

  return openPhone;
}

/** Gives every test of the enclosing file an empty server. */
export function useApp(serverOptions?: Record<string, any>) {
  const server = {} as TestServer;
  beforeEach(async () => {
    Object.assign(server, await startTestServer(serverOptions));
  });
  afterEach(() => server.close());
  return { server, openPhone: usePhones(server) };
}
