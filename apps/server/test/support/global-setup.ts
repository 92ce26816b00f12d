import { openTestDatabase } from './database';

export default async function makeTemplate() {
  const template = await openTestDatabase();
  await template.db.destroy();
  process.env.ERRAND_TEST_TEMPLATE = template.name;
  return template.remove;
}
