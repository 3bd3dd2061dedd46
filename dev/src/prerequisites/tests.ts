import { getDatabaseUrl } from '../database-url.ts';
import { findChromium } from './chromium.ts';
import { requireCreateDatabasePrivilege } from './postgres.ts';

export async function checkTestPrerequisites(): Promise<void> {
  await requireCreateDatabasePrivilege(getDatabaseUrl());
  findChromium(process.env);
}
