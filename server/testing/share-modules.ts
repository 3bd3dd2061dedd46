import { jest } from '@jest/globals';

// jest loads each module again for every test file, which for the server costs more than the tests
// do. So a file that calls useTestServer gets the real modules as Node loaded them, once per worker.
// They run outside jest's sandbox: its fake timers, process.env and coverage do not reach them.
const { paths, loadModule } = globalThis.sharedModules;
for (const path of paths) jest.unstable_mockModule(path, () => loadModule(path));
