export const tasks = `
create extension if not exists btree_gist;

create table tasks (
  id uuid primary key,
  number bigint generated always as identity (start with 1001) unique,
  version integer not null default 0,
  status text not null check (status in
    ('draft', 'pending_review', 'rejected', 'booked', 'assigned', 'en_route', 'on_task', 'completed', 'cancelled')),
  customer_id uuid not null references users,
  partner_id uuid references partner_profiles,
  area_id uuid not null references areas,
  timezone text not null,
  currency text not null,
  category text not null,
  description text not null,
  for_whom text not null check (for_whom in ('self', 'family', 'business')),
  family_member_id uuid references family_members on delete set null,
  for_name text,
  on_site_name text,
  on_site_phone text,
  photo_ids uuid[] not null,
  locality text not null,
  scheduled_at timestamptz,
  estimated_minutes integer not null,
  distance_km double precision not null,
  matched_exclusions text[] not null,
  exclusion_acknowledged boolean not null,
  companion_terms_accepted boolean not null,
  is_approved boolean not null default false,
  search_deadline timestamptz,
  assignment integer not null default 0,
  planned_start timestamptz,
  planned_end timestamptz,
  set_off_by timestamptz,
  positions_from timestamptz,
  completion_code text check (completion_code ~ '^[0-9]{4}$'),
  code_failures integer not null default 0,
  code_failed_at timestamptz,
  end_cause text,
  end_reason text,
  created_at timestamptz not null,
  booked_at timestamptz,
  first_assigned_at timestamptz,
  ended_at timestamptz,
  discarded_at timestamptz,
  due_at timestamptz,
  check (status not in ('assigned', 'en_route', 'on_task', 'completed') or partner_id is not null),
  check (status not in ('draft', 'pending_review', 'rejected', 'booked') or partner_id is null),
  check (status not in ('booked', 'pending_review') or due_at is not null),
  constraint no_overlapping_tasks exclude using gist (partner_id with =, tstzrange(planned_start, planned_end) with &&)
    where (status in ('assigned', 'en_route', 'on_task'))
);
create unique index one_task_under_way on tasks (partner_id) where status in ('en_route', 'on_task');
create index tasks_of_customer on tasks (customer_id, ended_at, id);
create index tasks_of_partner on tasks (partner_id, ended_at, id) where partner_id is not null;
create index tasks_of_family_member on tasks (family_member_id) where family_member_id is not null;
create index tasks_open on tasks (number)
  where status in ('pending_review', 'booked', 'assigned', 'en_route', 'on_task');
create index tasks_booked_in_area on tasks (area_id, booked_at) where booked_at is not null;
create index tasks_on_site_phone on tasks (on_site_phone) where on_site_phone is not null;
create index tasks_due on tasks (due_at) where due_at is not null;

create table stops (
  task_id uuid not null references tasks,
  seq integer not null,
  address text not null,
  place_id text,
  lat double precision not null,
  lng double precision not null,
  note text not null,
  arrived_at timestamptz,
  primary key (task_id, seq)
);

create table quotes (
  task_id uuid primary key references tasks,
  id uuid not null,
  rates jsonb not null,
  base_fee integer not null,
  distance_fee integer not null,
  time_fee integer not null,
  platform_fee integer not null,
  total integer not null,
  valid_until timestamptz not null,
  check (total = base_fee + distance_fee + time_fee + platform_fee)
);

create table task_events (
  task_id uuid not null references tasks,
  seq integer not null,
  type text not null,
  is_move boolean not null,
  actor_id uuid references users,
  at timestamptz not null,
  primary key (task_id, seq)
);

create index task_events_given_back on task_events (actor_id) where type = 'give_back';

create table offers (
  task_id uuid not null references tasks,
  partner_id uuid not null references partner_profiles,
  status text not null check (status in ('open', 'missed', 'withdrawn', 'declined', 'accepted')),
  times_missed integer not null default 0,
  km_to_first_stop double precision not null,
  expires_at timestamptz not null,
  primary key (task_id, partner_id)
);
create index offers_open on offers (partner_id) where status = 'open';

create table extra_charges (
  id uuid primary key,
  task_id uuid not null references tasks,
  assignment integer not null,
  seq integer not null check (seq between 0 and 2),
  amount_minor integer not null check (amount_minor > 0),
  reason text not null,
  status text not null check (status in ('pending', 'approved', 'declined', 'lapsed')),
  is_paid boolean not null default false,
  created_at timestamptz not null,
  unique (task_id, assignment, seq)
);

create table ratings (
  task_id uuid primary key references tasks,
  stars integer not null check (stars between 1 and 5),
  comment text,
  created_at timestamptz not null
);

create table analytics_events (
  name text not null,
  properties jsonb not null,
  at timestamptz not null
);
create index analytics_events_age on analytics_events using brin (at);
`;
