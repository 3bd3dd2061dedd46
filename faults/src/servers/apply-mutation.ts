import { readFileSync } from 'node:fs';
import { registerHooks } from 'node:module';
import { getMutation } from './mutations.ts';

// Preloaded with --import. It patches a copy of one module in memory, and changes no file.
const { moduleSpecifier, searchText, replacementText } = getMutation(process.env.MUTATION ?? '');
const moduleUrl = import.meta.resolve(moduleSpecifier);
const originalSource = readFileSync(new URL(moduleUrl), 'utf8');
if (!originalSource.includes(searchText)) {
  throw new Error(`${moduleSpecifier} does not contain "${searchText}": update mutations.ts`);
}
const source = originalSource.replaceAll(searchText, replacementText);

registerHooks({
  load(url, context, loadNext) {
    const result = loadNext(url, context);
    return url === moduleUrl ? { ...result, source } : result;
  },
});
