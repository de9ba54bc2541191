create type task_status as enum ('open', 'done', 'cancelled');
create type task_completion_mode as enum ('any', 'all');

create table tasks (
  id uuid primary key,
  org_id uuid not null,
  creator_id uuid not null,
  title text not null check (length(title) between 1 and 100),
  description text not null,
  attachments jsonb not null,
  completion_mode task_completion_mode not null,
  due_at timestamptz(3),
  is_due_notified boolean not null default false,
  status task_status not null default 'open',
  -- When and by whom the task was completed or cancelled.
  closed_at timestamptz(3),
  closed_by_id uuid,
  created_at timestamptz(3) not null,
  unique (org_id, id),
  check ((status = 'open') = (closed_at is null)),
  foreign key (org_id, creator_id) references memberships on delete cascade,
  foreign key (org_id, closed_by_id) references memberships on delete cascade
);
create index on tasks (org_id, created_at, id);
create index on tasks (org_id, creator_id, coalesce(due_at, 'infinity'), id) where closed_at is null;
create index on tasks (org_id, creator_id, closed_at, id);
create index on tasks (due_at) where closed_at is null and not is_due_notified;

create table task_assignees (
  org_id uuid not null,
  task_id uuid not null,
  user_id uuid not null,
  position integer not null,
  completed_at timestamptz(3),
  -- Derived from the task, so that one index orders each of an assignee's lists.
  due_at timestamptz(3),
  finished_at timestamptz(3),
  primary key (task_id, user_id),
  foreign key (org_id, task_id) references tasks (org_id, id) on delete cascade,
  foreign key (org_id, user_id) references memberships on delete cascade
);
create index on task_assignees (org_id, user_id, coalesce(due_at, 'infinity'), task_id)
  where finished_at is null;
create index on task_assignees (org_id, user_id, finished_at, task_id);

create table task_comments (
  id uuid primary key default gen_random_uuid(),
  position bigint not null generated always as identity,
  org_id uuid not null,
  task_id uuid not null,
  author_id uuid not null,
  text text not null,
  created_at timestamptz(3) not null,
  foreign key (org_id, task_id) references tasks (org_id, id) on delete cascade,
  foreign key (org_id, author_id) references memberships on delete cascade
);
create index on task_comments (org_id, task_id, position);
