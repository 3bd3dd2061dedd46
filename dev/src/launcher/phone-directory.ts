/** The Expo project that runs the phone app in a browser. */
export const PHONE_DIRECTORY = new URL('../../phone/', import.meta.url);
