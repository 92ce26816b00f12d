import type { PostgresPoolClient, PostgresQueryResult } from 'kysely';
import { type Db, databaseOn, openPool } from '../../apps/server/src/db/database';
import { migrate } from '../../apps/server/src/db/migrate';
import { createTestLocation } from '../../apps/server/test/support/database';
import { type RowChange, watchedTables } from './oracle/rows';
import type { Stage } from './stage';

type Query = (text: string, values?: readonly unknown[]) => Promise<PostgresQueryResult<unknown>>;

const ONLY_READS = /^\s*(select|begin|commit|rollback)\b/;

/** Triggers copy each committed change of a row, so the oracle follows the tables without ever scanning one. */
const INSTRUMENTS = [
  `create unlogged table row_changes (
    id bigint generated always as identity primary key, tx text, "table" text, "isDeleted" boolean, "row" json)`,
  `create function copy_change() returns trigger language plpgsql as $$ begin
    insert into row_changes (tx, "table", "isDeleted", "row") values (pg_current_xact_id()::text, tg_table_name,
      tg_op = 'DELETE', case when tg_op = 'DELETE' then row_to_json(old) else row_to_json(new) end);
    return null; end $$`,
  ...watchedTables.map(
    (table) =>
      `create trigger copy after insert or update or delete on ${table} for each row execute function copy_change()`,
  ),
  // The one id that the database makes up by itself.
  'create sequence area_ids',
  `alter table areas alter id set default ('00000000-0000-4000-8000-' || lpad(nextval('area_ids')::text, 12, '0'))::uuid`,
  'delete from places',
  'delete from areas',
];

export interface SimulatedDatabase {
  /** For the provider's books and for setting up. */
  reliable: Db;
  /** For the servers. It pauses them, crashes them and fails them. */
  faulty: Db;
  takeChanges(): Promise<RowChange[]>;
  vacuum(): Promise<void>;
  close(): Promise<void>;
}

/** One real connection, which its users get strictly in turn. */
export async function openSimulatedDatabase({ scheduler, faults }: Stage): Promise<SimulatedDatabase> {
  const place = await createTestLocation(process.env.ERRAND_TEST_TEMPLATE);
  const pool = await openPool(place.location);
  const connection = await pool.connect();
  let hasWritten = false;
  let lastChange = 0;
  let lastUse = Promise.resolve();

  const query: Query = (text, values = []) => {
    hasWritten ||= !ONLY_READS.test(text);
    return connection.query(text, values);
  };

  const faultyQuery: Query = async (text, values) => {
    const strand = scheduler.running();
    const failure = (): Error => {
      strand.wasFailed = true;
      return new Error('Connection terminated unexpectedly');
    };
    if (text !== 'rollback' && faults.strikes('statement_failed')) throw failure();
    const result = await query(text, values);
    if (text === 'commit' && faults.strikes('commit_unconfirmed')) throw failure();
    if (text === 'commit' && faults.strikes('crash_after_commit')) strand.mustCrash = true;
    return result;
  };

  function share(run: Query, before?: () => Promise<void>): Db {
    async function connect(): Promise<PostgresPoolClient> {
      await before?.();
      const leave = scheduler.useDatabase();
      const previousUse = lastUse;
      let handOn = (): void => {};
      lastUse = new Promise((resolve) => {
        handOn = resolve;
      });
      await previousUse;
      const release = (): void => {
        handOn();
        leave();
      };
      return { query: run, release } as PostgresPoolClient;
    }
    return databaseOn({ connect, end: async () => {} });
  }

  const reliable = share(query);
  await migrate(reliable);
  for (const statement of INSTRUMENTS) await query(statement);

  return {
    reliable,
    faulty: share(faultyQuery, () => scheduler.checkpoint('paused_between_transactions', 'crash_between_transactions')),

    async takeChanges() {
      if (!hasWritten) return [];
      hasWritten = false;
      const { rows } = await query('select * from row_changes where id > $1 order by id', [lastChange]);
      const changes = rows as RowChange[];
      lastChange = changes.at(-1)?.id ?? lastChange;
      return changes;
    },

    async vacuum() {
      await query('delete from row_changes where id <= $1', [lastChange]);
      await query('vacuum');
    },

    async close() {
      connection.release();
      await pool.end();
      await place.remove();
    },
  };
}
