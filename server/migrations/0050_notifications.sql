create type notification_category as enum (
  'messages', 'tasks', 'approvals', 'news', 'circles', 'attendance', 'wallet', 'schedule',
  'organization'
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  category notification_category not null,
  -- title and body map each language to its text.
  title jsonb not null,
  body jsonb not null,
  link text not null,
  is_read boolean not null default false,
  created_at timestamptz(3) not null,
  foreign key (org_id, user_id) references memberships on delete cascade
);
create index on notifications (user_id, created_at, id);
create index on notifications (user_id) where not is_read;
