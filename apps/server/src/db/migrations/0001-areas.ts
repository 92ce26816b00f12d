export const areas = `
create table areas (
  id uuid primary key default gen_random_uuid(),
  number integer generated always as identity,
  name text not null,
  revision integer not null default 1,
  timezone text not null,
  currency text not null,
  open_minute integer not null default 0,
  close_minute integer not null default 0,
  holidays text[] not null default '{}',
  rates jsonb not null,
  rates_confirmed boolean not null default false,
  is_paused boolean not null default false,
  exclusion_keywords text[] not null,
  boundary jsonb not null,
  outline jsonb not null,
  centre jsonb not null,
  size_km2 double precision not null
);
create unique index areas_name on areas (lower(name));

create table flags (
  name text primary key,
  is_on boolean not null
);
`;
