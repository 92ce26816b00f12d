import { defaultAppConfig, type Flags } from '@errand/contract';
import type { Db } from './database';

export async function readFlags(db: Db): Promise<Flags> {
  const flags = await db.selectFrom('flags').selectAll().execute();
  return { ...defaultAppConfig.flags, ...Object.fromEntries(flags.map((flag) => [flag.name, flag.is_on])) };
}
