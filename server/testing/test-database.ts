import { hash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { getDatabaseUrl } from '@fuel-card/dev/database-url';
import { createStandInSchema } from '@fuel-card/dev/stand-ins/schema';
import pg from 'pg';
import { connectDatabase } from '../src/platform/database/connection.ts';
import { migrateDatabase } from '../src/platform/database/migrations.ts';

async function withAdminClient(run) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

/** Named after what it contains, so that a changed schema gets a new template. */
function getTemplateName() {
  const directory = new URL('../migrations/', import.meta.url);
  const sources = [...readdirSync(directory), '../package.json'].map((name) =>
    readFileSync(new URL(name, directory), 'utf8'),
  );
  return `fuel_card_template_${hash('sha1', sources.join() + createStandInSchema).slice(0, 12)}`;
}

async function createTemplate(client, templateName) {
  const draftName = `${templateName}_draft`;
  await client.query(`drop database if exists ${draftName}`);
  await client.query(`create database ${draftName}`);
  await migrateDatabase(getDatabaseUrl(draftName));
  const database = connectDatabase(getDatabaseUrl(draftName), { poolSize: 1 });
  await createStandInSchema(database);
  await database.destroy();
  await client.query(`alter database ${draftName} rename to ${templateName}`);
}

/**
 * Resolves once the statement is sent, because a drop waits about a second for a checkpoint.
 * PostgreSQL completes it even if this process exits first.
 */
async function dropInBackground(databaseName) {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  client.unref();
  // Not `with (force)`, which fails during an autovacuum unless the role is a superuser.
  void client.query(`drop database ${databaseName}`).finally(() => client.end());
}

async function cloneDatabase(client, templateName) {
  const name = `fuel_card_test_${randomBytes(6).toString('hex')}`;
  await client.query(`create database ${name} template ${templateName}`);
  // No test crashes PostgreSQL, so no commit needs to wait for the disk.
  await client.query(`alter database ${name} set synchronous_commit = off`);
  return { url: getDatabaseUrl(name), drop: () => dropInBackground(name) };
}

/** A migrated, empty database on the server at `DATABASE_URL`, cloned from a template. */
export function createTestDatabase() {
  const templateName = getTemplateName();
  return withAdminClient(async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
    const template = await client.query('select from pg_database where datname = $1', [
      templateName,
    ]);
    if (template.rowCount === 0) await createTemplate(client, templateName);
    return cloneDatabase(client, templateName);
  });
}

export function createUnmigratedDatabase() {
  return withAdminClient((client) => cloneDatabase(client, 'template0'));
}
