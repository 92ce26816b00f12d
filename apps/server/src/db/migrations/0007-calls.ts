export const calls = `
create table call_sessions (
  id uuid primary key,
  meeting_ref uuid not null unique,
  task_id uuid not null references tasks,
  caller_id uuid not null references users,
  callee_id uuid not null references users,
  version integer not null default 1,
  caller_round integer not null default 0,
  callee_round integer not null default 0,
  has_test_stream boolean not null default false,
  started_at timestamptz not null,
  answered_at timestamptz,
  ended_at timestamptz,
  end_reason text,
  due_at timestamptz,
  check ((ended_at is null) = (end_reason is null)),
  check ((ended_at is null) = (due_at is not null))
);
create unique index one_live_call_per_task on call_sessions (task_id) where ended_at is null;
create index calls_of_task on call_sessions (task_id, started_at);
create index live_calls_of_caller on call_sessions (caller_id) where ended_at is null;
create index live_calls_of_callee on call_sessions (callee_id) where ended_at is null;
create index calls_due on call_sessions (due_at) where due_at is not null;

create table call_signals (
  call_id uuid not null references call_sessions,
  seq integer not null,
  sender_id uuid not null references users,
  signals text not null,
  primary key (call_id, seq)
);
`;
