import { sql } from 'kysely';

const INSTALL = `do $$ declare name text; begin
  create schema watch;
  create table watch.changes (table_name text, content text);
  create function watch.note() returns trigger language plpgsql as $note$ begin
    if to_jsonb(old) is distinct from to_jsonb(new) then
      insert into watch.changes values (tg_table_name, concat(to_jsonb(old), to_jsonb(new)));
    end if;
    return null;
  end $note$;
  for name in select tablename from pg_tables where schemaname = 'public' loop
    execute format('create table watch.%1$I as table public.%1$I', name);
    execute format('create trigger watch after insert or update or delete on public.%I
      for each row execute function watch.note()', name);
  end loop;
end $$`;

const RESTORE = `do $$ declare name text; columns text; begin
  set local session_replication_role = replica;
  for name in select distinct table_name from watch.changes loop
    select string_agg(quote_ident(attname), ',') into columns from pg_attribute
      where attrelid = format('public.%I', name)::regclass and attnum > 0 and attgenerated = '' and not attisdropped;
    execute format('delete from public.%I', name);
    execute format('insert into public.%1$I (%2$s) overriding system value select %2$s from watch.%1$I', name, columns);
  end loop;
  delete from watch.changes;
end $$`;

/** A refusal may be counted, and remembered for its retries. */
const BOOKKEEPING = ['rate_limits', 'idempotency_keys'];

/** From now on, notes every committed change to any row, and can put them all back. */
export async function watchRows({ db, catchUp }) {
  await catchUp();
  await sql.raw(INSTALL).execute(db);

  /** The rows that changed since the last call, as text. The database is then as it first was. */
  return async function undoChanges(): Promise<string[]> {
    const { rows } = await sql`select * from watch.changes`.execute(db);
    if (rows.length === 0) return [];
    const changes = rows.filter((row) => !BOOKKEEPING.includes(row.table_name));
    // Lets what the change set going finish first.
    if (changes.length > 0) await catchUp();
    await sql.raw(RESTORE).execute(db);
    return changes.map((row) => `${row.table_name} ${row.content}`);
  };
}
