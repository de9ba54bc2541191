create table training_records (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  title text not null,
  date date not null,
  hours numeric not null check (hours > 0),
  foreign key (org_id, user_id) references memberships on delete cascade
);
create index on training_records (org_id, date, title, id);
create index on training_records (org_id, user_id, date, title, id);

create table performance_records (
  id uuid primary key default gen_random_uuid(),
  org_id uuid not null,
  user_id uuid not null,
  period text not null,
  score numeric not null check (score between 0 and 100),
  comment text not null default '',
  created_at timestamptz(3) not null,
  foreign key (org_id, user_id) references memberships on delete cascade
);
create index on performance_records (org_id, created_at, id);
create index on performance_records (org_id, user_id, created_at, id);
