import { once } from 'node:events';
import { createServer } from 'node:net';
import { describe, expect, test } from '@jest/globals';
import { startFakePostgres } from '../../testing/fake-postgres.ts';
import { startScript } from '../../testing/scripts.ts';
import { findChromium } from './chromium.ts';
import { requireFreePort } from './port.ts';
import { createDatabaseIfMissing, requireCreateDatabasePrivilege } from './postgres.ts';

async function expectOneLineFailure(script, pattern) {
  expect(await script.waitForExit()).toEqual({
    exitCode: 1,
    lines: [expect.stringMatching(pattern)],
  });
}

function expectDiagnosis(promise, pattern) {
  return expect(promise).rejects.toMatchObject({
    name: 'ConfigError',
    message: expect.stringMatching(pattern),
  });
}

describe('Node.js', () => {
  function checkNodeVersion(version) {
    const source = `Object.defineProperty(process.versions, 'node', { value: '${version}' })`;
    return startScript('check-node.js', {}, ['--import', `data:text/javascript,${source}`]);
  }

  test.each(['20.20.2', '24.9.0'])(
    '%s gets one line that names the version to install',
    (version) =>
      expectOneLineFailure(checkNodeVersion(version), /too old: install 24\.\d+ or later/),
  );

  test('a later major version passes', async () => {
    expect((await checkNodeVersion('26.0.0').waitForExit()).exitCode).toBe(0);
  });
});

describe('ports', () => {
  test.each(['PORT', 'PHONE_PORT'])(
    'a busy %s gets one line that names the setting',
    async (settingName) => {
      const server = createServer().listen(0, '127.0.0.1').unref();
      await once(server, 'listening');
      const { port } = server.address();

      const script = startScript('dev.ts', { [settingName]: String(port) });

      await expectOneLineFailure(
        script,
        `Port ${port} is in use.* set ${settingName} to a free port`,
      );
    },
  );
});

describe('Chromium', () => {
  test('a missing Chromium gets one line that says how to install it', () => {
    const script = startScript('check-test-prerequisites.ts', {
      CHROMIUM_PATH: '/missing/chromium',
    });
    return expectOneLineFailure(script, /no Chromium at \/missing\/chromium.*apt install chromium/);
  });

  test('CHROMIUM_PATH takes precedence over PATH', () => {
    expect(findChromium({ ...process.env, CHROMIUM_PATH: process.execPath })).toBe(
      process.execPath,
    );
  });
});

describe('PostgreSQL', () => {
  test('an unreachable server gets one line that names its address', async () => {
    const port = await requireFreePort({ host: '127.0.0.1', port: 0 });
    const script = startScript('dev.ts', {
      DATABASE_URL: `postgres://127.0.0.1:${port}/fuel_card`,
    });
    await expectOneLineFailure(script, `127.0.0.1:${port} is unreachable.*start it`);
  });

  test('a missing role gets the command that creates it', async () => {
    const url = await startFakePostgres('missingRole');
    await expectDiagnosis(createDatabaseIfMissing(url), /^.*createuser --createdb --pwprompt awa$/);
  });

  test.each(['passwordRequired', 'wrongPassword'])(
    '%s shows where the password goes',
    async (state) => {
      const url = await startFakePostgres(state);
      await expectDiagnosis(
        createDatabaseIfMissing(url),
        /^.*DATABASE_URL=postgres:\/\/awa:PASSWORD@.*$/,
      );
    },
  );

  test('a role that may not create a database gets the command that allows it', async () => {
    const url = await startFakePostgres('noCreatePrivilege');
    await expectDiagnosis(requireCreateDatabasePrivilege(url), /^.*alter role "awa" createdb'$/);
  });
});
