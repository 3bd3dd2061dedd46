import { globSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { TestEnvironment } from 'jest-environment-node';

const SOURCE_PATTERN = join(import.meta.dirname, '../../{domain,server,dev}/src/**/*.ts');

const sourcePaths = globSync(SOURCE_PATTERN).filter((path) => !path.endsWith('.test.ts'));

/** Gives `share-modules.ts` the worker's own module loader, whose cache outlives a test file. */
export default class WorkerEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    const isServerTest = readFileSync(context.testPath, 'utf8').includes('useTestServer');
    this.global.sharedModules = {
      paths: isServerTest ? sourcePaths : [],
      loadModule: createRequire(import.meta.url),
    };
  }
}
