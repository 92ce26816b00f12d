import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDatabase } from '../../src/db/database';
import { seedDemoArea } from '../../src/demo/seed-area';

/** With this set, tests run on that Postgres server, each file in a database of its own. Else on the embedded one. */
export const serverUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** A new database, empty or a copy of a template, and a scratch folder beside it. */
export async function createTestLocation(template?: string) {
  const dataDir = mkdtempSync(join(tmpdir(), 'errand-test-'));
  const removeFolder = () => rmSync(dataDir, { recursive: true, force: true });
  if (!serverUrl) {
    if (template) cpSync(template, dataDir, { recursive: true });
    return { name: dataDir, dataDir, location: { dataDir }, remove: async () => removeFolder() };
  }
  const name = `errand_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name} ${template ? `template ${template}` : ''}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  const remove = () => administer(`drop database ${name} with (force)`).finally(removeFolder);
  return { name, dataDir, location: { url }, remove };
}

/** Migrated, with the demo area. It is copied from the run's template when there is one, which is far quicker. */
export async function openTestDatabase() {
  const place = await createTestLocation(process.env.ERRAND_TEST_TEMPLATE);
  const db = await openDatabase(place.location);
  await seedDemoArea(db);
  return { ...place, db, close: () => db.destroy().then(place.remove) };
}
