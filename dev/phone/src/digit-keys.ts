import { findTopmostElement } from './topmost-element.ts';

/** Lets a computer's keyboard press the keys of the PIN pad. */
export function forwardDigitKeys(): void {
  addEventListener('keydown', ({ key, target }) => {
    if (!/^\d$/.test(key) || target instanceof HTMLInputElement) return;
    const padKey = findTopmostElement(`button[aria-label="${key}"]`);
    if (padKey instanceof HTMLElement) padKey.click();
  });
}
