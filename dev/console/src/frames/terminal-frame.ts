import { createApiClient } from '@fuel-card/client/api-client';
import { isRefusal } from '@fuel-card/domain/refusal';
import type { TerminalApi } from '@fuel-card/server/contract';
import { devApi } from '../api.ts';

// The terminal's own storage keys. It shares the console's origin.
const CREDENTIAL_KEY = 'fuel-card.terminal.credential';
const LANGUAGE_KEY = 'fuel-card.terminal.language';

async function isTerminalPaired(): Promise<boolean> {
  const credential = localStorage.getItem(CREDENTIAL_KEY);
  if (!credential) return false;
  const terminalApi = createApiClient<TerminalApi>({ baseUrl: '', getToken: () => credential });
  try {
    await terminalApi.request('GET /terminal/station');
    return true;
  } catch (error) {
    if (isRefusal(error, 'unauthenticated')) return false;
    throw error;
  }
}

/** Gives this browser a terminal that is ready to sell, unless it has one. Returns the app's URL. */
export async function pairTerminal(): Promise<string> {
  if (!(await isTerminalPaired())) {
    const { credential } = await devApi.request('POST /dev/terminals');
    localStorage.setItem(CREDENTIAL_KEY, credential);
    localStorage.setItem(LANGUAGE_KEY, 'en');
  }
  return '/terminal/';
}

export function pasteCode(frame: HTMLIFrameElement | null, code: string): void {
  if (!frame?.contentDocument) throw new Error('The terminal has not loaded. Reload this page.');
  const clipboardData = new DataTransfer();
  clipboardData.setData('text/plain', code);
  frame.scrollIntoView({ block: 'nearest' });
  frame.focus();
  frame.contentDocument.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
}
