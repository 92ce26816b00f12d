export const money = `
create table payments (
  id uuid primary key,
  number bigint generated always as identity,
  task_id uuid not null references tasks,
  kind text not null check (kind in ('booking', 'extra', 'tip', 'refund')),
  status text not null check (status in ('created', 'authorized', 'captured', 'failed', 'refunded')),
  amount_minor integer not null check (amount_minor > 0),
  currency text not null,
  pays_for uuid not null,
  is_applied boolean not null default false,
  refunded_minor integer not null default 0,
  order_id text unique,
  provider_ref text,
  held_until timestamptz,
  attempts integer not null default 0,
  created_at timestamptz not null,
  due_at timestamptz,
  constraint refunds_within_capture check (refunded_minor between 0 and amount_minor),
  check (refunded_minor = 0 or status in ('captured', 'refunded')),
  check (status not in ('created', 'authorized') or due_at is not null)
);
create index payments_of_task on payments (task_id);
create index payments_due on payments (due_at) where due_at is not null;
create unique index one_booking_or_tip on payments (task_id, kind) where is_applied and kind <> 'extra';
create unique index one_payment_per_extra on payments (pays_for) where is_applied;

create table payout_runs (
  number bigint generated always as identity primary key,
  currency text not null,
  total_minor bigint not null,
  partner_count integer not null,
  created_at timestamptz not null,
  paid_at timestamptz,
  reference text
);

create table ledger_entries (
  id bigint generated always as identity primary key,
  task_id uuid references tasks,
  run_number bigint references payout_runs,
  payment_id uuid references payments,
  partner_id uuid references partner_profiles,
  reason text not null,
  from_account text not null,
  to_account text not null,
  amount_minor bigint not null check (amount_minor > 0),
  currency text not null,
  at timestamptz not null,
  check (from_account <> to_account),
  check ((task_id is null) <> (run_number is null)),
  check (('partner' in (from_account, to_account)) = (partner_id is not null)),
  unique (payment_id, reason)
);
create index ledger_of_task on ledger_entries (task_id);
create index ledger_of_partner on ledger_entries (partner_id, at, id) where partner_id is not null;
create unique index ledger_of_run on ledger_entries (run_number, partner_id) where run_number is not null;

create function refuse_change() returns trigger language plpgsql as $$
  begin
    raise exception 'the ledger is append-only';
  end $$;
create trigger ledger_is_append_only before update or delete or truncate on ledger_entries
  for each statement execute function refuse_change();

create table local_orders (
  id text primary key,
  idempotency_key text not null unique,
  receipt text not null,
  amount_minor integer not null,
  currency text not null,
  outcome text not null check (outcome in ('captured', 'failed')),
  is_confirmed boolean not null default false,
  decided_at timestamptz not null,
  refunded_minor integer not null default 0 check (refunded_minor <= amount_minor)
);

create table local_refunds (
  id text primary key,
  order_id text not null references local_orders,
  amount_minor integer not null check (amount_minor > 0)
);
`;
