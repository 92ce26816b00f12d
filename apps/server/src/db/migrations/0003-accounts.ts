export const accounts = `
create table users (
  id uuid primary key,
  auth_subject uuid not null unique,
  role text not null check (role in ('customer', 'partner', 'staff')),
  phone text unique,
  email text unique,
  created_at timestamptz not null,
  deleted_at timestamptz,
  check (deleted_at is not null or phone is not null or email is not null)
);

create table customer_profiles (
  user_id uuid primary key references users,
  name text not null,
  account_type text not null check (account_type in ('personal', 'business')),
  business_name text
);

create table family_members (
  id uuid primary key,
  owner_id uuid not null references users,
  name text not null,
  relation text not null,
  phone text not null
);
create index family_members_owner on family_members (owner_id);

create table partner_profiles (
  user_id uuid primary key references users,
  name text not null,
  photo_id uuid,
  pay_to text not null default '',
  standing text not null check (standing in ('approved', 'suspended')),
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  is_online boolean not null default false
);

create table partner_positions (
  partner_id uuid primary key references partner_profiles,
  lat double precision not null,
  lng double precision not null,
  seen_at timestamptz not null
);
-- Mercator keeps local distances in proportion in every direction, so the index's nearest is the true nearest.
create function mercator(lat double precision, lng double precision) returns point language sql immutable
  return point(lng, degrees(asinh(tan(radians(lat)))));
create index partner_positions_nearest on partner_positions using gist (mercator(lat, lng));

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  created_at timestamptz not null,
  used_at timestamptz not null,
  expires_at timestamptz not null
);
create index sessions_user on sessions (user_id);
create index sessions_expiry on sessions (expires_at);

create table sign_in_codes (
  request_hash text primary key,
  code_hash text not null,
  expires_at timestamptz not null
);

create table rate_limits (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);

create table idempotency_keys (
  scope text not null,
  key text not null,
  request_hash text not null,
  outcome jsonb not null,
  created_at timestamptz not null,
  primary key (scope, key)
);
create index idempotency_keys_age on idempotency_keys using brin (created_at);

create table feeds (
  user_id uuid primary key references users,
  seq integer not null default 0,
  read_seq integer not null default 0
);

create table feed_items (
  user_id uuid not null references feeds,
  seq integer not null,
  item jsonb not null,
  primary key (user_id, seq)
);
`;
