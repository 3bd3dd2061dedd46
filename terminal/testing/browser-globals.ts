/** As in a browser, each item is an own property. */
const STORAGE_METHODS = {
  getItem(key) {
    return this[key] ?? null;
  },
  setItem(key, value) {
    this[key] = value;
  },
  removeItem(key) {
    Reflect.deleteProperty(this, key);
  },
};

/** Call before importing the terminal's modules, which read these globals as they load. */
export function installBrowserGlobals(storedItems, fetch) {
  const localStorage = Object.assign(Object.create(STORAGE_METHODS), storedItems);
  Object.assign(globalThis, { localStorage, fetch, location: { origin: 'http://api.test' } });
}
