export const operations = `
create table problem_reports (
  id uuid primary key,
  task_id uuid not null references tasks,
  reporter_id uuid not null references users,
  reporter_role text not null,
  reason text not null,
  note text not null,
  created_at timestamptz not null,
  resolved_at timestamptz
);
create index problem_reports_of_task on problem_reports (task_id);
create index problem_reports_open on problem_reports (task_id) where resolved_at is null;

create table partner_applications (
  user_id uuid primary key references users,
  attempt integer not null default 1,
  status text not null check (status in ('pending', 'approved', 'rejected')),
  name text not null,
  photo_id uuid not null references photos,
  document_photo_id uuid not null references photos,
  pay_to text not null,
  reason text,
  submitted_at timestamptz not null
);
create index partner_applications_pending on partner_applications (submitted_at) where status = 'pending';
create index partner_applications_photo on partner_applications (photo_id);
create index partner_applications_document on partner_applications (document_photo_id);

create table audit_log (
  id bigint generated always as identity primary key,
  staff_id uuid not null references users,
  action text not null,
  task_id uuid references tasks,
  partner_id uuid references users,
  reason text,
  details jsonb not null,
  at timestamptz not null
);
create index audit_log_of_task on audit_log (task_id) where task_id is not null;
create index audit_log_of_partner on audit_log (partner_id) where partner_id is not null;
`;
