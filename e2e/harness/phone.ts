import { PIN_LENGTH } from '@fuel-card/domain/pin';
import { PIN, readSmsCode } from '@fuel-card/server/testing/fixtures';
import type { Page } from '@playwright/test';
import { expectAccessible } from './accessibility.ts';
import { createDeviceSession } from './api-fixtures.ts';
import { injectSession, readQueryCache } from './phone-storage.ts';
import { saveScreenshot } from './screenshots.ts';
import { test as baseTest, expect } from './test.ts';

export { expect };

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** For `test.use`: the hardest case for a layout. Give the holder `language: 'fr'` too. */
export const SMALL_FRENCH_DARK_PHONE = {
  viewport: { width: 320, height: 568 },
  locale: 'fr-FR',
  colorScheme: 'dark',
} as const;

export type Phone = ReturnType<typeof createPhoneDriver>;

/** Runs in the page. An answer that arrived after `offline` would put the app back online. */
function abortRequestsWhenOffline(apiUrl: string) {
  const sendRequest = window.fetch;
  let connection = new AbortController();
  addEventListener('offline', () => {
    connection.abort(new TypeError('Failed to fetch'));
    connection = new AbortController();
  });
  window.fetch = (url, options) => {
    if (!String(url).startsWith(`${apiUrl}/`)) return sendRequest(url, options);
    const signal = AbortSignal.any([connection.signal, options?.signal].filter(Boolean));
    return sendRequest(url, { ...options, signal });
  };
}

/** Drives the phone app in `page`, in either language. A second phone needs its own context. */
export function createPhoneDriver(page: Page, { server, phoneUrl }) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  // Screens lower in the stack, and those behind the lock, stay in the document, hidden.
  const getByTestId = (testId: string) => page.getByTestId(testId).filter({ visible: true });

  const phone = {
    page,
    balance: getByTestId('balance'),
    receipt: getByTestId('receipt'),
    sheet: page.getByRole('dialog'),
    getButton,
    getByTestId,
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    getField: (name: string | RegExp) => page.getByRole('textbox', { name }),
    pressButton: (name: string | RegExp) => getButton(name).click(),

    /** Starts the app, or restarts it as after a kill. `settings` become query parameters. */
    async openApp(path = '/', settings: Record<string, string> = {}) {
      const url = new URL(path, phoneUrl);
      for (const [name, value] of Object.entries({ apiUrl: server.url, ...settings })) {
        url.searchParams.set(name, value);
      }
      const initScript = await page.addInitScript(abortRequestsWhenOffline, server.url);
      await page.goto(url.href);
      await initScript.dispose();
    },

    /** The click on the first digit of each PIN waits for the pad. The keyboard types the rest. */
    async typePin(digits = PIN) {
      for (let index = 0; index < digits.length; index += PIN_LENGTH) {
        await phone.pressButton(digits[index]);
        await page.keyboard.type(digits.slice(index + 1, index + PIN_LENGTH));
      }
    },

    /** From Welcome, proves `phoneNumber` with its SMS code. */
    async verifyPhoneNumber(phoneNumber: string) {
      // Clears the resend delay left by a sign-up through the API.
      await server.database('smsCodes').where({ phone: phoneNumber }).delete();
      await phone.getField(/Mobile number|Numéro de mobile/).fill(phoneNumber);
      await phone.pressButton(/Get my code|Recevoir mon code/);
      const codeField = phone.getField(/SMS/);
      await codeField.waitFor();
      await codeField.fill(await readSmsCode(server, phoneNumber));
    },

    /** Signs `holder` in through the API, then opens the app and unlocks it. Ends on Home. */
    async signIn(holder, settings?: Record<string, string>) {
      const token = await createDeviceSession(server, holder, 'Browser');
      const initScript = await injectSession(page, token);
      await phone.openApp('/', settings);
      await initScript.dispose();
      await phone.typePin();
      await expect(phone.balance).toBeVisible();
    },

    /** Waits until the query cache on the phone holds `text`. Saving it is throttled. */
    async waitForCachedText(text: string) {
      await expect.poll(() => readQueryCache(page)).toContain(text);
    },

    /** Airplane mode. Unlike `context.setOffline`, it lets the app's own files load again. */
    async setOffline(isOffline: boolean) {
      const apiPattern = `${server.url}/**`;
      if (isOffline) await page.route(apiPattern, (route) => route.abort('internetdisconnected'));
      else await page.unroute(apiPattern);
      await page.evaluate(
        (type) => dispatchEvent(new Event(type)),
        isOffline ? 'offline' : 'online',
      );
    },

    async tapPush(data: { noticeId?: string; transactionId?: string; link?: string }) {
      await page.evaluate((message) => postMessage(message), { type: 'open-push', data });
    },

    /** Runs axe on the screen, and saves its screenshot if `SCREENSHOT_DIRECTORY` is set. */
    async auditScreen(name: string) {
      await page.evaluate(() => {
        const isFinite = (animation) => animation.effect.getTiming().iterations !== Infinity;
        for (const animation of document.getAnimations().filter(isFinite)) animation.finish();
        // A modal gets its role on `animationend`, which is dispatched with the next frame.
        return new Promise(requestAnimationFrame);
      });
      await saveScreenshot(page, name);
      await expectAccessible(page);
    },
  };
  return phone;
}

/** Adds the `phone` fixture. A test fails if the app throws an uncaught error. */
export const test = baseTest.extend<{ phone: Phone }>({
  viewport: PHONE_VIEWPORT,
  async phone({ page, server, phoneUrl }, use) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(createPhoneDriver(page, { server, phoneUrl }));
    expect(uncaughtErrors).toEqual([]);
  },
});
