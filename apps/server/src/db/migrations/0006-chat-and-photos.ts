export const chatAndPhotos = `
create table photos (
  id uuid primary key,
  owner_id uuid not null references users,
  file_id uuid not null,
  width integer not null,
  height integer not null,
  is_staff_only boolean not null default false,
  kept_until timestamptz not null
);
create index photos_of_owner on photos (owner_id);
create index photos_to_check on photos (kept_until);
create index tasks_with_photo on tasks using gin (photo_ids) where photo_ids <> '{}';
create index partners_with_photo on partner_profiles (photo_id) where photo_id is not null;

create table unwanted_files (
  file_id uuid primary key,
  due_at timestamptz not null
);

create table chats (
  task_id uuid primary key references tasks,
  seq integer not null
);

create table messages (
  task_id uuid not null references chats,
  seq integer not null,
  changed_seq integer not null,
  id uuid not null,
  partner_id uuid not null references partner_profiles,
  sender_id uuid not null references users,
  body text,
  photo_id uuid references photos,
  sent_at timestamptz not null,
  read_at timestamptz,
  primary key (task_id, seq),
  unique (task_id, id),
  check (body is not null or photo_id is not null)
);
create index messages_changed on messages (task_id, changed_seq);
create index messages_unread on messages (task_id) where read_at is null;
create index messages_with_photo on messages (photo_id) where photo_id is not null;
`;
