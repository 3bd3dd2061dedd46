import { stripTypeScriptTypes } from 'node:module';

/** A jest transform that runs TypeScript exactly as Node does. */
export default { process: (source) => ({ code: stripTypeScriptTypes(source) }) };
