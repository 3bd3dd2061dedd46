import { createStation } from '@fuel-card/server/testing/fixtures';
import { expect, type Page } from '@playwright/test';
import { createTerminal } from './api-fixtures.ts';

export const TERMINAL_VIEWPORT = { width: 360, height: 640 };

/** A ready terminal at a new station, so that it sees no other test's sales. */
export async function createStationTerminal(server, stationFields = {}) {
  return createTerminal(server, (await createStation(server, stationFields)).id);
}

/** Drives the terminal app in English. */
export function createTerminalDriver(page: Page) {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getHeading = (name: string | RegExp) => page.getByRole('heading', { name, exact: true });
  const pressButton = (name: string | RegExp) => getButton(name).click();

  /** Types a token or a short code as a keyboard-style scanner does, with no field focused. */
  async function scanCode(code: string) {
    await expect(getHeading('Scan the QR code')).toBeVisible();
    await page.keyboard.type(`${code}\n`);
  }

  return {
    page,
    getButton,
    getHeading,
    pressButton,
    scanCode,
    openTab: (name: string) => page.getByRole('link', { name }).click(),
    expectHeading: (name: string | RegExp) => expect(getHeading(name)).toBeVisible(),
    expectText: (text: string | RegExp) => expect(page.getByRole('main')).toContainText(text),

    async enterPin(pin: string) {
      for (const digit of pin) await pressButton(digit);
    },

    /** Turns on a camera that sees the PNG `image`. */
    async scanImage(image: Buffer) {
      await page.evaluate(async (base64) => {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        const bitmap = await createImageBitmap(new Blob([bytes]));
        const { width, height } = bitmap;
        navigator.mediaDevices.getUserMedia = async () => {
          // Only the next opening of the camera sees the image.
          delete navigator.mediaDevices.getUserMedia;
          const canvas = Object.assign(document.createElement('canvas'), { width, height });
          const stream = canvas.captureStream();
          canvas.getContext('2d').drawImage(bitmap, 0, 0);
          return stream;
        };
      }, image.toString('base64'));
      await pressButton('Turn the camera on');
    },

    async requestPayment(amount: string, fuel = 'Diesel') {
      await page.getByRole('radio', { name: fuel }).check();
      await page.getByLabel('Amount').fill(amount);
      await pressButton('Request payment');
    },

    async requestFill(fuel = 'Diesel') {
      await page.getByRole('radio', { name: fuel }).check();
      await pressButton('Fill the tank');
    },

    async chargeFill(amount: string) {
      await expect(getButton('Charge')).toBeVisible();
      await page.getByLabel('Amount').fill(amount);
      await pressButton('Charge');
      await pressButton(/^Charge .+UV$/);
    },
  };
}

/** Opens the terminal app in `page`, already paired with `credential`. */
export async function openTerminal(page: Page, terminalUrl: string, { credential }) {
  // Any page of the origin can write its storage, and this one loads no script.
  await page.goto(new URL('/health', terminalUrl).href);
  await page.evaluate(
    (value) => localStorage.setItem('fuel-card.terminal.credential', value),
    credential,
  );
  await page.goto(terminalUrl);
  return createTerminalDriver(page);
}
