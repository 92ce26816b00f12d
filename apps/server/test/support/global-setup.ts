import { buildServer } from '../../../../scripts/lib/build';
import { openTestDatabase } from './database';

export default async function prepareRun() {
  await buildServer();
  const template = await openTestDatabase();
  await template.db.destroy();
  process.env.ERRAND_TEST_TEMPLATE = template.name;
  return template.remove;
}
