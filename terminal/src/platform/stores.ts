import { createPersistentStore, createStore } from './store.ts';

export const credentialStore = createPersistentStore('fuel-card.terminal.credential');

export const languageStore = createPersistentStore('fuel-card.terminal.language');

/** Only the id is kept, so that after a reload the sale's status comes from the server. */
export const currentSaleIdStore = createPersistentStore('fuel-card.terminal.current-sale-id');

/** Whether the latest request got a definite answer. */
export const isReachableStore = createStore(true);
